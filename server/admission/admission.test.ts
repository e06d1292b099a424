import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { sendRaw, setLimits, startHeldRoutes } from '../testing/heldRoutes.ts';
import { letRequestsRun } from '../time/turns.ts';

const tasksOf = (caller, count) =>
  Array.from({ length: count }, (_, index) => caller + (index + 1)).join(' ');
const upload = (bytes, sent = bytes) => ({
  method: 'POST',
  rest: `content-type: text/plain\r\ncontent-length: ${bytes}\r\n\r\n${'x'.repeat(sent)}`,
});

test("a caller runs four requests at once, and another's goes ahead of the rest", async () => {
  const routes = await startHeldRoutes();
  await routes.send('ordinary', `${tasksOf('a', 20)} b1`);
  await routes.expectStarted('a1 a2 a3 a4 b1');
  routes.finish('a2');
  await routes.expectStarted('a1 a2 a3 a4 b1 a5');
});

test('when every turn is taken callers alternate, and urgent requests go at once and alternate too', async () => {
  const routes = await startHeldRoutes();
  const running = [...'abcd'].map((caller) => tasksOf(caller, 4)).join(' ');
  await routes.send('ordinary', `${running} a5 a6 e1`);
  await routes.send('urgent', 'a7 a8 b5');
  await routes.expectStarted(`${running} a7 b5`);
  routes.finish('a1');
  await routes.expectStarted(`${running} a7 b5 e1`);
  routes.finish('e1');
  await routes.expectStarted(`${running} a7 b5 e1 a5`);
});

test('other requests and long work pause for a running urgent request, but not for the ones that follow it', async () => {
  setLimits({ headStartMs: 60_000 });
  const { url, textOf, parsed, started, finish } = await startHeldRoutes();
  async function send(route, task) {
    const before = parsed();
    sendRaw(url, textOf(route, task));
    await expect.poll(parsed).toBe(before + 1);
    for (let turn = 0; turn < 20; turn++) await setImmediate();
  }
  await letRequestsRun();
  await send('urgent', 'a1');
  const nextStep = vi.fn();
  void letRequestsRun().then(nextStep);
  await send('ordinary', 'b1');
  await send('urgent', 'c1');
  expect([...started.keys()]).toEqual(['a1', 'c1']);
  expect(nextStep).not.toHaveBeenCalled();

  finish('a1');
  await expect.poll(() => nextStep).toHaveBeenCalled();
  finish('c1');
  await expect.poll(() => started.has('b1')).toBe(true);
});

test("a caller's second urgent request does not wait for the steps of other work", async () => {
  const { url, textOf, send, arrived, started, finish } = await startHeldRoutes();
  await send('urgent', 'a1');
  const lastStep = Array.from({ length: 1_000 }, letRequestsRun).at(-1);
  sendRaw(url, textOf('urgent', 'a2'));
  while (!arrived.has('a2')) await setImmediate();
  finish('a1');
  await lastStep;
  expect([...started.keys()]).toEqual(['a1', 'a2']);
});

test.each([
  ["a caller's", { perCaller: 3, inAll: 100 }],
  ["the server's", { perCaller: 100, inAll: 19 }],
])(
  'past %s waiting requests comes a 429, but not for others or for what is urgent',
  async (_whose, waiting) => {
    setLimits({ waiting });
    const routes = await startHeldRoutes();
    await routes.send('ordinary', tasksOf('a', 19));
    const refused = await fetch(`${routes.url}/quick/a20`);
    expect([refused.status, refused.headers.get('retry-after'), (await refused.json()).code]).toEqual([
      429,
      '1',
      'busy',
    ]);
    expect((await fetch(`${routes.url}/quick/b1`)).status).toBe(200);
    await routes.send('urgent', 'a21');
    await routes.expectStarted('a1 a2 a3 a4 a21');
  },
);

test('hanging up frees no turn until the handler ends, even one that has nothing to send', async () => {
  const routes = await startHeldRoutes();
  await routes.send('ordinary', tasksOf('a', 6));
  for (const task of ['a1', 'a5']) await routes.leave(task);
  await routes.expectStarted('a1 a2 a3 a4');
  routes.finish('a1', undefined);
  await routes.expectStarted('a1 a2 a3 a4 a6');
});

test('two heavy tasks run at once, one for each caller, in turns, and leave the ordinary turns free', async () => {
  const routes = await startHeldRoutes();
  await routes.send('export', 'a1 a2 a3 a4 b1 b2 c1');
  await routes.expectStarted('a1 b1');
  routes.finish('a1');
  await routes.expectStarted('a1 b1 c1');
  routes.finish('b1');
  await routes.expectStarted('a1 b1 c1 a2');
  await routes.send('ordinary', 'a5');
  await routes.expectStarted('a1 b1 c1 a2 a5');
});

test('when a caller leaves, waiting heavy work never starts, and running work is told but keeps its turn', async () => {
  const routes = await startHeldRoutes();
  await routes.send('export', 'a1 a2 b1 c1 d1');
  for (const task of ['a2', 'c1', 'a1']) await routes.leave(task);
  await routes.send('export', 'a3');
  expect([...routes.started].map(([task, { left }]) => [task, left.aborted])).toEqual([
    ['a1', true],
    ['b1', false],
  ]);
  routes.finish('a1');
  routes.finish('b1');
  await routes.expectStarted('a1 b1 d1 a3');
});

test("when residents' uploads hold every place, a key still has one and a small body needs none", async () => {
  const routes = await startHeldRoutes();
  for (const caller of 'abcdefgh') await routes.send('ordinary', tasksOf(caller, 4), upload(100_000, 1));
  await routes.send('ordinary', 'i1 k1', upload(100_000));
  await routes.expectStarted('k1');
  await routes.send('ordinary', 'a5', upload(2_000));
  await routes.expectStarted('k1 a5');
  await routes.leave('a1');
  await routes.expectStarted('k1 a5 i1');
});

test('an upload that stands still is cut, but not a request that is running or waiting', async () => {
  setLimits({ stalledMs: 200 });
  const routes = await startHeldRoutes();
  await routes.send('ordinary', tasksOf('a', 17));
  for (const task of ['b1', 'b2']) {
    const { socket } = await routes.send('ordinary', task, upload(100_000, 1));
    await expect.poll(() => socket.closed).toBe(true);
  }
  expect(['a1', 'a5', 'a17'].map((task) => routes.arrived.get(task).closed)).toEqual([false, false, false]);
});

test('a pipelined download that nobody reads holds no turn, and is cut', async () => {
  setLimits({ stalledMs: 200 });
  const routes = await startHeldRoutes();
  sendRaw(
    routes.url,
    ['a1', 'a2', 'a3'].map((task) => routes.textOf('export', task)).join(''),
  ).socket.pause();
  await routes.expectStarted('a1');
  routes.finish('a1');
  await routes.expectStarted('a1 a2');
  await routes.send('export', 'a4');
  routes.finish('a2', Buffer.alloc(30e6));
  await expect.poll(() => routes.arrived.get('a2').closed).toBe(true);
  await routes.expectStarted('a1 a2 a4');
});

test('pipelined requests run one at a time, in order, and the connection is read again after them', async () => {
  const routes = await startHeldRoutes();
  const { socket, statuses } = sendRaw(
    routes.url,
    routes.textOf('ordinary', 'a1') + routes.textOf('ordinary', 'a2', upload(10, 5)),
  );
  await routes.expectStarted('a1');
  expect(routes.arrived.has('a2')).toBe(false);
  socket.write(`xxxxx${routes.textOf('quick', 'a3')}`);
  routes.finish('a1');
  await routes.expectStarted('a1 a2');
  routes.finish('a2');
  await expect.poll(statuses).toEqual([200, 200, 200]);
});

test('an address may have 1,000 pipelined requests waiting, and has them all again once its connection is gone', async () => {
  const routes = await startHeldRoutes();
  const flood = (count) => routes.textOf('quick', 'a2').repeat(count);
  const first = sendRaw(routes.url, routes.textOf('ordinary', 'a1') + flood(1_000));
  await routes.expectStarted('a1');
  await expect.poll(routes.parsed).toBe(1_001);
  await expect.poll(sendRaw(routes.url, flood(5)).statuses).toEqual([200, 429]);

  first.socket.resetAndDestroy();
  routes.finish('a1');
  await expect.poll(() => routes.arrived.get('a1').closed).toBe(true);
  const { socket, statuses } = sendRaw(routes.url, routes.textOf('ordinary', 'a3') + flood(1_500));
  await routes.expectStarted('a1 a3');
  await expect.poll(routes.parsed).toBe(1_001 + 2 + 1_002);
  routes.finish('a3');
  await expect.poll(() => socket.closed).toBe(true);
  expect(statuses()).toEqual([...Array(1_001).fill(200), 429]);
  expect(routes.parsed()).toBe(1_001 + 2 + 1_002);
});

test('a connection is closed when it goes on with a body that nobody wants', async () => {
  const routes = await startHeldRoutes();
  const endless = await routes.send('quick', 'a1', { rest: 'transfer-encoding: chunked\r\n\r\n1\r\nx\r\n' });
  await expect.poll(() => endless.socket.closed && routes.arrived.get('a1').closed).toBe(true);
  expect(endless.statuses()).toEqual([200]);
});

test("an address with too many connections loses its oldest, so a neighbour's panic still gets in", async () => {
  setLimits({ connectionsPerAddress: 2 });
  const routes = await startHeldRoutes();
  await routes.send('ordinary', 'a1 a2');
  const { statuses } = await routes.send('urgent', 'b1');
  await routes.expectStarted('a1 a2 b1');
  routes.finish('b1');
  await expect.poll(statuses).toEqual([200]);
  expect(['a1', 'a2'].map((task) => routes.arrived.get(task).closed)).toEqual([true, false]);
});
