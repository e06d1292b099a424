import type { VisitRecord } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { formatMinutes, longStayName, methodNames, visitStateNames } from '@concierge/rules';
import { AgendaCard, type Status, useDates } from '@concierge/ui';
import { strings } from '../strings';

interface VisitCardProps {
  visit: VisitRecord;
  title: string;
  onPress?: () => void;
}

export function VisitCard({ visit, title, onPress }: VisitCardProps) {
  const { arrived_at, left_at, minutes, state, nights, over_24_hours } = visit;
  const t = useStrings(strings);
  const language = useLanguage();
  const dates = useDates();

  const stay = (): Status => {
    if (!left_at || minutes === null)
      return { label: visitStateNames[state][language], tone: state === 'inside' ? 'good' : 'warning' };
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
    />
  );
}
