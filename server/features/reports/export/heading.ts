import { formatDay, formatInstant, formatMinutes, type Language, visitStateNames } from '@concierge/rules';
import { firstDay } from '../../households/access.ts';
import type { Filter } from '../filter.ts';
import type { Totals } from './table.ts';
import { speaker } from './wording.ts';

/** Everything that the PDF says around its table. */
export function describeReport(
  title: string,
  condominium: string,
  filter: Filter,
  totals: Totals,
  language: Language,
) {
  const { resident, from, to, now, narrowedTo, cutByHistory } = filter;
  const say = speaker(language);
  const withoutExit = totals.insideNow + totals.noExit;
  const days = from < to ? [from, to] : [to];
  return {
    title,
    place: `${condominium} · ${resident.unit_label}`,
    period: days.map((day) => formatDay(day, language)).join(' – '),
    figures: [
      { label: say('visits'), value: String(totals.visits) },
      { label: say('visitors'), value: String(totals.visitors) },
      { label: say('totalTime'), value: totals.visits > withoutExit ? formatMinutes(totals.minutes) : '–' },
      { label: visitStateNames.inside[language], value: String(totals.insideNow) },
    ],
    notes: [
      narrowedTo.length > 0 && say('only', narrowedTo.join(', ')),
      cutByHistory && say('cut', formatDay(firstDay(resident), language)),
      withoutExit > 0 && say('totalLeavesOut', withoutExit),
      totals.hasLongStay && say('longStays'),
    ].filter((note) => typeof note === 'string'),
    issued: `${say('issued', formatInstant(now.toISOString(), resident.time_zone, language))} (${resident.time_zone})`,
  };
}

export type Heading = ReturnType<typeof describeReport>;
