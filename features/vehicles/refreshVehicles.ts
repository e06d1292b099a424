import { refreshLists } from '@concierge/client';

/** A save does not wait for it. */
export const refreshVehicles = () => void refreshLists('/vehicles');
