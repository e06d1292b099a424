import { dayMs, explainFields } from '@concierge/rules';
import { Duration } from 'luxon';
import { z } from 'zod';
import { inSlices } from '../time/turns.ts';
import { resolveInstant } from '../time/zones.ts';
import { tooLarge } from './errors.ts';

export const maxBatchRows = 5_000;
export const batchBodyLimit = 4 * 1024 * 1024;

export const batchReply = z
  .object({
    accepted: z.int(),
    ignored: z.int().describe('Replays of rows that were already stored'),
    rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
  })
  .meta({ id: 'BatchReply' });
export type BatchReply = z.infer<typeof batchReply>;

/** The rows of a batch body: documented as `row`, but left unchecked so that one bad row does not refuse the rest. */
export function batchRows(row: z.ZodType) {
  const { $schema, ...items } = z.toJSONSchema(row, { io: 'input' });
  return z.array(z.unknown()).meta({ items, maxItems: maxBatchRows });
}

interface TimeRule {
  /** For a time without an offset. */
  zone: string;
  now: Date;
  /** How fast a device's clock may run. */
  maxAheadMs: number;
}

/** A device that loses power starts again in 1970 or 2000. */
const earliestBelievable = new Date('2005-01-01T00:00:00Z');

const inWords = (ms: number) =>
  Duration.fromObject({ seconds: Math.ceil(ms / 1000) }, { locale: 'en' })
    .shiftTo(...(ms > 2 * dayMs ? (['days', 'hours'] as const) : (['hours', 'minutes', 'seconds'] as const)))
    .toHuman({ showZeros: false, maximumFractionDigits: 0, listStyle: 'narrow' });

function clockProblem(at: Date, { now, maxAheadMs }: TimeRule): string | undefined {
  if (at < earliestBelievable) return "Before 2005: the device's clock has been reset.";
  const aheadMs = at.getTime() - now.getTime();
  if (aheadMs > maxAheadMs)
    return `${inWords(aheadMs)} ahead of the server's clock; the limit is ${inWords(maxAheadMs)}. Check the device's clock and time zone.`;
}

/** A numeric `at`, such as a Unix time, is checked as text, so that its refusal names the format. */
const withTimeAsText = (row: unknown) =>
  row instanceof Object && 'at' in row && typeof row.at === 'number' ? { ...row, at: String(row.at) } : row;

/** A batch being read. Each step passes on the rows it keeps and records why it dropped the others. */
export class Batch {
  readonly #rejected: BatchReply['rejected'] = [];
  readonly #rows: unknown[];

  constructor(rows: unknown[]) {
    if (rows.length > maxBatchRows)
      throw tooLarge({
        pt: `Um lote tem no máximo ${maxBatchRows} linhas.`,
        en: `A batch holds at most ${maxBatchRows} rows.`,
      });
    this.#rows = rows;
  }

  /** The well-formed rows with a believable time. Their `at`, where they have one, comes back in UTC. */
  async read<Row extends { at: string | null }>(shape: z.ZodType<Row>, rule: TimeRule) {
    const readRow = ([index, given]: [number, unknown]): (Row & { index: number })[] => {
      const { data, error } = shape.safeParse(withTimeAsText(given), { reportInput: true });
      if (error) {
        const problems = Object.entries(explainFields(error.issues)).map(
          ([field, { en }]) => `${field}: ${en}`,
        );
        return this.reject(index, problems.join(' '));
      }
      if (data.at === null) return [{ ...data, index }];
      const at = resolveInstant(data.at, rule.zone);
      const problem = clockProblem(at, rule);
      if (problem) return this.reject(index, `at: ${problem}`);
      return [{ ...data, at: at.toISOString(), index }];
    };
    const rows = [];
    for await (const slice of inSlices([...this.#rows.entries()], 1_000))
      rows.push(...slice.flatMap(readRow));
    return rows;
  }

  /** Returns no rows, for use in `flatMap`. */
  reject(index: number, reason: string): never[] {
    this.#rejected.push({ index, reason });
    return [];
  }

  /** Every row that was neither stored nor rejected was a replay. */
  reply(accepted: number): BatchReply {
    const rejected = this.#rejected.toSorted((a, b) => a.index - b.index);
    return { accepted, ignored: this.#rows.length - accepted - rejected.length, rejected };
  }
}
