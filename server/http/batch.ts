import { explainFields } from '@concierge/rules';
import { z } from 'zod';
import { inSlices } from '../time/turns.ts';
import { resolveInstant } from '../time/zones.ts';
import { tooLarge } from './errors.ts';
import { inFuture, isFuture } from './pastInstant.ts';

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

  /** The well-formed rows, with `at` resolved in the condominium's zone and not ahead of the clock. */
  async read<Row extends { at: string }>(shape: z.ZodType<Row>, zone: string, now: Date) {
    const readRow = ([index, given]: [number, unknown]) => {
      const { data, error } = shape.safeParse(given, { reportInput: true });
      if (error) {
        const problems = Object.entries(explainFields(error.issues)).map(
          ([field, { en }]) => `${field}: ${en}`,
        );
        return this.reject(index, problems.join(' '));
      }
      const at = resolveInstant(data.at, zone);
      if (isFuture(at, now)) return this.reject(index, `at: ${inFuture.en}`);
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
