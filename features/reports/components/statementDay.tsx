import type { StatementDay as DayOfStatement } from '@concierge/client';
import { formatMinutes, links, unitUnsureHint } from '@concierge/rules';
import { StatusWord, Text } from '@concierge/ui';
import { router } from 'expo-router';
import type { VisitWords } from '../useVisitWords';
import { ReportRow } from './reportRow';

interface StatementDayProps {
  day: DayOfStatement;
  visitorId: string;
  words: VisitWords;
}

/** One day's times and why it is to check. It opens the gate's records of that day, where there are any to show. */
export function StatementDay({ day, visitorId, words }: StatementDayProps) {
  const { t, language, weekdayAndDay, timeOn, timesOn, doubtOf } = words;
  const { date, visits, lone_exits, name_only, long_stay_left_at: lastExit, check } = day;

  const reads = [
    ...visits.map((visit) => ({ at: visit.arrived_at, text: timesOn(date, visit) })),
    ...lone_exits.map((at) => ({ at, text: `? – ${timeOn(date, at)}` })),
    ...name_only.map(({ at, name }) => ({
      at,
      text: t('statement.asName', { time: timeOn(date, at), name }),
    })),
  ];
  if (lastExit && !visits.some(({ left_at }) => left_at === lastExit))
    reads.push({ at: lastExit, text: t('statement.leftAt', { time: timeOn(date, lastExit) }) });
  reads.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  const timed = visits.filter(({ minutes, over_24_hours }) => minutes !== null && !over_24_hours);
  const notes = [
    !day.counted && t('statement.notCounted'),
    timed.some((visit) => visit.minutes !== visit.minutes_in_range) && t('statement.cut'),
    check.includes('unit_unsure') && unitUnsureHint[language],
  ].filter(Boolean);
  const doubt = doubtOf(check);
  const whose = name_only.length === reads.length ? { name_only: 'true' } : { visitor_id: visitorId };
  const open = () => router.navigate({ pathname: links.entries, params: { ...whose, from: date, to: date } });
  return (
    <ReportRow
      title={weekdayAndDay(date)}
      value={timed.length > 0 ? formatMinutes(day.minutes) : undefined}
      detail={reads.map(({ text }) => text).join(' · ')}
      onPress={reads.length > 0 ? open : undefined}
    >
      {doubt && <StatusWord {...doubt} />}
      {notes.length > 0 && (
        <Text kind="caption" paddingTop={2}>
          {notes.join(' ')}
        </Text>
      )}
    </ReportRow>
  );
}
