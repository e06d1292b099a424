import { isListening } from '@concierge/client';
import { minuteMs } from '@concierge/rules';
import { keepPreviousData } from '@tanstack/react-query';

/** The options of a report's query. The last result stays on screen while another period loads. */
export const reportQuery = {
  placeholderData: keepPreviousData,
  // An open socket says when a report changes, so going back to a period needs no request.
  staleTime: () => (isListening() ? 5 * minuteMs : 0),
  // A dead socket can look open for half a minute.
  refetchOnMount: 'always',
  refetchOnWindowFocus: 'always',
  refetchOnReconnect: 'always',
} as const;
