import { refreshLists } from '@concierge/client';

/** Refreshes the vehicle lists without making a save wait. */
export const refreshVehicles = () => void refreshLists('/vehicles');
