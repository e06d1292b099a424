export { MessageScreen as default } from '@concierge/features/messages/screens/message';
