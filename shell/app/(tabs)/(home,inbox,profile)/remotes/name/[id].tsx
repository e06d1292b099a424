export { NameRemoteScreen as default } from '@concierge/features/remotes/screens/nameRemote';
