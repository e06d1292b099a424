import { common, useStrings } from '@concierge/i18n';
import type { Day } from '@concierge/rules';
import { useDates } from '../calendar/dates';

/** Tells someone who is yet to move in why the unit looks empty. Undefined from that day on. */
export function useMoveInNotice(movedInOn: Day): string | undefined {
  const t = useStrings(common);
  const dates = useDates();
  return movedInOn > dates.today ? t('beforeMoveIn', { day: dates.day(movedInOn) }) : undefined;
}
