export { InboxScreen as default } from '@concierge/features/inbox/screens/inbox';
