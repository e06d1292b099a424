export { PackageScreen as default } from '@concierge/features/packages/screens/package';
