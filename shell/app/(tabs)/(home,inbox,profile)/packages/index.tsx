export { PackagesScreen as default } from '@concierge/features/packages/screens/packages';
