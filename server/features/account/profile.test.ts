import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { formOf, ok, openSocket, picture } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const newEmail = () => `${randomUUID()}@example.com`;
const recordsOf = async (token) => (await ok(server.callerFor(token).get('/me'))).residents;
const idsOf = async (token) => (await recordsOf(token)).map(({ id }) => id).sort();
const verify = (api, identifier, code = server.lastCode(identifier)) =>
  api.post('/me/contact/verify', { identifier, code });

async function changeContact(api, identifier) {
  await ok(api.post('/me/contact/code', { identifier }));
  return ok(verify(api, identifier));
}

/** Ana has two units, and shares her e-mail with Bruno. */
async function addFamily() {
  const { resident: ana, unit } = await server.addHome();
  const { resident: beach } = await server.addHome({ resident: { email: ana.email } });
  const bruno = await server.addResident(unit, { name: 'Bruno', document: '98765432100', email: ana.email });
  return { ana, beach, bruno };
}

test('a new e-mail takes effect only with the code sent to it', async () => {
  const { api, resident } = await server.addHome();
  const email = newEmail();
  expect(await api.patch('/me', { email })).toMatchObject({
    status: 422,
    body: { fields: { email: expect.stringContaining('code') } },
  });
  await ok(api.post('/me/contact/code', { identifier: email.toUpperCase() }));
  const wrong = server.lastCode(email) === '000000' ? '000001' : '000000';
  expect((await verify(api, email, wrong)).status).toBe(422);
  expect(await recordsOf(resident.token)).toMatchObject([{ email: resident.email }]);

  expect((await ok(verify(api, email))).residents).toMatchObject([{ email }]);
  expect(await idsOf(await server.signIn(email))).toEqual([resident.id]);
  expect(await idsOf(await server.signIn(resident.email))).toEqual([]);
});

test('the code serves only that change, for the sign-in that asked', async () => {
  const [home, other] = [await server.addHome(), await server.addHome()];
  const identifier = newEmail();
  await ok(server.anyone.post('/auth/code', { identifier }));
  expect((await verify(home.api, identifier)).status).toBe(422);
  await ok(home.api.post('/me/contact/code', { identifier }));
  expect((await verify(other.api, identifier)).status).toBe(422);
  expect(
    (await server.anyone.post('/auth/verify', { identifier, code: server.lastCode(identifier) })).status,
  ).toBe(422);
});

test('she stays signed in with all of her units, and whoever shared the old e-mail is left alone', async () => {
  const { ana, beach, bruno } = await addFamily();
  const { ticket } = await ok(bruno.api.post('/ws-tickets'));
  const { frames } = await openSocket(`${server.url}/ws?token=${ticket}`);
  await changeContact(ana.api, newEmail());
  expect(await idsOf(ana.token)).toEqual([ana.id, beach.id].sort());
  expect(await recordsOf(bruno.token)).toMatchObject([{ id: bruno.id, email: ana.email }]);
  await expect.poll(() => frames).toContainEqual({ type: 'account_changed' });
});

test('other devices on an e-mail that nobody holds any more are signed out', async () => {
  const { api, resident } = await server.addHome();
  const lost = await server.signIn(resident.email);
  const { closed } = await openSocket(`${server.url}/ws?token=${lost}`);
  await changeContact(api, newEmail());
  expect([await closed, (await server.callerFor(lost).get('/me')).status]).toEqual([4401, 401]);
});

test("a new phone leaves an e-mail sign-in as it is, and outlasts the provider's repeat", async () => {
  const { api, resident } = await server.addHome({ resident: { phone: '11 98765-0002' } });
  await changeContact(api, '+5511987650003');
  await resident.update({});
  expect(await recordsOf(resident.token)).toMatchObject([
    { phone: '+5511987650003', auth_user_id: resident.email },
  ]);
});

test("the name and photo are the person's, the toggles the unit's, and the document the provider's", async () => {
  const { ana, beach, bruno } = await addFamily();
  await ok(
    ana.api.patch('/me', { name: ' Ana  Souza ', document: '55555', alert_prefs: { message: false } }),
  );
  await ok(ana.api.put('/me/photo', formOf({ photo: await picture().jpeg().toBuffer() })));
  const records = await recordsOf(bruno.token);
  const [home, away, his] = [ana, beach, bruno].map(({ id }) => records.find((record) => record.id === id));
  expect(home).toMatchObject({ name: 'Ana Souza', document: ana.document, alert_prefs: { message: false } });
  expect(away).toMatchObject({ name: 'Ana Souza', alert_prefs: { message: true } });
  expect(his).toMatchObject({ name: 'Bruno', photo_url: null });
  expect((await beach.api.get(away.photo_url)).status).toBe(200);
});

test('there is no way to delete the account', async () => {
  const { api, resident } = await server.addHome();
  expect((await api.delete('/me')).status).toBe(404);
  expect((await server.provider.delete(`/residents/${resident.id}`)).status).toBe(404);
});

test('a whole profile may be saved with its e-mail and phone as they are', async () => {
  const { api, resident } = await server.addHome();
  const profile = { name: 'Ana Souza', email: resident.email.toUpperCase(), phone: null };
  expect((await ok(api.patch('/me', profile))).residents).toMatchObject([{ name: 'Ana Souza' }]);
  expect((await api.patch('/me', { ...profile, email: null })).body.fields).toHaveProperty('email');
});
