import { connect } from 'node:net';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { expect, onTestFinished } from 'vitest';
import { applyAdmission } from '../admission/admission.ts';
import { limits } from '../admission/limits.ts';
import { sendError } from '../http/errors.ts';
import { letRequestsRun } from '../time/turns.ts';

/** Changes some of the admission's limits until the test ends. */
export function setLimits(changes) {
  const before = { ...limits };
  Object.assign(limits, changes);
  onTestFinished(() => void Object.assign(limits, before));
}

/** A bare connection that has sent this text, and the statuses of the replies that it has had. */
export function sendRaw(url, text) {
  const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  let received = '';
  socket.on('data', (bytes) => (received += bytes)).write(text);
  return {
    socket,
    statuses: () => [...received.matchAll(/HTTP\/1.1 (\d+)/g)].map(([, status]) => Number(status)),
  };
}

/**
 * Plain routes behind the admission, whose handlers end when the test says. A task is named by its caller and a number,
 * as `a1`, and the caller `k` is a key.
 */
export async function startHeldRoutes() {
  const app = Fastify({ forceCloseConnections: true, bodyLimit: limits.smallBodyBytes }).setErrorHandler(
    sendError,
  );
  const [arrived, started] = [new Map(), new Map()];
  await app.register(websocket);
  applyAdmission(app, {
    isBehindProxy: false,
    async identify(request) {
      const id = request.params.task.replace(/\d+$/, '');
      request.caller = { kind: id === 'k' ? 'key' : 'person', id };
      arrived.set(request.params.task, request.socket);
    },
  });
  const hold = ({ params, body }, left?) =>
    new Promise((finish) => started.set(params.task, { body, left, finish }));
  app.all('/ordinary/:task', { bodyLimit: 1e6 }, (request) => hold(request));
  app.get('/urgent/:task', { config: { lane: 'urgent' } }, (request) => hold(request));
  app.get('/export/:task', { config: { lane: 'files' } }, (request) =>
    request.place.heavy((left) => hold(request, left)),
  );
  app.get('/quick/:task', () => 'done');
  let parsed = 0;
  app.server.on('request', () => parsed++);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const until = (check) => expect.poll(check, { interval: 2 }).toBe(true);
  const connections = new Map();
  const textOf = (route, task, { method = 'GET', rest = '\r\n' } = {}) =>
    `${method} /${route}/${task} HTTP/1.1\r\nhost: test\r\n${rest}`;
  return {
    url,
    arrived,
    started,
    textOf,
    parsed: () => parsed,
    finish: (task, ...result) => started.get(task).finish(...(result.length ? result : ['done'])),
    async expectStarted(tasks) {
      const names = () => [...started.keys()].join(' ');
      await expect.poll(names, { interval: 2 }).toBe(tasks);
      await letRequestsRun();
      expect(names()).toBe(tasks);
    },
    /** Sends each task on a connection of its own, and gives the last. */
    async send(route, tasks, options?) {
      for (const task of tasks.split(' ')) {
        connections.set(task, sendRaw(url, textOf(route, task, options)));
        await until(() => arrived.has(task));
        await letRequestsRun();
      }
      return [...connections.values()].at(-1);
    },
    async leave(task) {
      connections.get(task).socket.destroy();
      await until(() => arrived.get(task).closed);
    },
  };
}
