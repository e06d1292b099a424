import { useStrings } from '@concierge/i18n';
import type { Day } from '@concierge/rules';
import { Group, LinkRow, useDates } from '@concierge/ui';
import { strings } from '../strings';

/** Only this many days are named here. The calendar marks all of them. */
const mostDays = 5;

/** The latest days with an exit and no entry. The person came on them, though they have no row among the visits. */
export function LoneExits({ days, onOpen }: { days: Day[]; onOpen: (day: Day) => void }) {
  const t = useStrings(strings);
  const dates = useDates();
  if (days.length === 0) return null;
  return (
    <Group note={t('loneExit.note')}>
      {days
        .slice(-mostDays)
        .reverse()
        .map((day) => (
          <LinkRow
            key={day}
            label={dates.relativeDay(day, { weekday: true, short: true })}
            value={t('marks.warning')}
            color="warning"
            onPress={() => onOpen(day)}
          />
        ))}
    </Group>
  );
}
