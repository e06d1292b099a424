import {
  type AccessMethod,
  attendanceNames,
  formatInstant,
  formatMinutes,
  type Language,
  longStayName,
  methodNames,
  visitorStatusNames,
  visitStateNames,
  wallClock,
} from '@concierge/rules';
import type { Filter } from '../filter.ts';
import type { PersonRow } from '../shapes.ts';
import type { ExportedVisit } from '../visits.ts';
import { type Cell, sum, type Table } from './table.ts';
import { speaker } from './wording.ts';

/** A local time that spreadsheets read as one in every locale. */
function sheetTime(instant: string | null, zone: string) {
  if (!instant) return null;
  const { day, time } = wallClock(instant, zone);
  return `${day} ${time}`;
}

export function visitsTable(
  rows: ExportedVisit[],
  { resident }: Filter,
  language: Language,
): Table<ExportedVisit> {
  const say = speaker(language);
  const zone = resident.time_zone;
  const method = (used: AccessMethod | null) => used && methodNames[used][language];
  const passage = (at: string, gate: string | null, used: AccessMethod | null): Cell => ({
    text: formatInstant(at, zone, language),
    detail: `${gate} · ${method(used)}`,
  });
  const notes = (visit: ExportedVisit) =>
    [visit.over_24_hours && longStayName[language], visit.began_before_range && say('beganEarlier')]
      .filter(Boolean)
      .join(' · ');

  return {
    rows,
    totals: {
      visits: rows.length,
      visitors: new Set(rows.map(({ person_id }) => person_id)).size,
      minutes: sum(rows, ({ minutes }) => minutes),
      insideNow: sum(rows, ({ state }) => state === 'inside'),
      noExit: sum(rows, ({ state }) => state === 'no_exit'),
      hasLongStay: rows.some(({ over_24_hours }) => over_24_hours),
    },
    pdf: [
      { title: say('visitor'), share: 0.255, cell: (visit) => ({ text: visit.visitor_name }) },
      {
        title: say('arrival'),
        share: 0.305,
        cell: (visit) => passage(visit.arrived_at, visit.arrival_gate, visit.arrival_method),
      },
      {
        title: say('departure'),
        share: 0.305,
        cell: ({ left_at, departure_gate, departure_method, state }) =>
          left_at
            ? passage(left_at, departure_gate, departure_method)
            : { text: visitStateNames[state][language], tone: state === 'inside' ? 'good' : 'warning' },
      },
      {
        title: say('stay'),
        share: 0.135,
        align: 'right',
        cell: (visit) => ({
          text: visit.minutes === null ? '–' : formatMinutes(visit.minutes),
          detail: notes(visit),
          tone: visit.over_24_hours ? 'warning' : undefined,
        }),
      },
    ],
    csv: [
      { title: say('visitor'), value: (visit) => visit.visitor_name },
      { title: say('arrival'), value: (visit) => sheetTime(visit.arrived_at, zone) },
      { title: say('departure'), value: (visit) => sheetTime(visit.left_at, zone) },
      { title: say('minutes'), value: (visit) => visit.minutes },
      { title: say('state'), value: (visit) => visitStateNames[visit.state][language] },
      { title: say('arrivalGate'), value: (visit) => visit.arrival_gate },
      { title: say('arrivalMethod'), value: (visit) => method(visit.arrival_method) },
      { title: say('departureGate'), value: (visit) => visit.departure_gate },
      { title: say('departureMethod'), value: (visit) => method(visit.departure_method) },
      { title: say('note'), value: notes },
    ],
  };
}

export function peopleTable(rows: PersonRow[], { resident }: Filter, language: Language): Table<PersonRow> {
  const say = speaker(language);
  const zone = resident.time_zone;
  const status = (person: PersonRow) => visitorStatusNames[person.status][language];
  const attendance = (person: PersonRow) => attendanceNames[person.attendance][language];
  const withoutExit = (person: PersonRow) => person.inside_now + person.no_exit;

  return {
    rows,
    totals: {
      visits: sum(rows, ({ visits }) => visits),
      visitors: sum(rows, ({ visits }) => visits > 0),
      minutes: sum(rows, ({ minutes }) => minutes),
      insideNow: sum(rows, ({ inside_now }) => inside_now),
      noExit: sum(rows, ({ no_exit }) => no_exit),
    },
    pdf: [
      { title: say('visitor'), share: 0.3, cell: ({ name }) => ({ text: name }) },
      { title: say('status'), share: 0.13, cell: (person) => ({ text: status(person) }) },
      {
        title: say('lastVisit'),
        share: 0.22,
        cell: (person) =>
          person.last_arrived_at
            ? { text: formatInstant(person.last_arrived_at, zone, language) }
            : { text: attendance(person), tone: person.attendance === 'expected' ? 'muted' : 'warning' },
      },
      { title: say('days'), share: 0.08, align: 'right', cell: ({ days }) => ({ text: String(days) }) },
      { title: say('visits'), share: 0.1, align: 'right', cell: ({ visits }) => ({ text: String(visits) }) },
      {
        title: say('totalTime'),
        share: 0.17,
        align: 'right',
        cell: (person) => ({
          text: person.visits > withoutExit(person) ? formatMinutes(person.minutes) : '–',
          detail: withoutExit(person) > 0 ? say('leftOut', withoutExit(person)) : undefined,
        }),
      },
    ],
    csv: [
      { title: say('visitor'), value: ({ name }) => name },
      { title: say('visits'), value: ({ visits }) => visits },
      { title: say('days'), value: ({ days }) => days },
      { title: say('minutes'), value: ({ minutes }) => minutes },
      { title: say('withoutExit'), value: withoutExit },
      { title: say('lastVisit'), value: (person) => sheetTime(person.last_arrived_at, zone) },
      { title: say('attendance'), value: attendance },
      { title: say('status'), value: status },
    ],
  };
}
