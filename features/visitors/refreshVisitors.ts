import { refreshLists } from '@concierge/client';

/** Reports show visitors' dates and statuses too. A save does not wait for it. */
export const refreshVisitors = () => void refreshLists('/visitors', '/visit-records');
