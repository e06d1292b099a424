import { refreshLists } from '@concierge/client';

/** Reports and entries show visitors' names and statuses too. */
export const refreshVisitors = () => refreshLists('/visitors', '/visit-records', '/access-logs');
