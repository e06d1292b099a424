// What a report says beside its figures, on the screen or in a file.
import { formatMinutes } from './formats.ts';
import type { Language, Wording } from './wording.ts';

/** The counts that a summary and a visitor's row share. */
export interface VisitCounts {
  visits: number;
  still_inside: number;
  no_exit: number;
  lone_exits: number;
  long_stays: number;
  long_stay_minutes: number;
  cut_visits: number;
}

/** The total time is known only if some visit has both an entry and an exit. Otherwise "0 min" would be untrue. */
export const hasTimedVisits = ({ visits, still_inside, no_exit, long_stays }: VisitCounts) =>
  visits > still_inside + no_exit + long_stays;

/** A sentence about a count. `{one|many}` picks a form, and `#` is the number. */
const counted = (wording: Wording) => (count: number, language: Language) =>
  wording[language]
    .replace(/\{(.*?)\|(.*?)\}/g, (_, one: string, many: string) => (count === 1 ? one : many))
    .replace('#', count.toLocaleString(language));

const stillInside = counted({
  pt: '# {visita|visitas} em andamento',
  en: '# {visit|visits} still in progress',
});
const noExit = counted({ pt: '# {visita|visitas} sem saída', en: '# {visit|visits} with no exit' });
const loneExits = counted({ pt: '# {saída|saídas} sem entrada', en: '# {exit|exits} with no entry' });

const longStays = (length: string) =>
  counted({
    pt: `${length} de # {estadia|estadias} de mais de 24 h (pode ter faltado uma saída e uma entrada)`,
    en: `${length} from # {stay|stays} over 24 h (an exit and an entry may be missing)`,
  });

const cutNote = counted({
  pt: '# {visita conta|visitas contam} só o tempo dentro do período.',
  en: '# {visit counts only its|visits count only their} time inside the period.',
});

const leavesOut: Wording = { pt: 'O total não inclui', en: 'The total leaves out' };
const and: Wording = { pt: 'nem', en: 'and' };

/** A sentence on what the total time leaves out, and one on what it counts in part. Each only where it applies. */
export function totalNotes(counts: VisitCounts, language: Language): string[] {
  const kinds = [
    [counts.still_inside, stillInside],
    [counts.no_exit, noExit],
    [counts.lone_exits, loneExits],
    [counts.long_stays, longStays(formatMinutes(counts.long_stay_minutes))],
  ] as const;
  const leftOut = kinds.filter(([count]) => count > 0).map(([count, words]) => words(count, language));
  const last = leftOut.pop();
  const list = leftOut.length > 0 ? `${leftOut.join(', ')} ${and[language]} ${last}` : last;
  const notes = list ? [`${leavesOut[language]} ${list}.`] : [];
  if (counts.cut_visits > 0) notes.push(cutNote(counts.cut_visits, language));
  return notes;
}

export const beganEarlierNote = counted({
  pt: '# {visita começou|visitas começaram} antes do período.',
  en: '# {visit|visits} began before the period.',
});

export const daysToCheckNote = counted({ pt: '# {dia|dias} a conferir', en: '# {day|days} to check' });

export const nameOnlyNote = counted({
  pt: 'Um operador liberou # {pessoa|pessoas} só pelo nome, fora destes totais.',
  en: 'An operator let in # {person|people} by name alone, who {is|are} in none of these totals.',
});

/** For a visit that lies partly outside the period. */
export const shareNote = (minutes: number, language: Language) =>
  `${formatMinutes(minutes)} ${{ pt: 'neste período', en: 'in this period' }[language]}`;

/** For someone who entered before the period and was not seen to leave. */
export const enteredNote = (when: string, language: Language) =>
  ({ pt: `Entrou em ${when}, sem saída registrada`, en: `Entered on ${when}, no exit recorded` })[language];
