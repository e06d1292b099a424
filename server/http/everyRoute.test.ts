import { dayOf, defaultTimeZone } from '@concierge/rules';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { sample } from '../demo/cast.ts';
import { createCaller, ok, testProviderKey } from '../testing/index.ts';
import { ofAudience, operations, prepareRequests, send } from '../testing/operations.ts';
import { serverForFile } from '../testing/suite.ts';

const server = await serverForFile();
const now = new Date();

/** The resident routes that name no record: lists, totals and files. */
const overviews = ofAudience('resident').filter(
  ([, { method, path }]) => method === 'GET' && !path.includes('{') && !path.endsWith('/statement'),
);
const range = { from: '2020-01-01', to: dayOf(now, defaultTimeZone) };
const files = ['csv', 'pdf'].flatMap((format) =>
  ['visits', 'visitors'].map((view) => ({ ...range, format, view })),
);

/** Everything that such a route tells a caller, as JSON or as a file's text. */
async function repliesOf(api, operation) {
  server.clock.set(now);
  const replies = [];
  for (const query of operation.path.endsWith('/export') ? files : [{}, range]) {
    const body = await ok(send(api, operation, { query: { ...query, draft_id: 'draft' } }));
    if (query.format === 'pdf') replies.push((await extractText(new Uint8Array(body))).text);
    else replies.push(query.format ? body.toString() : body);
  }
  return replies;
}

// A home that stays empty. What it is told while the server holds nobody else is all that it may ever be told.
const alike = { condominium: { name: 'Residencial Ipê Amarelo' } };
const emptyHome = await server.addHome(alike);
const outsider = emptyHome.api;
const emptyReplies = new Map();
for (const [name, operation] of overviews) emptyReplies.set(name, await repliesOf(outsider, operation));
server.clock.release();

const { ana, validRequest } = await prepareRequests(server);
const provider = createCaller(server.url, { authorization: `Bearer ${testProviderKey}` });
// A sign-in that Ana shares with someone, which the sample data lacks.
await server.addResident(
  { id: sample.ana.unit_id },
  { name: 'Téo Ribeiro', phone: sample.ana.phone, email: null },
);
const suspended = server.callerFor(await server.signIn(sample.paula.email));
const neighbour = (await server.addResident(await server.addUnit({ id: sample.condominiumId }))).api;
const { key: gateKey } = await ok(server.provider.post(`/condominiums/${sample.condominiumId}/gate-key`));
const gate = createCaller(server.url, { authorization: `Bearer ${gateKey}` });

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
    '/provider/access-logs/{id}',
    '/reservations/{id}',
    '/vehicles/{id}',
    '/visitors/{id}',
  ]);
});

test.each(ofAudience('account', 'resident'))(
  "%s refuses no token, and the provider's and a gate's keys",
  async (_name, operation) => {
    for (const api of [server.anyone, provider, gate])
      expect(await refusal(send(api, operation, {}))).toBe('401 unauthenticated');
  },
);

test("a gate's key opens three routes, in its own condominium", async () => {
  expect(
    ofAudience('gate')
      .map(([name]) => name)
      .sort(),
  ).toEqual(
    ['access-events', 'battery-readings', 'passes/validate'].map(
      (end) => `POST /provider/condominiums/{id}/${end}`,
    ),
  );
  for (const [, operation] of ofAudience('gate'))
    await ok(send(gate, operation, (await validRequest(operation)).parts));
});

test.each(ofAudience('provider', 'gate'))(
  "%s refuses no key, a resident's token and a gate's key from elsewhere",
  async (_name, operation) => {
    const id = operation.audience === 'gate' ? emptyHome.condominium.id : sample.condominiumId;
    for (const api of [server.anyone, ana, gate])
      expect(await refusal(send(api, operation, { id }))).toBe('401 unauthenticated');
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
  },
);

test.each(overviews)('%s tells an empty home nothing of the others', async (name, operation) => {
  const empty = emptyReplies.get(name);
  // The sample data must give each route something to leak, except the one that tells the server's settings.
  if (operation.path !== '/battery-messages') expect(await repliesOf(ana, operation)).not.toEqual(empty);
  expect(await repliesOf(outsider, operation)).toEqual(empty);
  if (!/^\/(common-areas|incident-reports|messages)/.test(operation.path))
    expect(await repliesOf(neighbour, operation)).toEqual(empty);

  // A filter that names one of Ana's visitors is refused, or finds nothing.
  const { visitor_id } = (await validRequest(operation)).parts.query;
  for (const api of visitor_id ? [outsider, neighbour] : []) {
    const { status, body } = await send(api, operation, { query: { visitor_id } });
    if (status !== 404) expect(body).toEqual(empty[0]);
  }
});

test.each(['statement?', 'export?view=statement&'])(
  "/visit-records/%s is only for the visitor's own unit",
  async (route) => {
    const [{ id }] = (await ok(ana.get('/visitors'))).items;
    const path = `/visit-records/${route}visitor_id=${id}`;
    await ok(ana.get(path));
    for (const api of [outsider, neighbour]) expect(await refusal(api.get(path))).toBe('404 not_found');
  },
);

test("a neighbour's messages are those for the whole condominium", async () => {
  const unitsIn = async (api, path) => new Set((await ok(api.get(path))).items.map(({ unit_id }) => unit_id));
  expect(await unitsIn(ana, '/messages')).toContain(sample.units.b304);
  for (const path of ['/messages', '/messages/threads'])
    expect(await unitsIn(neighbour, path)).toEqual(new Set([null]));
});

test("a reservation in another condominium's area is refused", async () => {
  const operation = operations.find(({ operationId }) => operationId === 'createReservation');
  expect((await send(outsider, operation, (await validRequest(operation)).parts)).status).toBeOneOf([
    404, 422,
  ]);
});
