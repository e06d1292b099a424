import type { VisitRecord } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { formatMinutes, longStayName, methodNames, shareNote, visitStateNames } from '@concierge/rules';
import { AgendaCard, type Status, Text, useDates } from '@concierge/ui';
import { strings } from '../strings';
import { useInsideStatus } from '../useAttendance';

interface VisitCardProps {
  visit: VisitRecord;
  title: string;
  onPress?: () => void;
}

export function VisitCard({ visit, title, onPress }: VisitCardProps) {
  const { arrived_at, left_at, minutes, minutes_in_range: share, state, nights, over_24_hours } = visit;
  const t = useStrings(strings);
  const language = useLanguage();
  const dates = useDates();
  const inside = useInsideStatus();

  const stay = (): Status => {
    if (state === 'inside') return inside;
    if (!left_at || minutes === null) return { label: visitStateNames.no_exit[language], tone: 'warning' };
    const length = formatMinutes(minutes);
    if (!nights) return { label: length, tone: 'muted' };
    const kind = over_24_hours ? longStayName[language] : t('overnight');
    const day = dates.day(dates.dayOf(left_at), { short: true, weekday: true, year: false });
    return { label: t('leftOn', { length, kind, day }), tone: over_24_hours ? 'warning' : 'accent' };
  };
  return (
    <AgendaCard
      title={title}
      time={left_at ? `${dates.time(arrived_at)} – ${dates.time(left_at)}` : dates.time(arrived_at)}
      detail={`${visit.arrival_gate} · ${methodNames[visit.arrival_method][language]}`}
      status={stay()}
      onPress={onPress}
    >
      {share !== null && share !== minutes && <Text kind="label">{shareNote(share, language)}</Text>}
    </AgendaCard>
  );
}
