import { type Day, wallClock, weekdayOf } from './calendar.ts';
import type { Language } from './wording.ts';

// The names are spelled here because `Intl` words dates differently on Hermes, in browsers and in Node.
export const monthNames: Record<Language, string[]> = {
  pt: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

/** Sunday first. */
export const weekdayNames: Record<Language, string[]> = {
  pt: 'domingo segunda-feira terça-feira quarta-feira quinta-feira sexta-feira sábado'.split(' '),
  en: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
};

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export interface DayStyle {
  /** Three-letter month and weekday names. */
  short?: boolean;
  weekday?: boolean;
  /** Default true. */
  year?: boolean;
}

/** `10 de março de 2026`, `10 March 2026`, or in short `10 mar 2026`. */
export function formatDay(day: Day, language: Language, style: DayStyle = {}): string {
  const { short = false, weekday = false, year = true } = style;
  const name = (full = '') => (short ? full.slice(0, 3) : full);
  const parts = [Number(day.slice(8)), name(monthNames[language][Number(day.slice(5, 7)) - 1])];
  if (year) parts.push(day.slice(0, 4));
  const date = parts.join(language === 'pt' && !short ? ' de ' : ' ');
  return weekday ? `${name(weekdayNames[language][weekdayOf(day)])}, ${date}` : date;
}

/** `março de 2026`, `March 2026`. */
export function formatMonth(day: Day, language: Language): string {
  const name = monthNames[language][Number(day.slice(5, 7)) - 1];
  return `${name}${language === 'pt' ? ' de' : ''} ${day.slice(0, 4)}`;
}

/** `10 mar 2026, 22:30`, in the given zone. */
export function formatInstant(instant: string, timeZone: string, language: Language): string {
  const { day, time } = wallClock(instant, timeZone);
  return `${formatDay(day, language, { short: true })}, ${time}`;
}

/** `45 min`, `4 h`, `26 h 5 min`: the same in both languages. */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** Eleven digits take a CPF's punctuation. Other documents have no one form, and stay as they are. */
export function formatDocument(stored: string): string {
  return stored.replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4');
}
