import {
  attendanceNames,
  beganEarlierNote,
  daysToCheckNote,
  enteredNote,
  formatInstant,
  formatMinutes,
  hasTimedVisits,
  type Language,
  totalNotes,
  visitorStatusNames,
} from '@concierge/rules';
import type { Filter } from '../filter.ts';
import type { PersonRow } from '../shapes.ts';
import { sum } from '../sums.ts';
import { visitTotals } from '../visits.ts';
import { type Cell, sheetTime, type TableWithTotals, type Totals } from './table.ts';
import { speaker } from './wording.ts';

function totalsOf(rows: PersonRow[]) {
  const figures = Object.keys(visitTotals) as (keyof typeof visitTotals)[];
  const added = figures.map((figure) => [figure, sum(rows, (person) => person[figure])]);
  return { ...Object.fromEntries(added), visitors: sum(rows, ({ visits }) => visits > 0) } as Totals;
}

export function peopleTable(
  rows: PersonRow[],
  { resident, includesToday }: Filter,
  language: Language,
): TableWithTotals<PersonRow> {
  const say = speaker(language);
  const zone = resident.time_zone;
  const when = (instant: string) => formatInstant(instant, zone, language);
  const status = (person: PersonRow) => (includesToday ? visitorStatusNames[person.status][language] : '');
  const attendance = (person: PersonRow) => attendanceNames[person.attendance][language];

  function lastVisit(person: PersonRow): Cell {
    if (person.visits > 0 && person.last_arrived_at) return { text: when(person.last_arrived_at) };
    const tone = ['came', 'expected'].includes(person.attendance) ? 'muted' : 'warning';
    return { text: attendance(person), tone };
  }

  function note(person: PersonRow) {
    const { last_arrived_at, last_lone_exit_at, began_earlier } = person;
    return [
      person.attendance === 'no_exit' &&
        last_arrived_at &&
        `${enteredNote(when(last_arrived_at), language)}.`,
      person.visits === 0 && last_lone_exit_at && `${say('leftWithoutEntry', when(last_lone_exit_at))}.`,
      person.days_to_check > 0 && `${daysToCheckNote(person.days_to_check, language)}.`,
      began_earlier > 0 && beganEarlierNote(began_earlier, language),
      ...totalNotes(person, language),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return {
    rows,
    note,
    totals: totalsOf(rows),
    pdf: [
      { title: say('visitor'), share: 0.28, cell: ({ name }) => ({ text: name }) },
      {
        title: includesToday ? say('status') : '',
        share: 0.17,
        cell: (person) =>
          person.inside_now ? { text: say('insideNow'), tone: 'good' } : { text: status(person) },
      },
      { title: say('lastVisit'), share: 0.22, cell: lastVisit },
      { title: say('days'), share: 0.07, align: 'right', cell: ({ days }) => ({ text: String(days) }) },
      { title: say('visits'), share: 0.09, align: 'right', cell: ({ visits }) => ({ text: String(visits) }) },
      {
        title: say('totalTime'),
        share: 0.17,
        align: 'right',
        cell: (person) => ({ text: hasTimedVisits(person) ? formatMinutes(person.minutes) : '–' }),
      },
    ],
    csv: [
      { title: say('visitor'), value: ({ name }) => name },
      { title: say('visits'), value: ({ visits }) => visits },
      { title: say('days'), value: ({ days }) => days },
      { title: say('minutes'), value: (person) => (hasTimedVisits(person) ? person.minutes : null) },
      { title: say('withoutExit'), value: ({ no_exit }) => no_exit },
      { title: say('lastVisit'), value: (person) => sheetTime(person.last_arrived_at, zone) },
      { title: say('attendance'), value: attendance },
      { title: say('status'), value: status },
      {
        title: say('longStayMinutes'),
        value: (person) => (person.long_stays ? person.long_stay_minutes : null),
      },
      { title: say('loneExits'), value: ({ lone_exits }) => lone_exits },
      { title: say('inProgress'), value: ({ still_inside }) => still_inside },
      { title: say('insideSince'), value: (person) => sheetTime(person.inside_since, zone) },
      { title: say('note'), value: note },
      { title: say('daysToCheck'), value: ({ days_to_check }) => days_to_check },
    ],
  };
}
