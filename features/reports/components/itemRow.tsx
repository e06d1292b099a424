import type { DayToCheck, VisitorTotals, VisitRecord } from '@concierge/client';
import {
  attendanceNames,
  type CheckReason,
  daysToCheckNote,
  enteredNote,
  formatMinutes,
  hasTimedVisits,
  links,
  type Period,
} from '@concierge/rules';
import { router } from 'expo-router';
import type { ReportItem } from '../useVisitReport';
import type { VisitWords } from '../useVisitWords';
import { ReportRow } from './reportRow';

type RowProps<Item> = { item: Item; words: VisitWords; onPress: () => void };

function reasonsOf({ state, over_24_hours }: VisitRecord): CheckReason[] {
  if (state === 'no_exit') return ['no_exit'];
  return over_24_hours ? ['long_stay'] : [];
}

function VisitRow({ item: visit, words, onPress }: RowProps<VisitRecord>) {
  const { dayOf, weekdayAndDay, timesOn, lengthOf, doubtOf } = words;
  const day = dayOf(visit.arrived_at);
  return (
    <ReportRow
      title={visit.visitor_name}
      value={lengthOf(visit)}
      detail={`${weekdayAndDay(day)} · ${timesOn(day, visit)}`}
      status={doubtOf(reasonsOf(visit))}
      onPress={onPress}
    />
  );
}

function PersonRow({ item: person, words, onPress }: RowProps<VisitorTotals>) {
  const { t, language, instant, dayOf, shortDay, weekdayAndDay, timesOn } = words;
  const { attendance, days, days_to_check, last_arrived_at: arrived_at, last_left_at: left_at } = person;
  const cameOnce = person.visits + person.lone_exits === 1;
  const length = formatMinutes(person.minutes);
  // One visit shows both of its times, which may reach outside the period.
  const hours = cameOnce && person.cut_visits ? t('inPeriod', { length }) : length;

  const describe = () => {
    if (attendance === 'no_exit' && arrived_at) return enteredNote(instant(arrived_at), language);
    if (attendance !== 'came') return attendanceNames[attendance][language];
    if (arrived_at && cameOnce) {
      const day = dayOf(arrived_at);
      const state = person.still_inside ? 'inside' : 'left';
      return `${weekdayAndDay(day)} · ${timesOn(day, { arrived_at, left_at, state })}`;
    }
    const lastRead = [arrived_at ?? '', person.last_lone_exit_at ?? ''].sort()[1] as string;
    return `${t('days', { count: days })} · ${t('lastOn', { day: shortDay(dayOf(lastRead)) })}`;
  };
  return (
    <ReportRow
      title={person.name}
      value={hasTimedVisits(person) ? hours : undefined}
      detail={describe()}
      status={
        days_to_check ? { label: daysToCheckNote(days_to_check, language), tone: 'warning' } : undefined
      }
      onPress={onPress}
    />
  );
}

function DayToCheckRow({ item: { name, date, check }, words, onPress }: RowProps<DayToCheck>) {
  const { weekdayAndDay, doubtOf } = words;
  return <ReportRow title={name} detail={weekdayAndDay(date)} status={doubtOf(check)} onPress={onPress} />;
}

export function keyOfItem(item: ReportItem): string {
  if ('id' in item) return item.id;
  return 'date' in item ? `${item.person_id} ${item.date}` : item.person_id;
}

/** A row of any of the report's views. It opens that person's statement for the same period. */
export function ItemRow({
  item,
  words,
  period: { from, to },
}: {
  item: ReportItem;
  words: VisitWords;
  period: Period;
}) {
  const open = () => router.navigate({ pathname: links.visitorReport(item.person_id), params: { from, to } });
  if ('id' in item) return <VisitRow item={item} words={words} onPress={open} />;
  return 'date' in item ? (
    <DayToCheckRow item={item} words={words} onPress={open} />
  ) : (
    <PersonRow item={item} words={words} onPress={open} />
  );
}
