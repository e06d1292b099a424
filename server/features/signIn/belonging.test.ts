import { dayMs } from '@concierge/rules';
import { describe, expect, test } from 'vitest';
import { ok, openSocket, postgresUrl } from '../../testing/index.ts';
import { newEmail, newPerson, newPhone, only, signInTools } from '../../testing/signIns.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { addPerson, changeContact, confirm, reached } = signInTools(server);

/** Ana and Bruno share a unit and a phone. Each token was verified after both were added. */
async function addCouple() {
  const ana = await addPerson();
  const bruno = await server.addResident(ana.unit, newPerson({ name: 'Bruno', phone: ana.phone }));
  const [first, second] = [await server.signIn(ana.phone), await server.signIn(ana.phone)];
  return { ana, bruno, first, second };
}

test('a sign-in gains the later units of its person, and never another person who is given its number', async () => {
  const ana = await addPerson();
  const beach = await addPerson({ document: ana.document, phone: ana.phone });
  const other = await addPerson({ phone: ana.phone });
  expect(await reached(ana.token)).toEqual(only(ana, beach));
  expect((await server.callerFor(ana.token, other.id).get('/alerts')).status).toBe(403);
  expect(await reached(other.token)).toEqual(only(ana, beach, other));
});

test("its socket hears nothing of the number's other holder", async () => {
  const ana = await addPerson();
  const { frames } = await openSocket(`${server.url}/ws?token=${ana.token}`);
  const other = await addPerson({ phone: ana.phone });
  for (const { unit } of [other, ana]) await server.put('packages', { unit_id: unit.id });
  await expect.poll(() => frames.map(({ alert }) => alert.resident_id)).toEqual([ana.id]);
});

test("a leaver's sign-in never reaches the number's next holder, and follows the leaver years later", async () => {
  const ana = await addPerson();
  await ana.update({ moved_out: true });
  await addPerson({ phone: ana.phone });
  expect(await reached(ana.token)).toEqual(only());

  server.clock.advance(800 * dayMs);
  await server.runJob('forget-orphan-sign-ins');
  const newHome = await addPerson({ document: ana.document, phone: ana.phone });
  expect(await reached(ana.token)).toEqual(only(newHome));
});

test('a placeholder document does not make two people one', async () => {
  const ana = await addPerson({ document: '00000' });
  await addPerson({ document: '00000', phone: ana.phone, name: 'Ana Prado' });
  const beach = await addPerson({ document: '00000', phone: ana.phone, name: 'ANA RIBEIRO' });
  expect(await reached(ana.token)).toEqual(only(ana, beach));
});

test('people whom the office gave one document are still not one person', async () => {
  const ana = await addPerson();
  const bruno = await addPerson({ document: ana.document, name: 'Bruno Lima' });
  expect((await confirm(ana.api, bruno.phone)).status).toBe(422);

  await addPerson({ document: ana.document, name: 'Caio Prado', phone: ana.phone });
  const beach = await addPerson({ document: ana.document, name: 'Dra. ANA P. RIBEIRO', phone: ana.phone });
  expect(await reached(ana.token)).toEqual(only(ana, beach));

  await ok(server.provider.post(`/residents/${ana.id}/sign-out`));
  expect([await reached(ana.token), await reached(bruno.token)]).toEqual([401, only(bruno)]);
});

test('a corrected document or name keeps the sign-in, and a record given to someone else ends it', async () => {
  const ana = await addPerson();
  await ana.update({ document: 'RG1' + ana.document });
  await ana.update({ document: 'RG1' + ana.document, name: 'Ana R. Souza' });
  expect(await reached(ana.token)).toEqual(only(ana));
  await ana.update({ document: 'RG2' + ana.document, name: 'Caio Prado' });
  expect(await reached(ana.token)).toBe(401);
});

describe('a sign-in that reached nobody', () => {
  test('belongs to the first who is added within 30 days', async () => {
    const phone = newPhone();
    const token = await server.signIn(phone);
    server.clock.advance(29 * dayMs);
    await server.runJob('forget-orphan-sign-ins');
    const first = await addPerson({ phone });
    await addPerson({ phone });
    expect(await reached(token)).toEqual(only(first));
  });

  test.each(['has', 'has not'])('ends after that, when the clean-up %s run', async (has) => {
    const phone = newPhone();
    const token = await server.signIn(phone);
    server.clock.advance(30 * dayMs + 1_000);
    if (has === 'has') await server.runJob('forget-orphan-sign-ins');
    await addPerson({ phone });
    expect(await reached(token)).toBe(401);
  });

  test('is completed by the clean-up when its record was saved in the same instant', async () => {
    const ana = await addPerson();
    await server.db
      .updateTable('sessions')
      .set({ resident_ids: [] })
      .where('identifier', '=', ana.phone)
      .execute();
    await server.runJob('forget-orphan-sign-ins');
    expect(await reached(ana.token)).toEqual(only(ana));
  });
});

describe('a replaced number', () => {
  test('ends the sign-in for good, whoever has it next', async () => {
    const ana = await addPerson();
    await ana.update({ phone: newPhone() });
    await ana.update({ phone: ana.phone });
    await addPerson({ phone: ana.phone });
    expect(await reached(ana.token)).toBe(401);
  });

  test("ends it for all of the person's units, and leaves their e-mail's alone", async () => {
    const ana = await addPerson({ email: newEmail() });
    await addPerson({ document: ana.document, phone: ana.phone });
    const byPhone = await server.signIn(ana.phone);
    await ana.update({ phone: newPhone() });
    expect([await reached(byPhone), await reached(ana.token)]).toEqual([401, only(ana)]);
  });

  test('on the record of a unit that they left does not sign them out of their home', async () => {
    const old = await addPerson();
    const home = await addPerson({ document: old.document, phone: old.phone });
    await old.update({ moved_out: true, phone: null });
    expect(await reached(old.token)).toEqual(only(home));
  });

  test('keeps only the device that changed it, also when it is changed back', async () => {
    const ana = await addPerson();
    const lost = await server.signIn(ana.phone);
    await changeContact(ana.api, newPhone());
    await changeContact(ana.api, ana.phone);
    expect([await reached(ana.token), await reached(lost)]).toEqual([only(ana), 401]);
  });

  test.runIf(postgresUrl)('leaves no sign-in behind that was verified at the same time', async () => {
    for (let round = 0; round < 10; round++) {
      const ana = await addPerson();
      await ok(server.anyone.post('/auth/code', { identifier: ana.phone }));
      const [{ token }] = await Promise.all([
        ok(server.anyone.post('/auth/verify', { identifier: ana.phone, code: server.lastCode(ana.phone) })),
        ana.update({ phone: newPhone() }),
      ]);
      expect(await reached(token)).toBeOneOf([401, only()]);
    }
  });
});

describe("a couple's shared phone", () => {
  test.each([
    ['changes her number', ({ ana, first }) => changeContact(server.callerFor(first, ana.id), newPhone())],
    ['is given another by the provider', ({ ana }) => ana.update({ phone: newPhone() })],
    ['moves out', ({ ana }) => ana.update({ moved_out: true })],
  ])('when she %s, the other device acts as him only once it says so', async (_name, change) => {
    const couple = await addCouple();
    const { ana, bruno, second } = couple;
    await change(couple);
    const { residents } = await ok(server.callerFor(second).get('/me'));
    expect(residents).toMatchObject([{ id: bruno.id, shared_sign_in: true }]);
    const panicAs = async (id?) => (await server.callerFor(second, id).post('/panic')).status;
    expect([await panicAs(ana.id), await panicAs(), await panicAs(bruno.id)]).toEqual([403, 422, 201]);
  });

  test('the device that changed it is hers alone, and the other never gets her back', async () => {
    const { ana, bruno, first, second } = await addCouple();
    await changeContact(server.callerFor(first, ana.id), newPhone());
    expect((await server.callerFor(first).get('/alerts')).status).toBe(200);
    await ok(server.provider.post(`/residents/${ana.id}/sign-out`, { restore_contacts: true }));
    expect(await reached(await server.signIn(ana.phone))).toEqual(only(ana, bruno));
    expect(await reached(second)).toEqual(only(bruno));
  });
});

describe('a new contact', () => {
  test('that signs in someone else is refused once confirmed, and neither gains a unit', async () => {
    const [ana, other] = [await addPerson(), await addPerson()];
    expect(await confirm(ana.api, other.phone)).toMatchObject({
      status: 422,
      body: { fields: { identifier: expect.stringContaining('Someone else') } },
    });
    expect([await reached(ana.token), await reached(other.token)]).toEqual([only(ana), only(other)]);
    expect(await reached(await server.signIn(other.phone))).toEqual(only(other));
  });

  test("that is on the same person's other unit joins the two", async () => {
    const ana = await addPerson();
    const beach = await addPerson({ document: ana.document });
    await changeContact(ana.api, beach.phone);
    expect([await reached(ana.token), await reached(beach.token)]).toEqual(Array(2).fill(only(ana, beach)));
  });

  test('goes to one of two people who confirm it at once', async () => {
    const identifier = newPhone();
    const confirmations = [];
    for (const { api } of [await addPerson(), await addPerson()]) {
      await ok(api.post('/me/contact/code', { identifier }));
      const code = server.lastCode(identifier);
      confirmations.push(() => api.post('/me/contact/verify', { identifier, code }));
    }
    const replies = await Promise.all(confirmations.map((send) => send()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});
