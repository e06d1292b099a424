export { ProfileScreen as default } from '@concierge/features/profile/screens/profile';
