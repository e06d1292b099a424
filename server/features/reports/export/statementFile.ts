// A visitor's statement as a time sheet. Every figure comes from `readStatement`, as on the screen.
import {
  capitalize,
  type CheckReason,
  checkReasonNames,
  formatDay,
  formatMinutes,
  type Language,
  unitUnsureHint,
  wallClock,
  weekdayNames,
  weekdayOf,
} from '@concierge/rules';
import type { Filter } from '../filter.ts';
import type { Statement, StatementDay } from '../shapes.ts';
import { countedMinutes, isCut, longStayMinutes, sum } from '../sums.ts';
import type { Contents } from './heading.ts';
import type { Table } from './table.ts';
import { speaker } from './wording.ts';

/** Otherwise "0 min" would be untrue. */
const isTimed = ({ visits }: StatementDay) => visits.some((visit) => countedMinutes(visit) !== null);

/** A day's times, such as `08:00 – 12:00 · 19:00 – 07:00 (2 Mar)`, with `blank` for each that the gate did not record. */
function timesOf(row: StatementDay, blank: string, zone: string, language: Language): string {
  function timeOf(instant: string | null) {
    if (!instant) return blank;
    const { day, time } = wallClock(instant, zone);
    return day === row.date ? time : `${time} (${formatDay(day, language, { short: true, year: false })})`;
  }
  const exits = [row.long_stay_left_at, ...row.lone_exits]
    .filter((at) => at !== null)
    .filter((at) => at !== row.visits[0]?.left_at)
    .map((at) => ({ at, text: `${blank} – ${timeOf(at)}` }));
  const visits = row.visits.map(({ arrived_at, left_at, state }) => ({
    at: arrived_at,
    text: `${timeOf(arrived_at)} – ${state === 'inside' ? speaker(language)('ongoing').toLowerCase() : timeOf(left_at)}`,
  }));
  const inOrder = [...exits, ...visits].sort((one, other) => one.at.localeCompare(other.at));
  return inOrder.map(({ text }) => text).join(' · ') || `${blank} – ${blank}`;
}

/** Left to itself, the PDF would wrap between a visit's entry and its exit. */
const twoToALine = (times: string) => times.replaceAll(/( · .+?) · /g, '$1\n');

export function statementTable(
  { rows, from, to }: Statement,
  { resident }: Filter,
  language: Language,
): Table<StatementDay> {
  const say = speaker(language);
  const zone = resident.time_zone;
  const dayStyle = { short: true, weekday: true, year: from.slice(0, 4) !== to.slice(0, 4) };
  const reasons = (check: CheckReason[]) =>
    check.map((reason) => checkReasonNames[reason][language]).join(' · ');
  const detail = ({ name_only, check }: StatementDay) =>
    [
      ...name_only.map(({ name, at }) => say('namedAt', name, wallClock(at, zone).time)),
      ...(check.includes('unit_unsure') ? [unitUnsureHint[language]] : []),
    ].join(' ');

  return {
    rows,
    fillsOnePage: true,
    pdf: [
      {
        title: say('day'),
        share: 0.18,
        cell: ({ date }) => ({ text: capitalize(formatDay(date, language, dayStyle)) }),
      },
      {
        title: say('times'),
        share: 0.35,
        cell: (row) => ({ text: twoToALine(timesOf(row, '____:____', zone, language)) }),
      },
      {
        title: say('toCheck'),
        share: 0.28,
        cell: (row) => ({ text: reasons(row.check), detail: detail(row), tone: 'warning' }),
      },
      {
        title: say('days'),
        share: 0.06,
        align: 'right',
        cell: ({ counted }) => ({ text: counted ? '1' : '–' }),
      },
      {
        title: say('hours'),
        share: 0.13,
        align: 'right',
        cell: (row) => ({ text: isTimed(row) ? formatMinutes(row.minutes) : '–' }),
      },
    ],
    csv: [
      { title: say('date'), value: ({ date }) => date },
      { title: say('weekday'), value: ({ date }) => weekdayNames[language][weekdayOf(date)] ?? null },
      { title: say('times'), value: (row) => timesOf(row, '?', zone, language) },
      { title: say('days'), value: ({ counted }) => Number(counted) },
      { title: say('minutes'), value: (row) => (isTimed(row) ? row.minutes : null) },
      { title: say('toCheck'), value: ({ check }) => reasons(check) },
      { title: say('note'), value: detail },
      { title: say('longStayMinutes'), value: ({ visits }) => sum(visits, longStayMinutes) || null },
    ],
  };
}

export function statementContents(statement: Statement, language: Language): Contents {
  const { name, rows, days, minutes, days_to_check, long_stay_minutes } = statement;
  const say = speaker(language);
  return {
    title: name,
    subject: say('statementTitle'),
    figures: [
      { label: say('days'), value: String(days) },
      { label: say('hours'), value: rows.some(isTimed) ? formatMinutes(minutes) : '–' },
      { label: say('daysToCheck'), value: String(days_to_check) },
    ],
    notes: [
      say('gateTimes'),
      long_stay_minutes > 0 && say('longStaysApart', formatMinutes(long_stay_minutes)),
      rows.some(({ visits }) => visits.some(isCut)) && say('onlyInPeriod'),
    ],
    signatures: [name, say('resident')],
  };
}
