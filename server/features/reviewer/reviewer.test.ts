import { addDays, dayMs, dayOf, defaultTimeZone } from '@concierge/rules';
import { beforeEach, expect, test } from 'vitest';
import { ok, openSocket, testProviderKey } from '../../testing/index.ts';
import { newPhone, only, signInTools } from '../../testing/signIns.ts';
import { serverForFile } from '../../testing/suite.ts';
import { reviewSample } from './sampleIds.ts';
import { setUpReviewer } from './setUp.ts';

const reviewer = { identifier: 'review@example.com', code: '481516' };
const server = await serverForFile({ reviewer });
const { addPerson, reached } = signInTools(server);
const sampleResident = { id: reviewSample.residentId };

// Each test starts two days after the last, so that no limit carries over.
let day = 0;
beforeEach(() => server.clock.set(Date.now() + 2 * day++ * dayMs));

const ask = () => server.anyone.post('/auth/code', { identifier: reviewer.identifier });
const verify = (code = reviewer.code) => server.anyone.post('/auth/verify', { ...reviewer, code });
const signIn = async () => (await ok(ask().then(() => verify()))).token;
const restartWith = (settings) =>
  setUpReviewer(server.app, Object.assign(server.context, { reviewer: settings }));

async function openConsole() {
  const { frames } = await openSocket(`${server.url}/provider/ws`, {
    authorization: `Bearer ${testProviderKey}`,
  });
  await expect.poll(() => frames).toContainEqual({ type: 'ready' });
  return frames;
}

test('the fixed code opens a sample home with something to see, and nothing is sent', async () => {
  const api = server.callerFor(await signIn());
  for (const list of ['/visitors', '/visit-records', '/remotes', '/messages', '/common-areas'])
    expect((await ok(api.get(list))).items, list).toHaveLength(1);
  expect((await api.post('/me/contact/code', { identifier: newPhone() })).status).toBe(422);
  expect(server.sent).toEqual([]);
});

test('it never reaches a real resident who has the same e-mail', async () => {
  const { unit } = await addPerson();
  const before = await signIn();
  await server.put('residents', {
    unit_id: unit.id,
    name: 'Lia',
    document: 'RG998877',
    email: reviewer.identifier,
  });
  expect([await reached(before), await reached(await signIn())]).toEqual(Array(2).fill(only(sampleResident)));
});

test('its panic reaches no console, list, log or duty phone', async () => {
  const { provider } = server;
  const duty_phone = newPhone();
  await server.db
    .updateTable('condominiums')
    .set({ duty_phone })
    .where('id', '=', reviewSample.condominiumId)
    .execute();
  const early = await openConsole();
  const { id } = await ok(server.callerFor(await signIn()).post('/panic'));
  const real = await ok((await addPerson()).api.post('/panic'));
  server.clock.advance(60_000);
  await server.runJob('unanswered-alarms');

  await expect.poll(() => JSON.stringify(early)).toContain(real.id);
  for (const told of [early, await openConsole(), await ok(provider.get('/panic-events')), server.logs]) {
    expect(JSON.stringify(told)).toContain(real.id);
    expect(JSON.stringify(told)).not.toContain(id);
  }
  expect(server.sent.filter(({ to }) => to === duty_phone)).toEqual([]);
});

test("nothing of the sample home is in any of the provider's lists, or reaches a console", async () => {
  const frames = await openConsole();
  const addRecords = (api) =>
    Promise.all([
      ok(api.post('/vehicles', { plate: 'ABC1234', make: 'Fiat', model: 'Uno', color: 'Azul', type: 'car' })),
      ok(api.post('/occurrences', { type: 'complaint', subject: 'Teste', body: 'Apenas um teste da loja.' })),
    ]);
  const api = server.callerFor(await signIn());
  const starts_at = `${addDays(dayOf(server.clock.now(), defaultTimeZone), 3)}T12:00`;
  const invented = [
    ...(await addRecords(api)),
    await ok(api.post('/reservations', { area_id: reviewSample.areaId, starts_at })),
  ];
  for (const { id } of await addRecords((await addPerson()).api))
    await expect.poll(() => JSON.stringify(frames)).toContain(id);

  const lists = Object.entries(server.app.swagger().paths).flatMap(([path, { get }]) =>
    path.startsWith('/provider/') && get?.parameters?.some(({ name }) => name === 'cursor')
      ? path.replace('/provider', '')
      : [],
  );
  expect(lists).toEqual(expect.arrayContaining(['/condominiums', '/occurrences']));
  const anyInvented = new RegExp([...Object.values(reviewSample), ...invented.map(({ id }) => id)].join('|'));
  // This one list must be asked for by condominium.
  const queries = { '/access-logs': `?condominium_id=${reviewSample.condominiumId}` };
  for (const list of lists)
    expect(JSON.stringify(await ok(server.provider.get(list + (queries[list] ?? '')))), list).not.toMatch(
      anyInvented,
    );
  expect(JSON.stringify(frames)).not.toMatch(anyInvented);
});

test('guesses are limited as for anyone', async () => {
  expect((await verify()).status).toBe(422);
  await ask();
  for (let tries = 0; tries < 5; tries++) await verify('000000');
  expect((await verify()).status).toBe(422);
  for (let count = 1; count < 5; count++) await ok(ask());
  expect((await ask()).status).toBe(429);
});

test('a restart keeps its sign-ins, and turning it off ends them and the code', async () => {
  const token = await signIn();
  await restartWith(reviewer);
  expect(await reached(token)).toEqual(only(sampleResident));
  await ask();
  await restartWith(undefined);
  expect([await reached(token), (await verify()).status]).toEqual([401, 422]);
});
