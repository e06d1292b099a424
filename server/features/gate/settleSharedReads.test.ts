// Judging only the trips around each change must give what judging a person's whole history gives.
import { validityOfDays } from '@concierge/rules';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { freshStarts } from './pairing.ts';
import { standingsOf } from './standings.ts';

const server = await serverForFile();

/** Reads in time order, with gaps on both sides of every rule's limit. `unit` is null for a read that names none. */
const history = fc
  .array(
    fc.record({
      seconds: fc.constantFrom(0, 4, 15, 16, 300, 600, 601, 28_800, 90_000),
      direction: fc.constantFrom('in', 'out'),
      unit: fc.constantFrom(null, null, null, null, 0, 1, 2),
      turn: fc.noBias(fc.nat(11)),
    }),
    { minLength: 1, maxLength: 60, size: 'max' },
  )
  .map((reads) => {
    let ms = Date.parse('2026-01-01T12:00Z');
    return reads.map((read) => ({ ...read, at: new Date((ms += read.seconds * 1000)).toISOString() }));
  });

test('a history cut at its fresh starts is judged as the whole is', async () => {
  const check = (reads) => {
    const passages = reads.flatMap((read) =>
      read.unit === null
        ? [0, 1, 2].map((person_id) => ({ ...read, person_id, standing_by_dates: 'unsure' }))
        : { ...read, person_id: read.unit, standing_by_dates: null },
    );
    function judge(cuts) {
      const parts = Map.groupBy(passages, ({ at }) => cuts.findLast((cut) => cut <= at));
      const judged = new Map([...parts.values()].flatMap(standingsOf));
      return passages.map((passage) => judged.get(passage)).join();
    }
    expect(judge(freshStarts(passages))).toBe(judge([]));
  };
  await fc.assert(fc.property(history, check), { seed: 18, numRuns: 3000 });
});

test('in three units, any order of delivery and voiding leaves the standings of the whole history', async () => {
  const check = async (reads) => {
    const { condominium, report } = await homeWithGate(server);
    const passes = [];
    for (const lastDay of ['2026-01-02', '2026-01-05', '2026-06-30']) {
      const { api } = await server.addResident(await server.addUnit(condominium));
      const dates = validityOfDays('2026-01-01', lastDay);
      passes.push(
        await ok(api.post('/visitors', { name: 'Maria', document: '284179035', recurring: true, ...dates })),
      );
    }
    const stored = server.db
      .selectFrom('access_logs')
      .selectAll()
      .where(
        'unit_id',
        'in',
        passes.map(({ unit_id }) => unit_id),
      )
      .where('voided_at', 'is', null)
      .orderBy('at');
    const toEvent = ({ at, direction, unit }) => ({
      at,
      direction,
      gate: 'Portaria',
      method: 'face',
      document: '284179035',
      visitor_id: passes[unit]?.id,
    });
    for (let turn = 0; turn < 12; turn++) {
      const batch = reads.filter((read) => read.turn === turn);
      if (batch.length > 0) await report(batch.map(toEvent));
      const wrong = turn % 4 === 3 && (await stored.offset(turn).executeTakeFirst());
      if (wrong) await ok(server.provider.delete(`/access-logs/${wrong.id}`));
    }
    expect(standingsOf(await stored.execute()).filter(([copy, right]) => copy.standing !== right)).toEqual(
      [],
    );
  };
  await fc.assert(fc.asyncProperty(history, check), { seed: 18, numRuns: 15 });
});

test.each(['in out', 'in in out out'])(
  'the rows that a batch reads grow in step with a chain of shared reads, five seconds apart: %s',
  async (turns) => {
    const directions = turns.split(' ');
    let rowsRead = 0;
    server.context.db = server.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        rowsRead += result.rows.length;
        return result;
      },
    });
    onTestFinished(() => void (server.context.db = server.db));

    async function rowsReadFor(length) {
      const { condominium, unit, addVisitor, report } = await homeWithGate(server);
      const unitIds = [unit.id, (await server.addUnit(condominium)).id];
      for (const unit_id of unitIds)
        await addVisitor({ unit_id, document: '284179035', valid_until: '2027-01-01T00:00' });
      const events = Array.from({ length }, (_, step) => ({
        at: new Date(Date.UTC(2026, 2, 10, 12, 0, 5 * step)),
        direction: directions[step % directions.length],
        gate: 'Portaria',
        method: 'face',
        document: '284179035',
        unit_id: unitIds[step % 5],
      }));
      rowsRead = 0;
      expect(await report(events)).toMatchObject({ accepted: length });
      return rowsRead;
    }
    expect((await rowsReadFor(1_500)) / (await rowsReadFor(500))).toBeLessThan(3.5);
  },
);
