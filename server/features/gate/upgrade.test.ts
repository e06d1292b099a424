import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { idFromText } from '../../http/idempotency.ts';
import { allItems, ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

const { unit_id } = sample.ana;
const [maria, mariaAgain, pedro] = ['Maria Conceição', 'Maria', 'Pedro'].map((name) => ({
  id: randomUUID(),
  name,
}));

const sent = [
  ['10T08:00:50', 'in', { visitor_id: maria.id }],
  ['10T08:00:54', 'out', { visitor_id: maria.id }],
  ['10T16:00:10', 'out', { visitor_id: mariaAgain.id }],
  ['10T16:00:10', 'out', { visitor_id: mariaAgain.id }],
  ['11T09:00:00', 'out', { visitor_id: pedro.id }],
  ['11T10:00:00', 'in', { person_name: 'Ana Ribeiro', serial: 'RC-30401' }],
].map(([at, direction, who], index) => ({
  id: 1041 + index,
  unit_id,
  at: `2030-03-${at}-03:00`,
  direction,
  gate: 'Portaria',
  method: 'face',
  ...who,
}));

async function startAt(now, database) {
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  server.clock.set(now);
  return { server, ana: server.callerFor(await server.signIn(sample.ana.email)) };
}

/** As release 1.0.0 stored them: a visitor's passage had no name, and went by the latest one on the document. */
function addHistory({ visitors, access_logs }) {
  const latest = { person_id: pedro.id, person_name: 'Pedro', person_key: 'pedro' };
  for (const [index, visitor] of [maria, mariaAgain, pedro].entries())
    visitors.push({
      ...visitors[0],
      ...latest,
      ...visitor,
      unit_id,
      serial: 900 + index,
      document: '900111222',
    });
  for (const { id, ...event } of sent)
    access_logs.push({
      ...event,
      id: idFromText(`${sample.condominiumId} ${id}`),
      person_key: event.person_name?.toLowerCase(),
    });
}

test("1.0.0: passages take their registration's name, visits are paired again, and replays stay ignored", async () => {
  const { server, ana } = await startAt(
    '2030-03-20T12:00-03:00',
    await openReleasedDatabase('1.0.0', addHistory),
  );
  const march = 'from=2030-03-01';

  const names = async () =>
    (await allItems(ana, `/access-logs?${march}`)).map((log) => log.person_name).reverse();
  const asRecorded = ['Maria Conceição', 'Maria Conceição', 'Maria', 'Pedro', 'Ana Ribeiro'];
  expect(await names()).toEqual(asRecorded);
  expect(await allItems(ana, `/access-logs?${march}&person=conceicao`)).toHaveLength(3);
  const kept = await allItems(server.provider, `/access-logs?${march}&unit_id=${unit_id}`);
  expect([kept.length, kept.filter(({ voided_at }) => voided_at).length]).toEqual([6, 1]);

  expect(await allItems(ana, `/visit-records?${march}`)).toMatchObject([
    { id: idFromText(`${sample.condominiumId} 1041`), visitor_name: 'Maria Conceição', minutes: 480 },
  ]);
  expect(await allItems(ana, `/visit-records/by-visitor?${march}`)).toMatchObject([
    { name: 'Maria', visits: 1 },
    { name: 'Pedro', visits: 0, lone_exits: 1 },
  ]);

  const report = (events) =>
    ok(server.provider.post(`/condominiums/${sample.condominiumId}/access-events`, { events }));
  await ok(server.provider.patch(`/visitors/${maria.id}`, { name: 'Carlos' }));
  expect(await report(sent)).toEqual({ accepted: 0, ignored: 6, rejected: [] });
  expect(await names()).toEqual(asRecorded);
  expect(await report([{ ...sent[0], at: '2030-03-12T08:00' }])).toMatchObject({ accepted: 1 });
});

test('1.0.0: everyone is paired at the first start, however many they are', async () => {
  const crowd = Array.from({ length: 120 }, () => randomUUID());
  const database = await openReleasedDatabase('1.0.0', ({ visitors, access_logs }) => {
    for (const [index, id] of crowd.entries()) {
      visitors.push({ ...visitors[0], id, unit_id, serial: 900 + index, document: `RG7${index}0` });
      access_logs.push({ ...sent[0], id: randomUUID(), visitor_id: id });
    }
  });
  const { ana } = await startAt('2030-03-10T12:00-03:00', database);
  expect(await ok(ana.get('/visit-records/summary?from=2030-03-10'))).toMatchObject({
    visitors: 120,
    inside_now: 120,
  });
});

test('1.1.0: each name that a person was registered under can match an entry by name', async () => {
  const database = await openReleasedDatabase('1.1.0', ({ people, visitors }) => {
    const person = { unit_id, document: '900111222' };
    people.push({
      ...person,
      id: maria.id,
      identity: 'maria',
      name: 'Maria Lima',
      name_key: 'maria lima',
      all_names: 'maria conceicao maria lima',
    });
    const dates = {
      valid_from: '2030-03-01T03:00Z',
      valid_until: '2030-03-30T03:00Z',
      status: 'active',
      cancelled_at: null,
    };
    for (const [index, name] of ['Maria Conceição', 'Maria Lima'].entries())
      visitors.push({
        ...visitors[0],
        ...person,
        ...dates,
        id: randomUUID(),
        serial: 900 + index,
        name,
        person_id: maria.id,
      });
  });
  const { server, ana } = await startAt('2030-03-20T12:00-03:00', database);
  const events = [{ ...sent.at(-1), serial: null, method: 'operator', person_name: 'Maria da Conceição' }];
  await ok(server.provider.post(`/condominiums/${sample.condominiumId}/access-events`, { events }));
  const { rows } = await ok(ana.get(`/visit-records/statement?visitor_id=${maria.id}`));
  expect(rows).toMatchObject([{ date: '2030-03-11', check: ['name_only'] }]);
});
