export { HomeScreen as default } from '@concierge/features/home/screens/home';
