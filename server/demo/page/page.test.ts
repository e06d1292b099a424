import { afterAll, expect, test } from 'vitest';
import { batteryMessages } from '../../features/remotes/messages.ts';
import { createBuilders, testProviderKey } from '../../testing/builders.ts';
import { ok, openTestDatabase } from '../../testing/index.ts';
import { prepareServe, startServe } from '../../testing/process.ts';
import { resolveInstant } from '../../time/zones.ts';
import { addDays, dayOf, defaultTimeZone, hourMs } from '@concierge/rules';
import { sample, sampleRemoteSerial } from '../cast.ts';
import { createDemo } from '../createDemo.ts';
import { actions } from './actions.ts';

const sent = [];
const server = await createDemo({
  database: await openTestDatabase(),
  providerKey: testProviderKey,
  pageRoot: `${import.meta.dirname}/browser`,
  onSent: (message) => sent.push(message),
});
afterAll(() => server.close());
const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
const { host } = new URL(url);
const { clock } = server.context;

const request = (method, path, headers) =>
  server.app.inject({ method, url: `/demo${path}`, headers: { host, ...headers } });
const state = async () => (await request('GET', '/state')).json();

async function press(action) {
  clock.advance(1000);
  return (await request('POST', `/actions/${action}`, { origin: url })).json();
}
const outcomeOf = async (action) => (await press(action)).outcome;

clock.set(resolveInstant(`${addDays(dayOf(clock.now(), defaultTimeZone), 1)}T10:00`, defaultTimeZone));
const { signIn, callerFor, provider } = createBuilders(url, () => sent.at(-1).code);
const ana = callerFor(await signIn(sample.ana.email));
const alerts = async (type) => (await ok(ana.get(`/alerts?type=${type}&limit=200`))).items.length;
const bothAlerted = 'An alert went to Ana Ribeiro and Bruno Ribeiro.';

test('it lists the sample accounts, and the code that signed Ana in', async () => {
  const { accounts, messages } = await state();
  expect(accounts.map(({ identifier }) => identifier)).toEqual(
    ['ana', 'bruno', 'carlos', 'paula'].map((name) => `${name}@example.com`),
  );
  expect(messages).toMatchObject([{ to: sample.ana.email, channel: 'email', code: sent[0].code }]);
});

test('a low battery alerts once a week, is followed by a message, and each press says which it was', async () => {
  const before = await alerts('remote_battery_low');
  const both = await Promise.all([press('batteryLow'), press('batteryLow')]);
  expect(both[0].outcome).toContain(`“Carro da Ana” reported 15%. ${bothAlerted}`);
  expect(both[0].calls).toEqual([
    `POST /provider/condominiums/${sample.condominiumId}/battery-readings\n{"readings":[{"serial":"${sampleRemoteSerial}","battery_pct":15}]}`,
  ]);
  expect(both[1].outcome).toContain('no alert, because a remote alerts at most once in seven days');
  expect(await alerts('remote_battery_low')).toBe(before + 1);

  clock.advance(30 * 60_000);
  await batteryMessages.run(server.context, server.app.log);
  const message = (await state()).messages.find(({ text }) => text.includes(sampleRemoteSerial));
  expect(message.text).toContain('15%');
  expect(message.code).toBeUndefined();

  expect(await outcomeOf('batteryReplaced')).toContain('reported 100%. It was at 15%. Its alert is settled');
  expect(await outcomeOf('batteryReplaced')).toContain('It was full already.');
  expect(await outcomeOf('batteryLow')).toContain('that same alert stands again');
  expect(await alerts('remote_battery_low')).toBe(before + 1);
});

test('visitors who arrive are inside until they leave, the last one first', async () => {
  const inside = async () => (await ok(ana.get('/visit-records/summary'))).inside_now;
  const before = await inside();
  const arrivals = [await outcomeOf('visitorArrives'), await outcomeOf('visitorArrives')];
  expect(arrivals[0]).toContain(bothAlerted);
  expect(await inside()).toBe(before + 2);

  for (const arrival of arrivals.toReversed())
    expect(await outcomeOf('visitorLeaves')).toContain(`${arrival.split(' was ')[0]} left.`);
  expect(await inside()).toBe(before);

  for (let left = 0; left < before; left++) await press('visitorLeaves');
  expect(await press('visitorLeaves')).toEqual({ outcome: expect.stringContaining('No visitor'), calls: [] });
  expect(await inside()).toBe(0);
});

test('an operator answers and closes an alarm, and says so when there is none', async () => {
  expect(await outcomeOf('panicAnswered')).toContain('No alarm is waiting');
  const { id } = await ok(ana.post('/panic'));
  expect(await outcomeOf('panicClosed')).toContain('Answer one first');
  for (const [action, status] of [
    ['panicAnswered', 'acknowledged'],
    ['panicClosed', 'closed'],
  ]) {
    expect(await outcomeOf(action)).toBe(`The operator ${status} the alarm from Ana Ribeiro, Bloco B 304.`);
    expect(await ok(ana.get(`/panic/${id}`))).toMatchObject({ status });
  }
});

test('another website can neither read the page nor press its buttons', async () => {
  const before = await alerts('package_arrived');
  const others = [
    { origin: 'https://example.com' },
    { origin: 'null' },
    { origin: 'http://127.0.0.1:1' },
    { host: 'example.com' },
    { host: 'example.com', origin: 'http://example.com' },
    { host: '127.0.0.1.example.com' },
  ];
  for (const headers of others)
    for (const [method, path] of [
      ['GET', ''],
      ['GET', '/index.html'],
      ['GET', '/state'],
      ['POST', '/actions/packageArrives'],
    ])
      expect((await request(method, path, headers)).statusCode, `${path} ${JSON.stringify(headers)}`).toBe(
        403,
      );
  expect((await request('POST', '/actions/packageArrives')).statusCode).toBe(403);
  expect(await alerts('package_arrived')).toBe(before);

  for (const path of ['', '/', '/state'])
    expect((await request('GET', path, { host: 'localhost:8080' })).statusCode).toBe(200);
});

test('a package alerts the unit, unless the condominium is suspended', async () => {
  const before = await alerts('package_arrived');
  expect(await outcomeOf('packageArrives')).toContain(bothAlerted);
  expect(await alerts('package_arrived')).toBe(before + 1);

  const { items } = await ok(provider.get('/condominiums'));
  const condominium = items.find(({ id }) => id === sample.condominiumId);
  await ok(provider.put(`/condominiums/${condominium.id}`, { ...condominium, status: 'suspended' }));
  expect(await outcomeOf('packageArrives')).toContain('Nobody was alerted');
  await ok(provider.put(`/condominiums/${condominium.id}`, condominium));
});

test('a serial without its zeros alerts, and lost remotes are retired until none has an alert', async () => {
  expect(await outcomeOf('serialLosesZeros')).toContain(bothAlerted);
  for (const outcome of ['retired “Garagem”', 'retired “Moto do Bruno”', 'No other remote'])
    expect(await outcomeOf('remoteLost')).toContain(outcome);
  const { items } = await ok(ana.get('/alerts?type=remote_battery_low&unread=true'));
  expect(items).toMatchObject([{ body: expect.stringContaining(sampleRemoteSerial) }]);
});

test('a remote reports every minute for a month', async () => {
  const { outcome, calls } = await press('remoteReportsOften');
  expect([outcome, calls.join().length < 10_000]).toEqual([expect.stringContaining('43,200 readings'), true]);
  const [{ id }] = (await ok(ana.get('/remotes'))).items;
  const { readings } = (await ok(ana.get(`/remotes/${id}`))).history;
  expect([readings[0].battery_pct, readings.at(-1).battery_pct]).toEqual([95, 66]);
});

test.each([
  ['levelWavers', '0 by e-mail, 1 by SMS'],
  ['sharedPhone', '0 by e-mail, 1 by SMS'],
  ['onlyLandline', '0 by e-mail, 0 by SMS'],
  ['faultyReceiver', '250 inboxes have the alert. 200 SMS go today, and 50 wait'],
  ['oldBackup', '0 by e-mail, 0 by SMS'],
  ['mailRefused', '0 by e-mail, 1 by SMS'],
  ['mailSlow', '3 by e-mail, 0 by SMS'],
  ['mailHangs', '0 by e-mail, 1 by SMS'],
  ['mailRefused', '0 by e-mail, 1 by SMS'],
])('%s ends with %s, at any hour', async (action, outcome) => {
  clock.advance(5 * hourMs);
  expect(await outcomeOf(action)).toContain(outcome);
});

test('the page has a button for each action', async () => {
  const { body } = await request('GET', '/');
  expect(body.match(/(?<=data-action=")\w+/g).sort()).toEqual(Object.keys(actions).sort());
});

test('serve has no such page', async () => {
  const { url } = await startServe(await prepareServe());
  for (const [method, path] of [
    ['GET', ''],
    ['GET', '/'],
    ['GET', '/state'],
    ['POST', '/actions/batteryLow'],
  ])
    expect((await fetch(`${url}/demo${path}`, { method, headers: { origin: url } })).status).toBe(404);
});
