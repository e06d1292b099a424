import { addDays, type Day, daysBetween, monthEnd, monthStart } from './calendar.ts';
import { dayField } from './fields.ts';
import { formatDay, formatMonth, monthNames } from './formats.ts';
import type { Language } from './wording.ts';

/** A run of calendar days, both ends included. Without `from` it reaches back to where history starts. */
export interface Period {
  from?: Day;
  to: Day;
}

export const periodPresets = ['today', '7-days', '30-days', 'this-month', 'last-month', 'all'] as const;
export type PeriodPreset = (typeof periodPresets)[number];

export const defaultPreset: PeriodPreset = '30-days';

/** A period as a route holds it: a preset, which moves with the days, or else fixed dates. */
export type PeriodChoice = { period?: string; from?: string; to?: string };

export const wholeMonth = (day: Day) => ({ from: monthStart(day), to: monthEnd(day) });

export function presetPeriod(preset: PeriodPreset, today: Day): Period {
  return {
    today: { from: today, to: today },
    '7-days': { from: addDays(today, -6), to: today },
    '30-days': { from: addDays(today, -29), to: today },
    'this-month': wholeMonth(today),
    'last-month': wholeMonth(monthStart(today, -1)),
    all: { to: today },
  }[preset];
}

const isDay = (text: unknown) => dayField.safeParse(text).success;

/** The period that a route names, and the preset that it equals, if any. What cannot be read gives the default. */
export function readPeriod(choice: PeriodChoice, today: Day): Period & { preset?: PeriodPreset } {
  const { from, to = today } = choice;
  const named = periodPresets.find((preset) => preset === choice.period);
  const dated = (from ?? choice.to) !== undefined && isDay(from ?? to) && isDay(to) && (from ?? to) <= to;
  if (named || !dated) {
    const preset = named ?? defaultPreset;
    return { ...presetPeriod(preset, today), preset };
  }
  const preset = periodPresets.find((each) => {
    const period = presetPeriod(each, today);
    return period.from === from && period.to === to;
  });
  return { from, to, preset };
}

const isWholeMonths = (from: Day, to: Day) => from === monthStart(from) && to === monthEnd(to);
const monthIndex = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** The period just before (-1) or after (1): as many whole months, or else as many days. None starts in the future. */
export function stepPeriod({ from, to }: Period, direction: -1 | 1, today: Day): Period | undefined {
  if (!from) return undefined;
  const months = direction * (monthIndex(to) - monthIndex(from) + 1);
  const days = direction * (daysBetween(from, to) + 1);
  const next = isWholeMonths(from, to)
    ? { from: monthStart(from, months), to: monthEnd(monthStart(to, months)) }
    : { from: addDays(from, days), to: addDays(to, days) };
  return isDay(next.from) && isDay(next.to) && (direction < 0 || next.from <= today) ? next : undefined;
}

/** What to offer when a period holds nothing. */
export function widerPreset({ from, to }: Period, today: Day): '30-days' | 'all' | undefined {
  if (!from) return to < today ? 'all' : undefined;
  return daysBetween(from, today) < 29 ? '30-days' : 'all';
}

/** `Saturday, 7 March 2026`, `March 2026`, `4 – 10 March 2026`, `8 Dec 2025 – 6 Jan 2026` or `Up to 10 March 2026`. */
export function formatPeriod({ from, to }: Period, language: Language): string {
  if (!from) return `${{ pt: 'até', en: 'Up to' }[language]} ${formatDay(to, language)}`;
  if (from === to) return formatDay(to, language, { weekday: true }).replace('-feira', '');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  const sameMonth = monthStart(from) === monthStart(to);
  if (isWholeMonths(from, to) && sameYear) {
    const first = sameMonth ? '' : `${monthNames[language][Number(from.slice(5, 7)) - 1]} – `;
    return first + formatMonth(to, language);
  }
  if (sameMonth) return `${Number(from.slice(8))} – ${formatDay(to, language)}`;
  const short = true;
  return `${formatDay(from, language, { short, year: !sameYear })} – ${formatDay(to, language, { short })}`;
}
