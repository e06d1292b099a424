import { blankable, instantField, lowBatteryPct, problem, serialField } from '@concierge/rules';
import { z } from 'zod';

/** A serial as a receiver sends it, which may be as a number. */
const receivedSerial = z.union([z.string(), z.int()]).transform(String).pipe(serialField);

/** NaN for what is not a number. Text may have a decimal comma and a percent sign. */
function numberIn(given: number | string | null | undefined): number {
  if (typeof given === 'number') return given;
  return Number(/^(\d+([.,]\d+)?) ?%?$/.exec(given?.trim() ?? '')?.[1]?.replace(',', '.'));
}

const flag = z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] });

const isFraction = (level: number) => level > 0 && level < 1;

function levelProblem(level: number) {
  if (!isFraction(level))
    return {
      pt: 'Informe um nível de 0 a 100, ou `low` como true ou false.',
      en: 'Give a level from 0 to 100, or `low` as true or false.',
    };
  const percent = Math.round(level * 100);
  return {
    pt: `${level} pode significar ${percent}%. Informe um nível de 0 a 100.`,
    en: `${level} may mean ${percent}%. Give a level from 0 to 100.`,
  };
}

export const readingRow = z
  .object({
    serial: receivedSerial,
    at: blankable(instantField).describe(
      "ISO 8601, in the condominium's zone if it has no offset. Left out, or up to 24 hours ahead, it is the time of arrival",
    ),
    battery_pct: z
      .union([z.number(), z.string()])
      .nullish()
      .describe('From 0 to 100, as a number or as text. It is rounded down'),
    low: z
      .union([z.boolean(), z.number(), z.string()])
      .nullish()
      .describe('True or false, or 1 or 0, also as text. It counts when `battery_pct` is not usable'),
  })
  .transform(({ serial, at, battery_pct, low }, context) => {
    const level = numberIn(battery_pct);
    if (level >= 0 && level < 101 && !isFraction(level))
      return { serial, at, battery_pct: Math.floor(level), low: level < lowBatteryPct };
    // Receivers that know no level fill the field with -1 or 255.
    const isLow = flag.safeParse(String(low).trim()).data;
    if (isLow !== undefined) return { serial, at, battery_pct: null, low: isLow };
    context.addIssue({ code: 'custom', ...problem(levelProblem(level), 'battery_pct') });
    return z.NEVER;
  });
