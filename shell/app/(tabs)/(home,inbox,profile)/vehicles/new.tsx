export { NewVehicleScreen as default } from '@concierge/features/vehicles/screens/newVehicle';
