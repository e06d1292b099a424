import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sample } from '../demo/cast.ts';
import { createCaller, testProviderKey } from '../testing/index.ts';
import { operations, prepareRequests, send } from '../testing/operations.ts';
import { serverForFile } from '../testing/suite.ts';

const server = await serverForFile();
const { ana, validRequest } = await prepareRequests(server);
const provider = createCaller(server.url, { authorization: `Bearer ${testProviderKey}` });
const suspended = server.callerFor(await server.signIn(sample.paula.email));
const neighbour = (await server.addResident(await server.addUnit({ id: sample.condominiumId }))).api;
const outsider = (await server.addHome()).api;

const ofAudience = (...audiences) =>
  operations
    .filter(({ audience }) => audiences.includes(audience))
    .map((operation) => [operation.name, operation]);
const refusal = async (pending) => {
  const { status, body } = await pending;
  return `${status} ${body.code}`;
};

/** What all of a condominium's residents share. */
const shared = async (path, id) =>
  path.startsWith('/common-areas') ||
  path.startsWith('/incident-reports') ||
  (path.startsWith('/messages') && (await ana.get(`/messages/${id}`)).body.unit_id === null);

test('only health, the privacy policy and sign-in are open to anyone', () => {
  expect(
    ofAudience('anyone')
      .map(([name]) => name)
      .sort(),
  ).toEqual(['GET /health', 'GET /privacy-policy', 'POST /auth/code', 'POST /auth/verify']);
  expect(
    ofAudience('account')
      .map(([name]) => name)
      .sort(),
  ).toEqual(['GET /me', 'POST /auth/sign-out', 'POST /ws-tickets']);
});

test("nothing of a resident's can be deleted: DELETE only changes a status", () => {
  const deletes = operations.filter(({ method }) => method === 'DELETE');
  expect(deletes.map(({ path }) => path).sort()).toEqual([
    '/reservations/{id}',
    '/vehicles/{id}',
    '/visitors/{id}',
  ]);
});

test.each(ofAudience('account', 'resident'))(
  "%s refuses no token, and the provider's key",
  async (_name, operation) => {
    for (const api of [server.anyone, provider])
      expect(await refusal(send(api, operation, {}))).toBe('401 unauthenticated');
  },
);

test.each(ofAudience('provider', 'gate'))(
  "%s refuses no key, and a resident's token",
  async (_name, operation) => {
    for (const api of [server.anyone, ana])
      expect(await refusal(send(api, operation, {}))).toBe('401 unauthenticated');
  },
);

test.each(ofAudience('resident'))(
  "%s refuses a suspended condominium, and gives nothing of another unit's",
  async (_name, operation) => {
    expect(await refusal(send(suspended, operation, {}))).toBe('403 not_enabled');

    const { ids, parts, isForm } = await validRequest(operation);
    if (operation.path.includes('{id}')) expect(ids).not.toEqual([]);
    if (operation.method === 'GET') expect((await send(ana, operation, parts)).status).toBe(200);
    for (const id of ids.slice(0, 10))
      for (const api of (await shared(operation.path, id)) ? [outsider] : [outsider, neighbour])
        expect(await refusal(send(api, operation, { ...parts, id }, isForm))).toBe('404 not_found');

    if (operation.method !== 'GET' || ids.length > 0) return;
    const idsSeenBy = async (api, query) =>
      JSON.stringify((await send(api, operation, { query })).body).match(/[0-9a-f-]{36}/g) ?? [];
    for (const query of [{}, parts.query]) {
      const hers = new Set(await idsSeenBy(ana, query));
      expect((await idsSeenBy(outsider, query)).filter((id) => hers.has(id))).toEqual([]);
      if (!/^\/(common-areas|incident-reports|messages)/.test(operation.path))
        expect((await idsSeenBy(neighbour, query)).filter((id) => hers.has(id))).toEqual([]);
    }
  },
);

test("a reservation in another condominium's area is refused", async () => {
  const operation = operations.find(({ operationId }) => operationId === 'createReservation');
  expect((await send(outsider, operation, (await validRequest(operation)).parts)).status).toBeOneOf([
    404, 422,
  ]);
});

describe('fuzzing', () => {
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

  const callers = { anyone: server.anyone, resident: ana, provider, gate: provider };

  test.each(ofAudience('anyone', 'resident', 'provider', 'gate'))(
    '%s never answers 500',
    async (_name, operation) => {
      const { parts, isForm } = await validRequest(operation);
      const places = placesIn(parts).filter((path) => path.join() !== 'query');
      if (places.length === 0)
        return expect((await send(server.anyone, operation, parts)).status).toBeLessThan(500);
      const change = fc
        .constantFrom(...places)
        .chain((path) =>
          fc.tuple(fc.constant(path), path.at(-1) === 'cursor' ? forgedCursor : fc.constantFrom(...awkward)),
        );
      await fc.assert(
        fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 2 }), async (changes) => {
          // Past the panic limit, so that each request reaches its handler.
          server.clock.advance(61_000);
          const { status } = await send(
            callers[operation.audience],
            operation,
            withChanges(parts, changes),
            isForm,
          );
          expect(status, server.logs.at(-1)).toBeLessThan(500);
        }),
        { seed: 5, numRuns: Number(process.env.FUZZ_RUNS ?? 8) * places.length, examples: [[[]]] },
      );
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
});
