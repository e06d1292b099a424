import { minuteMs } from '@concierge/rules';
import { keepPreviousData } from '@tanstack/react-query';

/** The options of a report's query. The last result stays on screen while another period loads. */
export const reportQuery = {
  placeholderData: keepPreviousData,
  // The socket says when a report changes, so going back to a period needs no request.
  staleTime: 5 * minuteMs,
  // The socket may have been closed meanwhile.
  refetchOnMount: 'always',
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
} as const;
