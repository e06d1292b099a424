export { VehicleScreen as default } from '@concierge/features/vehicles/screens/vehicle';
