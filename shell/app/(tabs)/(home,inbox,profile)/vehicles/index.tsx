export { VehiclesScreen as default } from '@concierge/features/vehicles/screens/vehicles';
