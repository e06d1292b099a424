import {
  type AccessMethod,
  formatInstant,
  formatMinutes,
  type Language,
  longStayName,
  methodNames,
  shareNote,
  type VisitState,
  visitStateNames,
} from '@concierge/rules';
import type { Filter } from '../filter.ts';
import { countedMinutes, isCut, longStayMinutes, sum } from '../sums.ts';
import type { ExportedVisit } from '../visits.ts';
import { type Cell, sheetTime, type TableWithTotals } from './table.ts';
import { speaker } from './wording.ts';

export function visitsTable(
  rows: ExportedVisit[],
  { resident, includesToday }: Filter,
  language: Language,
): TableWithTotals<ExportedVisit> {
  const say = speaker(language);
  const zone = resident.time_zone;
  const method = (used: AccessMethod | null) => used && methodNames[used][language];
  const stateName = (state: VisitState) =>
    state === 'inside' && !includesToday ? say('ongoing') : visitStateNames[state][language];
  const passage = (at: string, gate: string | null, used: AccessMethod | null): Cell => ({
    text: formatInstant(at, zone, language),
    detail: `${gate} · ${method(used)}`,
  });
  const note = (visit: ExportedVisit) =>
    [
      visit.over_24_hours && longStayName[language],
      visit.began_before_range && say('beganEarlier'),
      isCut(visit) && shareNote(visit.minutes_in_range ?? 0, language),
    ]
      .filter(Boolean)
      .join(' · ');

  return {
    rows,
    note,
    totals: {
      visits: rows.length,
      visitors: new Set(rows.map(({ person_id }) => person_id)).size,
      minutes: sum(rows, countedMinutes),
      long_stay_minutes: sum(rows, longStayMinutes),
      long_stays: sum(rows, ({ over_24_hours }) => over_24_hours),
      still_inside: sum(rows, ({ state }) => state === 'inside'),
      no_exit: sum(rows, ({ state }) => state === 'no_exit'),
      cut_visits: sum(rows, isCut),
      began_earlier: sum(rows, ({ began_before_range }) => began_before_range),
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
            : { text: stateName(state), tone: state === 'inside' ? 'good' : 'warning' },
      },
      {
        title: say('stay'),
        share: 0.135,
        align: 'right',
        // Only the minutes inside the period, so that the column adds up to the total.
        cell: (visit) => ({
          text: visit.minutes_in_range === null ? '–' : formatMinutes(visit.minutes_in_range),
          detail: isCut(visit) ? say('outOf', formatMinutes(visit.minutes ?? 0)) : undefined,
          tone: visit.over_24_hours ? 'warning' : undefined,
        }),
      },
    ],
    csv: [
      { title: say('visitor'), value: (visit) => visit.visitor_name },
      { title: say('arrival'), value: (visit) => sheetTime(visit.arrived_at, zone) },
      { title: say('departure'), value: (visit) => sheetTime(visit.left_at, zone) },
      { title: say('minutes'), value: countedMinutes },
      { title: say('state'), value: (visit) => stateName(visit.state) },
      { title: say('arrivalGate'), value: (visit) => visit.arrival_gate },
      { title: say('arrivalMethod'), value: (visit) => method(visit.arrival_method) },
      { title: say('departureGate'), value: (visit) => visit.departure_gate },
      { title: say('departureMethod'), value: (visit) => method(visit.departure_method) },
      { title: say('note'), value: note },
      { title: say('longStayMinutes'), value: longStayMinutes },
      { title: say('wholeMinutes'), value: (visit) => visit.minutes },
    ],
  };
}
