import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { sendRaw, startHeldRoutes } from '../testing/heldRoutes.ts';
import { letRequestsRun } from '../time/turns.ts';
import { limits } from './limits.ts';
import { joinPieces, readInSlices } from './reading.ts';

const slices = (letters) =>
  Buffer.from(letters.replace(/./g, (letter) => letter.repeat(limits.parsing.sliceBytes)));

/** Notes the first letter of each slice that is parsed, and a full stop for the end. */
function connection(parsed) {
  const socket = new Readable({ read() {} });
  readInSlices(socket);
  return socket.on('data', (slice) => parsed.push(String(slice)[0])).on('end', () => parsed.push('.'));
}

test('long reads are parsed a slice each in turn, and a short one goes ahead of them', async () => {
  const parsed = [];
  const [first, second, panic] = [connection(parsed), connection(parsed), connection(parsed)];
  await letRequestsRun();
  const readsOn = [first.push(slices('abc')), second.push(slices('AB')), panic.push(slices('!'))];
  expect([readsOn, parsed]).toEqual([[false, false, true], ['!']]);
  await expect.poll(() => parsed.join('')).toBe('!aAbBc');
});

test('short reads wait too once they add up to a slice, until their request is answered', async () => {
  const [parsed, socket] = [[], new Readable({ read() {} })];
  const reader = readInSlices(socket);
  socket.on('data', (slice) => parsed.push(String(slice)[0]));
  await letRequestsRun();
  for (const read of [slices('a'), Buffer.from('b')]) socket.push(read);
  expect(parsed).toEqual(['a']);
  await expect.poll(() => parsed).toEqual(['a', 'b']);
  reader.renew();
  socket.push(slices('c'));
  expect(parsed).toEqual(['a', 'b', 'c']);
});

test('a paused connection keeps its reads and its end in order', async () => {
  const parsed = [];
  const socket = connection(parsed).once('data', () => socket.pause());
  await letRequestsRun();
  for (const read of [slices('abc'), slices('d'), null]) socket.push(read);
  await letRequestsRun();
  expect([parsed, socket.readableLength]).toEqual([['a'], 0]);
  socket.resume();
  await expect.poll(() => parsed.join('')).toBe('abcd.');
});

test("Node's parser gets a connection's bytes in slices, and a body in tiny pieces arrives whole", async () => {
  const routes = await startHeldRoutes();
  const rest = 'content-type: text/plain\r\ntransfer-encoding: chunked\r\n\r\n';
  const { socket } = sendRaw(routes.url, routes.textOf('ordinary', 'a1', { method: 'POST', rest }));
  await expect.poll(() => routes.arrived.has('a1')).toBe(true);
  const { parser } = routes.arrived.get('a1');
  using parse = vi.spyOn(parser, 'execute');
  const text = '0123456789'.repeat(20_000);
  socket.write(`${text.replace(/./g, '1\r\n$&\r\n')}0\r\n\r\n`);
  await routes.expectStarted('a1');
  expect(routes.started.get('a1').body).toBe(text);
  expect(Math.max(...parse.mock.calls.map(([slice]) => slice.length))).toBe(limits.parsing.sliceBytes);
});

test('the pieces of a body are kept as one', async () => {
  const body = new Readable({ read() {}, objectMode: true });
  joinPieces(body);
  for (const letter of 'abc') body.push(Buffer.from(letter));
  body.push(null);
  expect([body.readableLength, String(await buffer(body))]).toEqual([1, 'abc']);
});
