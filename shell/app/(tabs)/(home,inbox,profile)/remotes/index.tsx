export { RemotesScreen as default } from '@concierge/features/remotes/screens/remotes';
