import { randomUUID } from 'node:crypto';
import { dayMs, hourMs, minuteMs } from '@concierge/rules';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { smsLength, toGsm7 } from '../../sms.ts';
import { ok } from '../../testing/index.ts';
import { newEmail, newPhone, signInTools } from '../../testing/signIns.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { clock, lastCode } = server;
const { addPerson, changeContact } = signInTools(server);

// Each test starts three days after the last, so that no limit carries over.
let day = 0;
beforeEach(() => clock.set(Date.parse('2026-03-10T12:00Z') + 3 * day++ * dayMs));

/** A caller at that IP address. */
function at(remoteAddress) {
  const post = (url, body) =>
    server.app.inject({ method: 'POST', url, body, remoteAddress, headers: { 'accept-language': 'en' } });
  const guess = (identifier, code) => post('/auth/verify', { identifier, code });
  return {
    ask: async (identifier) => (await post('/auth/code', { identifier })).statusCode,
    verify: async (identifier, code = lastCode(identifier)) => (await guess(identifier, code)).statusCode,
    async miss(identifier, times) {
      const wrong = lastCode(identifier) === '000000' ? '000001' : '000000';
      for (let count = 0; count < times; count++) await guess(identifier, wrong);
    },
  };
}
const [home, attacker] = [at('198.51.100.1'), at('203.0.113.1')];

const sentTo = (identifier) => server.sent.filter(({ to }) => to === identifier);
const codesOf = (identifier) =>
  server.db.selectFrom('one_time_codes').selectAll().where('identifier', '=', identifier).execute();
const guessesAt = async (identifier) =>
  (await codesOf(identifier)).reduce((sum, { tries }) => sum + tries, 0);

/** Replaces the SMS sender for this test. */
function replaceSms(send) {
  const { senders } = server.context;
  const { sms } = senders;
  senders.sms = send;
  onTestFinished(() => void (senders.sms = sms));
}

/** A sender that keeps each message waiting until the test settles it. */
function holdSms() {
  const held = [];
  replaceSms((message) => new Promise((resolve, reject) => held.push({ ...message, resolve, reject })));
  onTestFinished(() => held.forEach(({ resolve }) => resolve()));
  return held;
}

/** Codes that strangers asked for in the last hour. */
function addUnusedCodes(count, address = '192.0.2.1') {
  const code = { purpose: 'sign-in', code_hash: '', address, known: false, created_at: clock.now() };
  const codes = Array.from({ length: count }, () => ({ ...code, id: randomUUID(), identifier: newEmail() }));
  return server.db.insertInto('one_time_codes').values(codes).execute();
}

test('an identifier faces 100 guesses a day, from however many addresses', async () => {
  const phone = newPhone();
  for (let host = 1; host <= 24; host++) {
    const caller = at(`203.0.113.${host}`);
    expect(await caller.ask(phone)).toBe(host <= 20 ? 200 : 429);
    await caller.miss(phone, 6);
    clock.advance(hourMs);
  }
  expect(await guessesAt(phone)).toBe(100);
});

test('guesses made while the sender is failing count, and its codes never work', async () => {
  const { phone } = await addPerson();
  const held = holdSms();
  for (let count = 1; count <= 5; count++) {
    const asking = attacker.ask(phone);
    await expect.poll(() => held.length, { interval: 5 }).toBe(count);
    await attacker.miss(phone, 3);
    held.at(-1).reject(new Error('refused'));
    expect(await asking).toBe(503);
  }
  expect(await attacker.ask(phone)).toBe(429);
  expect(await attacker.verify(phone, /\d{6}/.exec(held.at(-1).text)[0])).toBe(422);
  expect(await guessesAt(phone)).toBe(1 + 15);
});

test('asking again through an outage neither locks a resident out nor voids the code that did arrive', async () => {
  const { phone } = await addPerson();
  await home.ask(phone);
  replaceSms(() => Promise.reject(new Error('refused')));
  for (let count = 0; count < 21; count++) expect(await home.ask(phone)).toBe(503);
  expect(await home.verify(phone)).toBe(200);
});

describe('a resident and a stranger are answered alike', () => {
  test('both wait for the sender, and hear of its failure', async () => {
    const { phone } = await addPerson();
    const held = holdSms();
    const replies = Promise.all([phone, newPhone()].map(attacker.ask));
    await expect.poll(() => held.length).toBe(2);
    for (const { reject } of held) reject(new Error('refused'));
    expect(await replies).toEqual([503, 503]);
  });

  test('once only residents get codes, neither waits for the sender or hears of it', async () => {
    const [{ phone }, stranger] = [await addPerson(), newPhone()];
    await addUnusedCodes(60);
    const held = holdSms();
    expect([await attacker.ask(phone), await attacker.ask(stranger)]).toEqual([200, 200]);
    await expect.poll(() => held.map(({ to }) => to)).toEqual([phone]);
    held[0].reject(new Error('refused'));
    for (const identifier of [phone, stranger]) {
      const statuses = [];
      for (let count = 0; count < 5; count++) statuses.push(await attacker.ask(identifier));
      expect(statuses).toEqual([200, 200, 200, 200, 429]);
    }
  });

  test("an unused code spends the strangers' allowance, whoever it was for", async () => {
    const [{ phone }, stranger] = [await addPerson(), newPhone()];
    await addUnusedCodes(59);
    await attacker.ask(phone);
    await attacker.ask(stranger);
    expect(sentTo(stranger)).toEqual([]);
    clock.advance(hourMs);
    await attacker.ask(stranger);
    expect(sentTo(stranger)).toHaveLength(1);
  });
});

describe('one address cannot lock out a resident at another', () => {
  test.each([
    ['an IPv4 address', () => attacker],
    ['an IPv6 network', (count) => at(`2001:db8:1:2:${count}::1`)],
  ])('by asking all day from %s', async (_name, callerFor) => {
    const { phone } = await addPerson();
    for (let count = 1; count <= 24; count++) {
      expect(await callerFor(count).ask(phone)).toBe(count <= 10 ? 200 : 429);
      clock.advance(15 * minuteMs);
    }
    expect([await home.ask(phone), await home.verify(phone)]).toEqual([200, 200]);
  });

  test("by replacing the resident's code, or by using up its tries", async () => {
    const { phone } = await addPerson();
    await home.ask(phone);
    const code = lastCode(phone);
    await attacker.ask(phone);
    await attacker.miss(phone, 12);
    await home.miss(phone, 2);
    expect(await home.verify(phone, code)).toBe(200);
  });
});

describe('asking again while the first SMS is slow', () => {
  async function twoCodes() {
    const phone = newPhone();
    await home.ask(phone);
    const first = lastCode(phone);
    clock.advance(minuteMs);
    while (lastCode(phone) === first) await home.ask(phone);
    return { phone, codes: [first, lastCode(phone)] };
  }

  test.each([0, 1])('code %i signs in, and that ends the other', async (typed) => {
    const { phone, codes } = await twoCodes();
    expect(await home.verify(phone, codes[typed])).toBe(200);
    expect(await home.verify(phone, codes[1 - typed])).toBe(422);
  });

  test('each code keeps its own 10 minutes, and works after the phone has left the Wi-Fi', async () => {
    const { phone, codes } = await twoCodes();
    clock.advance(9 * minuteMs);
    expect([await home.verify(phone, codes[0]), await at('192.0.2.9').verify(phone)]).toEqual([422, 200]);
  });

  test('five wrong guesses end both codes', async () => {
    const { phone, codes } = await twoCodes();
    await home.miss(phone, 5);
    expect([await home.verify(phone, codes[0]), await home.verify(phone, codes[1])]).toEqual([422, 422]);
  });
});

test('an address gets 1,000 unused codes an hour, and any number that are used', async () => {
  const { phone } = await addPerson();
  await addUnusedCodes(999, '198.51.100.1');
  for (let count = 2; count <= 4; count++) {
    expect(await home.ask(phone)).toBe(200);
    await expect.poll(() => sentTo(phone).length, { interval: 5 }).toBe(count);
    expect(await home.verify(phone)).toBe(200);
  }
  expect([await home.ask(newPhone()), await home.ask(newPhone())]).toEqual([200, 429]);
  clock.advance(hourMs);
  expect(await home.ask(newPhone())).toBe(200);
});

describe('a code that is used counts too', () => {
  test('for signing in, and a panic still goes', async () => {
    const { phone, api } = await addPerson();
    while ((await home.ask(phone)) === 200) await home.verify(phone);
    expect(sentTo(phone)).toHaveLength(1 + 10);
    await ok(api.post('/panic'));
  });

  test('for changing contact, whichever numbers they go to', async () => {
    const { api } = await addPerson();
    await changeContact(api, newPhone());
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => api.post('/me/contact/code', { identifier: newPhone() })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(9).fill(204), 429, 429, 429]);
  });
});

test("a number outside Brazil gets a code only when it is on a resident's record", async () => {
  const [listed, unlisted] = ['+351912345678', '+447400123456'];
  const { api, update } = await addPerson({ email: newEmail() });
  await update({ phone: listed });
  expect([await home.ask(unlisted), await home.ask(listed)]).toEqual([200, 200]);
  await expect.poll(() => sentTo(listed).length).toBe(1);
  expect(await home.verify(listed)).toBe(200);
  expect((await api.post('/me/contact/code', { identifier: unlisted })).body.fields).toEqual({
    identifier: 'Only management can add a number from outside Brazil.',
  });
  expect(sentTo(unlisted)).toEqual([]);
});

test('a flood of requests lets a panic and another address through first', async () => {
  const { phone, token } = await addPerson();
  let answered = 0;
  const flood = Promise.all(
    Array.from({ length: 150 }, () => attacker.ask(newEmail()).then(() => answered++)),
  );
  await expect.poll(() => answered, { interval: 1 }).toBeGreaterThan(0);
  const before = answered;
  const headers = { authorization: `Bearer ${token}` };
  const [panic, asked] = await Promise.all([
    server.app.inject({ method: 'POST', url: '/panic', headers }),
    home.ask(phone),
  ]);
  expect([panic.statusCode, asked]).toEqual([201, 200]);
  expect(answered - before).toBeLessThan(75);
  await flood;
});

test('codes that are stuck at the sender take only a few of its connections', async () => {
  const phones = Array.from({ length: 12 }, newPhone);
  const { unit } = await addPerson();
  for (const phone of phones)
    await server.put('residents', { unit_id: unit.id, name: 'Lia', document: phone.slice(1), phone });
  await addUnusedCodes(60);
  const held = holdSms();
  for (const phone of phones) await attacker.ask(phone);
  expect(held).toHaveLength(8);
  for (const { resolve } of held) resolve();
  await expect.poll(() => held.length).toBe(12);
});

test.each(['pt-BR', 'en'])('the text in %s is one SMS', async (language) => {
  const phone = newPhone();
  await ok(server.anyone.post('/auth/code', { identifier: phone }, { 'accept-language': language }));
  const [{ text }] = sentTo(phone);
  expect(text).toMatch(language === 'en' ? /code is \d{6}/ : /^Codigo da portaria: \d{6}\. /);
  expect(toGsm7(text)).toBe(text);
  expect(text.length).toBeLessThanOrEqual(smsLength);
});
