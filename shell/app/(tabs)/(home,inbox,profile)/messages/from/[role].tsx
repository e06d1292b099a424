export { ThreadScreen as default } from '@concierge/features/messages/screens/thread';
