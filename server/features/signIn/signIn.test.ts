import { randomUUID } from 'node:crypto';
import { dayMs, minuteMs } from '@concierge/rules';
import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { anyone, clock, lastCode } = server;

// Each test starts two days after the last, so that no limit carries over.
let day = 0;
beforeEach(() => clock.set(Date.parse('2026-03-10T12:00Z') + 2 * day++ * dayMs));

const ask = (identifier) => anyone.post('/auth/code', { identifier });
const verify = (identifier, code) => anyone.post('/auth/verify', { identifier, code });
const wrong = (code) => (code === '000000' ? '000001' : '000000');
const stranger = () => `${randomUUID()}@example.com`;
const reached = async (token) =>
  (await ok(server.callerFor(token).get('/me'))).residents.map(({ id }) => id).sort();

test('a code works once, and neither it nor the token is stored', async () => {
  const { email } = (await server.addHome()).resident;
  await ask(email);
  const code = lastCode(email);
  const replies = await Promise.all([verify(email, code), verify(email, code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  const { token } = replies.find(({ status }) => status === 200).body;
  const rows = await Promise.all(
    ['one_time_codes', 'sessions'].map((table) => server.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`"${code}"|${token}`));
});

test.each([
  [4, 10 * minuteMs - 1, 200],
  [5, 0, 422],
  [0, 10 * minuteMs, 422],
])('after %i wrong tries and %i ms, the right code gets %i', async (tries, ms, status) => {
  const email = stranger();
  await ask(email);
  const misses = await Promise.all(
    Array.from({ length: tries }, () => verify(email, wrong(lastCode(email)))),
  );
  for (const miss of misses) expect(miss.body.fields).toHaveProperty('code');
  clock.advance(ms);
  expect((await verify(email, lastCode(email))).status).toBe(status);
});

test.each(['(55) 99123-4567', '+55 55 99123 4567', '055991234567', '5555991234567', '55 9123-4567'])(
  'the phone %s reaches the same resident',
  async (typed) => {
    const { resident } = await server.addHome({ resident: { phone: '55991234567' } });
    expect(await reached(await server.signIn(typed))).toContain(resident.id);
  },
);

test.each([
  ['(11) 6765-4321', '(11) 96765-4321'],
  ['(21) 97654-3210', '\u2068(21) 7654\u00ad-3210\u2069'],
])('the mobile listed as %s signs in as %j', async (phone, typed) => {
  const { resident } = await server.addHome({ resident: { phone } });
  expect(await reached(await server.signIn(typed))).toEqual([resident.id]);
});

test("a landline is told that it cannot get an SMS, whether or not it is a resident's", async () => {
  await server.addHome({ resident: { phone: '(11) 3456-7890' } });
  const sentBefore = server.sent.length;
  for (const typed of ['(11) 3456-7890', '(11) 2345-6789'])
    expect((await ask(typed)).body.fields).toEqual({
      identifier: 'A landline cannot get an SMS. Use a mobile or an e-mail.',
    });
  expect(server.sent).toHaveLength(sentBefore);
});

test.each(['98765-4321', 'ana@', '', 'ana@example.com\nbcc: b@example.com'])(
  '%j gets a field error',
  async (typed) => {
    expect(await ask(typed)).toMatchObject({
      status: 422,
      body: { fields: { identifier: expect.any(String) } },
    });
  },
);

test('a sign-in reaches exactly the records that hold its identifier, in any letter case', async () => {
  const first = await server.addHome({ resident: { email: 'Dois@Example.com', phone: '21987654321' } });
  const second = await server.addHome({ resident: { email: 'dois@example.com' } });
  const token = await server.signIn(' DOIS@example.COM ');
  expect(await reached(token)).toEqual([first.resident.id, second.resident.id].sort());
  expect(await reached(await server.signIn('21 98765-4321'))).toEqual([first.resident.id]);

  expect((await server.callerFor(token).get('/alerts')).body.fields).toHaveProperty('X-Resident-Id');
  const someoneElse = (await server.addHome()).resident;
  expect((await server.callerFor(token, someoneElse.id).get('/alerts')).body.code).toBe('not_enabled');
});

test('a stranger is answered like a resident, and then is not enabled', async () => {
  const token = await server.signIn(stranger());
  expect(await reached(token)).toEqual([]);
  expect(await server.callerFor(token).get('/alerts')).toMatchObject({
    status: 403,
    body: { code: 'not_enabled' },
  });
});

test('an identifier gets five unused codes in 15 minutes', async () => {
  const email = stranger();
  const replies = await Promise.all(Array.from({ length: 7 }, () => ask(email)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  expect(replies.find(({ status }) => status === 429).headers.get('retry-after')).toBe('900');
  clock.advance(15 * minuteMs);
  expect((await ask(email)).status).toBe(200);
});

test('strangers can have 60 messages an hour sent, and residents still get theirs', async () => {
  const { resident } = await server.addHome();
  const sentBefore = server.sent.length;
  for (let count = 0; count < 70; count++) await ok(ask(stranger()));
  expect(server.sent.length - sentBefore).toBe(60);
  for (let count = 0; count < 7; count++)
    expect(await reached(await server.signIn(resident.email))).toEqual([resident.id]);
});

test('sign-out revokes that token only', async () => {
  const { resident, api } = await server.addHome();
  const otherDevice = await server.signIn(resident.email);
  await ok(api.post('/auth/sign-out', undefined, { 'content-type': 'application/json' }));
  expect(await api.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  expect(await reached(otherDevice)).toEqual([resident.id]);
});
