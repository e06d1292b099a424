import { once } from 'node:events';
import { connect } from 'node:net';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formOf, ok, picture, testProviderKey } from '../testing/index.ts';
import { serverForFile } from '../testing/suite.ts';
import { sendError } from './errors.ts';
import { heavyLimits, HeavyWork } from './heavyWork.ts';

/** A route whose tasks, named by account and number as `a1`, end when the test says. */
async function startQueue() {
  const heavyWork = new HeavyWork();
  const app = Fastify({ forceCloseConnections: true }).setErrorHandler(sendError);
  const [queued, closed, started] = [new Set(), new Set(), new Map()];
  app.addHook('onRequest', async (request) => {
    request.session = { identifier: request.params.task.slice(0, -1) };
  });
  app.get('/:task', { onRequest: heavyWork.admit }, (request, reply) => {
    const { task } = request.params;
    queued.add(task);
    reply.raw.once('close', () => closed.add(task));
    return heavyWork.run(request, (left) => new Promise((finish) => started.set(task, { left, finish })));
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const until = (check) => vi.waitUntil(check, { interval: 5, timeout: 10_000 });
  const callers = new Map();
  return {
    url,
    started,
    expectStarted: (tasks) => expect.poll(() => [...started.keys()].join(' ')).toBe(tasks),
    finish: (task, result = 'done') => started.get(task).finish(result),
    async send(tasks) {
      for (const task of tasks.split(' ')) {
        // It never reads its reply.
        const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
        socket.write(`GET /${task} HTTP/1.1\r\nhost: test\r\n\r\n`);
        callers.set(task, socket);
        await until(() => queued.has(task));
      }
    },
    async leave(task) {
      callers.get(task).destroy();
      await until(() => closed.has(task));
    },
  };
}

test('two tasks run at once, one for each account, and accounts take turns', async () => {
  const queue = await startQueue();
  await queue.send('a1 a2 a3 b1 b2 c1');
  await queue.expectStarted('a1 b1');
  queue.finish('a1');
  await queue.expectStarted('a1 b1 c1');
  queue.finish('b1');
  await queue.expectStarted('a1 b1 c1 a2');
  queue.finish('a2');
  await queue.expectStarted('a1 b1 c1 a2 b2');
});

test("past an account's limit, or the server's, a request is refused at once, until one ends", async () => {
  const queue = await startQueue();
  const refusal = async (task) => {
    const { status, headers } = await fetch(`${queue.url}/${task}`);
    return [status, headers.get('retry-after')];
  };
  await queue.send('a1 a2 a3 a4');
  expect(await refusal('a5')).toEqual([429, '5']);
  for (let other = heavyLimits.perAccount; other < heavyLimits.inAll; other++) await queue.send(`${other}-1`);
  expect(await refusal('b1')).toEqual([429, '5']);
  await queue.leave('a4');
  await queue.send('a5');
});

test('when a caller leaves, waiting work never starts, and running work is told but keeps its turn until it ends', async () => {
  const queue = await startQueue();
  await queue.send('a1 a2 b1 c1 d1');
  await queue.expectStarted('a1 b1');
  for (const task of ['a2', 'c1', 'a1']) await queue.leave(task);
  await queue.send('a3');
  expect([...queue.started].map(([task, { left }]) => [task, left.aborted])).toEqual([
    ['a1', true],
    ['b1', false],
  ]);
  queue.finish('a1');
  queue.finish('b1');
  await queue.expectStarted('a1 b1 d1 a3');
});

test('a reply that nobody reads holds no turn', async () => {
  const queue = await startQueue();
  await queue.send('a1 a2');
  await queue.expectStarted('a1');
  queue.finish('a1', Buffer.alloc(30e6));
  await queue.expectStarted('a1 a2');
  expect(queue.started.get('a1').left.aborted).toBe(false);
});

const server = await serverForFile();

/** Keeps queued work from ending until `release` is called. */
function holdQueue() {
  const { heavyWork } = server.context;
  const run = heavyWork.run.bind(heavyWork);
  const { promise: released, resolve: release } = Promise.withResolvers();
  const tasks = [];
  const spy = vi.spyOn(heavyWork, 'run').mockImplementation((request, work) =>
    run(request, (left) => {
      const outcome = released.then(() => work(left));
      tasks.push({ left, outcome });
      return outcome;
    }),
  );
  onTestFinished(() => spy.mockRestore());
  return { tasks, release };
}

test("of 40 exports at once four are taken, and the same resident's panic goes meanwhile", async () => {
  const { api } = await server.addHome();
  const { release } = holdQueue();
  const statuses = [];
  const exports = Array.from({ length: 40 }, async () => {
    statuses.push((await api.get('/visit-records/export?format=pdf')).status);
  });
  await expect.poll(() => statuses).toEqual(Array(36).fill(429));
  const photo = await picture().jpeg().toBuffer();
  expect((await api.put('/me/photo', formOf({ photo }))).status).toBe(429);
  expect((await api.post('/panic')).status).toBe(201);
  release();
  await Promise.all(exports);
  expect(statuses.slice(36)).toEqual([200, 200, 200, 200]);
});

test('an export or an import whose caller has left stops, stores nothing and logs nothing', async () => {
  const { condominium, resident } = await server.addHome();
  const { tasks, release } = holdQueue();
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
