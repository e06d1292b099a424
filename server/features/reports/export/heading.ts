import {
  beganEarlierNote,
  type Day,
  daysToCheckNote,
  formatDay,
  formatInstant,
  formatMinutes,
  hasTimedVisits,
  type Language,
  nameOnlyNote,
  totalNotes,
} from '@concierge/rules';
import { firstDay } from '../../households/access.ts';
import type { Filter } from '../filter.ts';
import type { Extras } from '../summary.ts';
import type { Totals } from './table.ts';
import { speaker } from './wording.ts';

/** The first and last day that a file is named for. A range wholly before the move-in keeps the days that were asked. */
export function namedDays({ from, to, askedFrom }: Filter): Day[] {
  if (from <= to) return [from, to];
  return askedFrom ? [askedFrom, to] : [to];
}

function periodOf(filter: Filter, language: Language) {
  const days = namedDays(filter).map((day) => formatDay(day, language));
  return days.length === 1 ? speaker(language)('until', ...days) : [...new Set(days)].join(' – ');
}

/** How many of the people inside are named. More would push the table off the first page. */
const mostNamedInside = 30;

/** What one view says around its table. */
export interface Contents {
  title: string;
  /** What the file is, when the title does not say. */
  subject?: string;
  figures: { label: string; value: string }[];
  notes: (string | false)[];
  /** Who signs under the table. */
  signatures?: string[];
}

export function reportContents(
  title: string,
  filter: Filter,
  summary: Totals & Extras,
  language: Language,
): Contents {
  const { resident, person, search, includesToday } = filter;
  const say = speaker(language);
  const when = (instant: string) => formatInstant(instant, resident.time_zone, language);
  const lengthOf = (minutes: number | null) => (minutes === null ? '–' : formatMinutes(minutes));
  const narrowedTo = [person?.name, search && `“${search}”`].filter(Boolean);
  const inside = summary.inside.map(({ name, arrived_at }) => say('since', name, when(arrived_at)));
  if (inside.length > mostNamedInside) inside.splice(mostNamedInside, Infinity, '…');
  return {
    title,
    figures: [
      { label: say('visits'), value: String(summary.visits) },
      { label: say('visitors'), value: String(summary.visitors) },
      { label: say('totalTime'), value: lengthOf(hasTimedVisits(summary) ? summary.minutes : null) },
      { label: say('typicalStay'), value: lengthOf(summary.median_minutes) },
      ...(includesToday ? [{ label: say('insideNow'), value: String(summary.inside.length) }] : []),
    ],
    notes: [
      narrowedTo.length > 0 && say('only', narrowedTo.join(', ')),
      summary.days_to_check > 0 && `${daysToCheckNote(summary.days_to_check, language)}.`,
      ...totalNotes(summary, language),
      summary.began_earlier > 0 && beganEarlierNote(summary.began_earlier, language),
      summary.name_only > 0 && nameOnlyNote(summary.name_only, language),
      includesToday && inside.length > 0 && `${say('insideNow')}: ${inside.join('; ')}.`,
    ],
  };
}

/** Adds what every file says: the place, the period and when it was made. */
export function toHeading(contents: Contents, condominium: string, filter: Filter, language: Language) {
  const { resident, now, cutByHistory } = filter;
  const say = speaker(language);
  const historyNote = cutByHistory && say('cut', formatDay(firstDay(resident), language));
  return {
    ...contents,
    place: `${condominium} · ${resident.unit_label}`,
    period: [contents.subject, periodOf(filter, language)].filter(Boolean).join(' · '),
    notes: [historyNote, ...contents.notes].filter((note) => typeof note === 'string'),
    issued: `${say('issued', formatInstant(now.toISOString(), resident.time_zone, language))} (${resident.time_zone})`,
  };
}

export type Heading = ReturnType<typeof toHeading>;
