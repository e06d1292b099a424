import type { PropsWithChildren } from 'react';
import { SituationsContext, useWatchAlarms } from '../useSituations';

/** Follows the alarms whichever screen or unit is open. The shell puts it around the tabs. */
export function Situations({ children }: PropsWithChildren) {
  return <SituationsContext value={useWatchAlarms()}>{children}</SituationsContext>;
}
