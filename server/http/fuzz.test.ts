import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCaller, testProviderKey } from '../testing/index.ts';
import { operations, prepareRequests, send } from '../testing/operations.ts';
import { serverForFile } from '../testing/suite.ts';

const server = await serverForFile();
const { ana, validRequest } = await prepareRequests(server);
const provider = createCaller(server.url, { authorization: `Bearer ${testProviderKey}` });

const uuid = '00000000-0000-4000-8000-000000000000';
const awkward = [
  ...[
    undefined,
    null,
    true,
    [],
    [null],
    {},
    { toString: 1 },
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀'.repeat(70),
    'x'.repeat(3000),
  ],
  ...[
    0,
    -1,
    1.5,
    2 ** 31,
    2 ** 53,
    1e308,
    -1e308,
    5e-324,
    '1e999',
    'NaN',
    '%',
    '\\',
    "'; --",
    '{"a',
    '=1+1',
    '\u0301',
    uuid,
  ],
  ...[
    '2026-02-30',
    '0000-01-01',
    '1970-01-01',
    '2199-12-31',
    '9999-12-31',
    '2018-11-04',
    '2026-13-01T00:00:00Z',
  ],
  ...[
    '2026-03-10T24:00',
    '1970-01-01T00:00+14:00',
    '2199-12-31T23:59:59.999999999-14',
    '2018-11-04T00:30',
    '2026-03-10 10:00-0300',
  ],
];
const cursorPart = fc.oneof(
  fc.constantFrom(...awkward),
  fc.constantFrom(uuid, '2026-03-10T10:00:00.000Z', 1, 'ana'),
);
const forgedCursor = fc
  .array(cursorPart, { minLength: 1, maxLength: 4 })
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

/** The path to every value in a request, whole objects included. */
const placesIn = (value, path = []) =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, part]) => [
    [...path, key],
    ...placesIn(part, [...path, key]),
  ]);

function withChanges(parts, changes) {
  const changed = structuredClone(parts);
  for (const [path, value] of changes.toSorted(([a], [b]) => b.length - a.length))
    path.slice(0, -1).reduce((part, key) => part[key], changed)[path.at(-1)] = structuredClone(value);
  return changed;
}

/** Some routes end the sign-in that calls them, so each gets its own. */
const newAccount = async () => (await server.addHome()).api;
const callerOf = ({ audience }) =>
  audience === 'account'
    ? newAccount()
    : { anyone: server.anyone, resident: ana, provider, gate: provider }[audience];

test.each(operations.map((operation) => [operation.name, operation]))(
  '%s never answers 500',
  async (_name, operation) => {
    const { parts, isForm } = await validRequest(operation);
    const places = placesIn(parts).filter((path) => path.join() !== 'query');
    const caller = await callerOf(operation);
    const tryWith = async (changes) => {
      // Past the panic limit, so that each request reaches its handler.
      server.clock.advance(61_000);
      const { status } = await send(caller, operation, withChanges(parts, changes), isForm);
      expect(status, server.logs.at(-1)).toBeLessThan(500);
      expect(status, 'the guard must let this caller through to the handler').not.toBe(401);
    };
    await tryWith([]);
    if (places.length === 0) return;
    const change = fc
      .constantFrom(...places)
      .chain((path) =>
        fc.tuple(fc.constant(path), path.at(-1) === 'cursor' ? forgedCursor : fc.constantFrom(...awkward)),
      );
    await fc.assert(fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 2 }), tryWith), {
      seed: 5,
      numRuns: Number(process.env.FUZZ_RUNS ?? 8) * places.length,
    });
  },
);

test.each([
  ['application/json', '{"identifier":', 400],
  ['application/json', '{"__proto__":{"a":1}}', 400],
  ['application/json', `"${'x'.repeat(100_000)}"`, 413],
  ['application/xml', '<a/>', 415],
  ['text/plain', 'ana@example.com', 422],
])('an unreadable %s body gets a refusal in the usual shape', async (type, body, status) => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code: expect.any(String), message: expect.any(String) },
  ]);
});
