export { ThreadsScreen as default } from '@concierge/features/messages/screens/threads';
