import { execFileSync } from 'node:child_process';
import { createServer } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { listenForTest } from '../testing/network.ts';
import { letRequestsRun } from './turns.ts';

test('a whole burst of connections is accepted between two steps of long work', async () => {
  let accepted = 0;
  const port = await listenForTest(createServer((socket) => (accepted++, socket.destroy())));
  // This process is blocked meanwhile, as it is during a step.
  execFileSync(process.execPath, [
    '-e',
    `for (let n = 0; n < 50; n++) net.connect(${port}, '127.0.0.1', function () { this.destroy() })`,
  ]);
  await letRequestsRun();
  expect(accepted).toBe(50);
});

test('requests get their turns between the steps of different tasks too', async () => {
  let turns = 0;
  const resumedAt = [];
  for (let task = 0; task < 3; task++) void letRequestsRun().then(() => resumedAt.push(turns));
  for (; resumedAt.length < 3; turns++) await setImmediate();
  expect([resumedAt[1] - resumedAt[0], resumedAt[2] - resumedAt[1]]).toEqual([3, 3]);
});
