// What a report says beside its figures. The screen, the PDF and the CSV all take their words from here.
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

/** Without such a visit the total is unknown, and "0 min" would be untrue. */
export const hasTimedVisits = ({ visits, still_inside, no_exit, long_stays }: VisitCounts) =>
  visits > still_inside + no_exit + long_stays;

/** A sentence about a count. `{one|many}` picks a form, and `#` is the number. */
const counted = (wording: Wording) => (count: number, language: Language) =>
  wording[language]
    .replace(/\{(.*?)\|(.*?)\}/g, (_, one: string, many: string) => (count === 1 ? one : many))
    .replace('#', count.toLocaleString(language));

const stillInsideNote = counted({
  pt: 'O total não inclui # {visita|visitas} em andamento.',
  en: 'The total leaves out # {visit|visits} still in progress.',
});

const noExitNote = counted({
  pt: 'O total não inclui # {visita|visitas} sem saída.',
  en: 'The total leaves out # {visit|visits} with no exit.',
});

const loneExitNote = counted({
  pt: 'O total não inclui # {saída|saídas} sem entrada.',
  en: 'The total leaves out # {exit|exits} with no entry.',
});

const longStayNote = (length: string) =>
  counted({
    pt: `O total não inclui ${length} de # {estadia|estadias} de mais de 24 h: o portão pode ter perdido uma saída e uma entrada.`,
    en: `The total leaves out ${length} from # {stay|stays} over 24 h: the gate may have missed an exit and an entry.`,
  });

const cutNote = counted({
  pt: '# {visita fica|visitas ficam} em parte fora do período. Só conta o tempo dentro dele.',
  en: '# {visit lies|visits lie} partly outside the period. Only the time inside it counts.',
});

/** What the total time leaves out, a sentence for each kind. */
export function totalNotes(counts: VisitCounts, language: Language): string[] {
  const kinds = [
    [counts.still_inside, stillInsideNote],
    [counts.no_exit, noExitNote],
    [counts.lone_exits, loneExitNote],
    [counts.long_stays, longStayNote(formatMinutes(counts.long_stay_minutes))],
    [counts.cut_visits, cutNote],
  ] as const;
  return kinds.filter(([count]) => count > 0).map(([count, note]) => note(count, language));
}

export const beganEarlierNote = counted({
  pt: '# {visita começou|visitas começaram} antes do período.',
  en: '# {visit|visits} began before the period.',
});

export const nameOnlyNote = counted({
  pt: 'Um operador liberou # {pessoa|pessoas} só pelo nome, fora deste relatório.',
  en: 'An operator let in # {person|people} by name alone, who {is|are} not in this report.',
});

/** For a visit that lies partly outside the period. */
export const shareNote = (minutes: number, language: Language) =>
  `${formatMinutes(minutes)} ${{ pt: 'neste período', en: 'in this period' }[language]}`;

/** For someone who entered before the period and was not seen to leave. */
export const enteredNote = (when: string, language: Language) =>
  ({ pt: `Entrou em ${when}, sem saída registrada`, en: `Entered on ${when}, no exit recorded` })[language];
