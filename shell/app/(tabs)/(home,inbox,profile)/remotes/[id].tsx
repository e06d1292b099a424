export { RemoteScreen as default } from '@concierge/features/remotes/screens/remote';
