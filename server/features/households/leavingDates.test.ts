import { expect, test } from 'vitest';
import { openFolder } from '../../database/folder.ts';
import { openPostgres } from '../../database/postgres.ts';
import { column, householdTools } from '../../testing/households.ts';
import { homeWithGate, startTestServer } from '../../testing/index.ts';
import { prepareServe, startServe } from '../../testing/process.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { at, patch, moveOut, historyFrom, addPerson, activeIn, settledHome } = householdTools(server);

async function statusAt(time, { api }) {
  at(time);
  await server.runJob('carry-out-leaving-dates');
  return (await api.get('/visitors')).status;
}

test.each(['04-01T00:00', '04-05T10:00'])(
  'a leaving date takes effect once that day has ended: %s',
  async (time) => {
    const { unit, resident } = await settledHome();
    const newcomer = await addPerson(unit, 'Nina', '2026-03-31');
    expect(await patch(resident, { leaves_on: '2026-03-31' })).toMatchObject({
      leaves_on: '2026-03-31',
      moved_out: false,
    });
    await resident.update({});
    expect([await statusAt('03-31T23:59', resident), await statusAt(time, resident)]).toEqual([200, 403]);
    expect(await activeIn(unit)).toEqual({ visitors: [], plates: [] });
    expect(await historyFrom(newcomer)).toBe('2026-04-01');
  },
);

test.each([{ moved_out: false }, { leaves_on: null }, { moved_in_on: '2026-04-01' }])(
  'a leaving date is withdrawn by %o',
  async (changes) => {
    const { resident } = await homeWithGate(server);
    await patch(resident, { leaves_on: '2026-03-31' });
    expect((await patch(resident, changes)).leaves_on).toBeNull();
    expect(await statusAt('04-01T00:00', resident)).toBe(200);
  },
);

test.each([{ leaves_on: '2014-01-01' }, { leaves_on: '2026-03-01', moved_out: false }])(
  '%o is refused',
  async (changes) => {
    const { resident } = await homeWithGate(server);
    expect((await server.provider.patch(`/residents/${resident.id}`, changes)).body.fields).toHaveProperty(
      'leaves_on',
    );
  },
);

test('a later date is refused for someone who has left, with the way to keep them', async () => {
  const { resident } = await settledHome();
  await patch(resident, { leaves_on: '2026-03-31' });
  await statusAt('04-01T00:00', resident);
  const later = { leaves_on: '2026-04-30' };
  const { body } = await server.provider.patch(`/residents/${resident.id}`, later);
  expect(body.fields.leaves_on).toContain('"backdate": true');
  expect(await patch(resident, { ...later, moved_out: false, backdate: true })).toMatchObject({
    ...later,
    restored: { vehicles: 1 },
  });
});

test.each([
  [false, '2026-03-10', ['OLD1233'], '2026-03-10'],
  [true, '2010-01-01', [], '2026-04-01'],
])('"handover": %s waits for the date', async (handover, since, plates, start) => {
  const { unit, resident } = await settledHome();
  const other = await addPerson(unit, 'Bruno', since);
  expect(await patch(resident, { leaves_on: '2026-03-25', handover })).toMatchObject({ handover });
  expect(await resident.update({ leaves_on: '2026-03-31' })).toMatchObject({ handover });
  expect(await statusAt('04-01T00:00', resident)).toBe(403);
  expect([(await activeIn(unit)).plates, await historyFrom(other)]).toEqual([plates, start]);
});

test.each([
  ['holds for an earlier move-out', {}, false],
  ['is withdrawn with the date', { leaves_on: null }, true],
])('the word on a handover %s', async (_what, changes, handover) => {
  const { unit, resident } = await settledHome();
  await addPerson(unit, 'Bruno', '2026-03-10');
  await patch(resident, { leaves_on: '2026-03-31' });
  await patch(resident, { handover: false });
  await patch(resident, changes);
  expect(await moveOut(resident)).toMatchObject({ handover });
});

test('the word on a coming handover leaves their last unit alone', async () => {
  const { condominium, unit, resident } = await settledHome();
  await addPerson(unit, 'Nina', '2026-03-10');
  await patch(resident, { unit_id: (await server.addUnit(condominium, { label: '101' })).id });
  await patch(resident, { leaves_on: '2026-12-31', handover: false });
  expect((await activeIn(unit)).plates).toEqual([]);
});

test('a server that was down carries out the dates in their order, before it answers anyone', async () => {
  const setup = await prepareServe();
  const { DATABASE_URL, CONCIERGE_DATA_DIR }: Record<string, string | undefined> = setup.settings;
  const database = DATABASE_URL ? openPostgres(DATABASE_URL) : await openFolder(CONCIERGE_DATA_DIR!);
  const before = await startTestServer({ database });
  const tools = householdTools(before);
  const { unit, resident } = await tools.settledHome();
  const partner = await tools.addPerson(unit, 'Bruno', '2015-01-01');
  const owner = await tools.addPerson(unit, 'Otto', '2010-01-01');
  await tools.patch(resident, { leaves_on: '2026-03-25', handover: false });
  await tools.patch(partner, { leaves_on: '2026-03-31', handover: true });
  await before.close();

  const after = await startServe(setup);
  for (const { token } of [resident, partner])
    expect((await after.callerFor(token).get('/visitors')).status).toBe(403);
  const api = after.callerFor(owner.token);
  expect([await historyFrom({ api }), await column(api, '/vehicles', 'plate')]).toEqual(['2026-04-01', []]);
});
