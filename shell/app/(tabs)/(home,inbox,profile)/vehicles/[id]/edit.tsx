export { EditVehicleScreen as default } from '@concierge/features/vehicles/screens/editVehicle';
