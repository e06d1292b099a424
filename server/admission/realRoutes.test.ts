import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendRaw, setLimits } from '../testing/heldRoutes.ts';
import { formOf, ok, openSocket, postgresUrl, testProviderKey } from '../testing/index.ts';
import { operations, send } from '../testing/operations.ts';
import { serverForFile } from '../testing/suite.ts';
import { FairQueue } from './fairQueue.ts';
import { Place } from './place.ts';

const server = await serverForFile();
const providerHeaders = { authorization: `Bearer ${testProviderKey}` };
const times = (count, make) => Array.from({ length: count }, make);

function spyOn(target, method) {
  const spy = vi.spyOn(target, method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** The callers in whose name `act` stood in a queue. */
async function callersOf(act) {
  const entering = spyOn(FairQueue.prototype, 'enter').mockClear();
  await act();
  return [...new Set(entering.mock.calls.flat())];
}

/** Keeps heavy work from ending until `release` is called. */
function holdHeavyWork() {
  const { heavy } = Place.prototype;
  const { promise: released, resolve: release } = Promise.withResolvers();
  const tasks = [];
  spyOn(Place.prototype, 'heavy').mockImplementation(function (work) {
    return heavy.call(this, (left) => {
      const outcome = released.then(() => work(left));
      tasks.push({ left, outcome });
      return outcome;
    });
  });
  return { tasks, release };
}

test('every route, socket and unknown path is admitted, as an address until the caller is known', async () => {
  for (const operation of operations)
    expect(await callersOf(() => send(server.anyone, operation, {})), operation.name).toEqual([
      'address 127.0.0.1',
    ]);
  for (const path of ['/ws', '/provider/ws', '/docs/json', '/nowhere'])
    expect(await callersOf(() => server.anyone.get(path)), path).toEqual(['address 127.0.0.1']);
  expect((await fetch(`${server.url}/provider/residents`, { method: 'HEAD' })).status).toBe(401);
});

test('a person is one caller on any device, in any unit and with any contact, and each key is another', async () => {
  const { condominium, unit, resident } = await server.addHome();
  const person = await callersOf(() => ok(resident.api.get('/alerts')));
  const { name, document } = resident;
  const email = `new.${resident.email}`;
  await ok(resident.api.post('/me/contact/code', { identifier: email }));
  await ok(resident.api.post('/me/contact/verify', { identifier: email, code: server.lastCode(email) }));
  const second = await server.put('units', { condominium_id: condominium.id, label: 'Loja 1' });
  const { id } = await server.put('residents', { unit_id: second.id, name, document, email });
  const device = server.callerFor(await server.signIn(email));
  expect(await callersOf(() => ok(device.get('/alerts', { 'x-resident-id': id })))).toEqual(person);

  const housemate = await server.addResident(unit, { name: 'Rui Prado', document: '98765432100' });
  const { key } = await ok(server.provider.post(`/condominiums/${condominium.id}/gate-key`));
  const everyone = await callersOf(async () => {
    for (const api of [device, housemate.api]) await ok(api.get('/me'));
    await ok(server.provider.get('/units'));
    await ok(
      server
        .callerFor(key)
        .post(`/provider/condominiums/${condominium.id}/battery-readings`, { readings: [] }),
    );
  });
  expect(everyone).toEqual([
    ...person,
    expect.stringMatching(/^person/),
    'key provider',
    `key ${condominium.id}`,
  ]);
});

test('a panic is raised, read, answered and told while floods hold every ordinary turn and connection', async () => {
  const { api, resident } = await server.addHome();
  const phone = await openSocket(`${server.url}/ws?token=${resident.token}`);
  const { promise: released, resolve: release } = Promise.withResolvers();
  onTestFinished(release);
  const held = times(postgresUrl ? 10 : 1, () => server.db.connection().execute(() => released));
  const floods = times(30, () => [
    api.get('/alerts'),
    server.provider.get('/units'),
    server.anyone.get('/health'),
  ]);

  const desk = await openSocket(`${server.url}/provider/ws`, providerHeaders);
  const { id } = await ok(api.post('/panic', {}, { 'accept-language': 'en' }));
  await expect.poll(() => desk.frames.map(({ panic }) => panic?.id)).toContain(id);
  await ok(server.provider.patch(`/panic-events/${id}`, { status: 'acknowledged' }));
  await expect.poll(() => phone.frames).toMatchObject([{ type: 'panic_status', id }]);
  expect(await ok(api.get(`/panic/${id}`))).toMatchObject({ status: 'acknowledged' });

  release();
  await Promise.all([...held, ...floods.flat().map(ok)]);
});

test.skipIf(postgresUrl)(
  'on the embedded database an urgent statement goes ahead of those that wait',
  async () => {
    const order = [];
    const run = (db, name) => sql`select 1`.execute(db).then(() => order.push(name));
    await Promise.all([
      run(server.db, 'first'),
      run(server.db, 'second'),
      run(server.context.urgentDb, 'urgent'),
    ]);
    expect(order).toEqual(['urgent', 'first', 'second']);
  },
);

test.skipIf(postgresUrl)(
  "on the embedded database a console's flood of the panic routes takes turns with a panic",
  async () => {
    const { resident } = await server.addHome();
    const textOf = (request, token) =>
      `${request} HTTP/1.1\r\nhost: test\r\nauthorization: Bearer ${token}\r\n\r\n`;
    const connections = times(31, () => sendRaw(server.url, textOf('GET /health', 'none')));
    const replies = () => connections.flatMap(({ statuses }) => statuses());
    await expect.poll(replies).toHaveLength(31);

    const order = [];
    const noteReply = ({ request }) => order.push(request.method);
    subscribe('http.server.response.finish', noteReply);
    onTestFinished(() => void unsubscribe('http.server.response.finish', noteReply));
    const [phone, ...desks] = connections;
    for (const { socket } of desks) socket.write(textOf('GET /provider/panic-events', testProviderKey));
    phone.socket.write(textOf('POST /panic', resident.token));
    await expect.poll(replies).toHaveLength(62);
    expect(phone.statuses()).toEqual([200, 201]);
    expect(order.indexOf('POST')).toBeLessThan(10);
  },
);

test("a resident's exports wait for each other, while their lists and an occurrence without photos go", async () => {
  const { api } = await server.addHome();
  const { tasks, release } = holdHeavyWork();
  const exports = times(8, () => ok(api.get('/visit-records/export')));
  await expect.poll(() => tasks).toHaveLength(1);
  await ok(api.get('/alerts'));
  await ok(api.post('/occurrences', formOf({ type: 'complaint', subject: 'Noise', body: 'After ten.' })));
  expect(tasks).toHaveLength(1);
  release();
  await Promise.all(exports);
});

test('an export or an import whose caller has left stops, stores nothing and logs nothing', async () => {
  const { condominium, resident } = await server.addHome();
  const { tasks, release } = holdHeavyWork();
  const leaving = new AbortController();
  const call = (path, token, request = {}) =>
    fetch(server.url + path, {
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      signal: leaving.signal,
      ...request,
    }).catch(() => {});
  const csv = 'unidade,nome,documento,email\nCasa 9,Rui Prado,98765432100,rui@example.com';
  void call('/visit-records/export', resident.token);
  void call(`/provider/condominiums/${condominium.id}/roster`, testProviderKey, {
    method: 'POST',
    body: JSON.stringify({ csv }),
  });
  await expect.poll(() => tasks).toHaveLength(2);
  leaving.abort();
  await Promise.all(tasks.map(({ left }) => once(left, 'abort')));
  release();
  for (const { outcome } of tasks) await expect(outcome).rejects.toThrow('cut short');
  expect((await ok(server.provider.get(`/units?condominium_id=${condominium.id}`))).items).toHaveLength(1);
  expect(server.logs).toEqual([]);
});

test('a request that waits for a slow sender holds no turn', async () => {
  const { promise: sent, resolve } = Promise.withResolvers();
  const sending = spyOn(server.context.senders, 'email').mockReturnValue(sent);
  const asked = times(6, (_, index) =>
    ok(server.anyone.post('/auth/code', { identifier: `slow${index}@example.com` })),
  );
  await expect.poll(() => sending.mock.calls).toHaveLength(6);
  resolve();
  await Promise.all(asked);
});

test('an open socket holds no place, and is not cut for being quiet', async () => {
  const desks = [];
  while (desks.length < 20) desks.push(await openSocket(`${server.url}/provider/ws`, providerHeaders));
  setLimits({ stalledMs: 200 });
  const { socket } = await openSocket(`${server.url}/provider/ws`, providerHeaders);
  const stalled = sendRaw(
    server.url,
    'POST /auth/code HTTP/1.1\r\nhost: test\r\ncontent-type: application/json\r\ncontent-length: 9\r\n\r\n',
  );
  await expect.poll(() => stalled.socket.closed).toBe(true);
  socket.ping();
  await once(socket, 'pong');
  for (const desk of desks) desk.socket.close();
});

test.each([
  ['messages', (socket) => socket.send('')],
  ['pings', (socket) => socket.ping()],
  ['pongs', (socket) => socket.pong()],
  ['fragments', (socket) => socket.send('', { fin: false })],
])("a resident's or a console's socket that floods with %s is closed", async (_kind, sendFrame) => {
  const { resident } = await server.addHome();
  const sockets = [
    await openSocket(`${server.url}/ws?token=${resident.token}`),
    await openSocket(`${server.url}/provider/ws`, providerHeaders),
  ];
  for (const { socket } of sockets) times(1_000, () => sendFrame(socket));
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([1008, 1008]);
});
