import { randomUUID } from 'node:crypto';
import { dayMs } from '@concierge/rules';
import { expect, test } from 'vitest';
import { ok, openSocket } from '../../testing/index.ts';
import { newEmail, newPerson, newPhone, only, signInTools } from '../../testing/signIns.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { addPerson, changeContact, reached } = signInTools(server);
const signOut = ({ id }, body?) => server.provider.post(`/residents/${id}/sign-out`, body);
const restore = (resident) => ok(signOut(resident, { restore_contacts: true }));

test("a resident signs out their other devices, by e-mail or phone, and nobody else's", async () => {
  const ana = await addPerson({ email: newEmail() });
  const bruno = await server.addResident(ana.unit, newPerson());
  const lost = [await server.signIn(ana.phone), await server.signIn(ana.email)];
  const { closed } = await openSocket(`${server.url}/ws?token=${lost[0]}`);
  expect(await ok(ana.api.post('/me/sign-out-others'))).toEqual({ signed_out: 2 });
  expect(await closed).toBe(4401);
  const tokens = [...lost, ana.token, bruno.token];
  expect(await Promise.all(tokens.map(reached))).toEqual([401, 401, only(ana), only(bruno)]);
});

test('that covers a unit with another contact, and names a spouse who shares a sign-in', async () => {
  const ana = await addPerson({ email: newEmail() });
  const beach = await addPerson({ document: ana.document });
  const sharedWith = async () => (await ok(ana.api.get('/me/other-sign-ins'))).shared_with;
  expect(await sharedWith()).toEqual([]);
  const bruno = await server.addResident(ana.unit, newPerson({ name: 'Bruno Lima', phone: ana.phone }));
  expect(await sharedWith()).toEqual(['Bruno Lima']);
  expect(await ok(ana.api.post('/me/sign-out-others'))).toEqual({ signed_out: 2 });
  expect(await Promise.all([beach.token, bruno.token, ana.token].map(reached))).toEqual([
    401,
    401,
    only(ana),
  ]);
});

test('the provider signs a person out of every unit, and nobody else', async () => {
  const ana = await addPerson();
  const beach = await addPerson({ document: ana.document });
  const bruno = await server.addResident(ana.unit, newPerson());
  const { closed } = await openSocket(`${server.url}/ws?token=${beach.token}`);
  expect(await ok(signOut(ana))).toEqual({ signed_out: 2, email: null, phone: ana.phone });
  expect(await closed).toBe(4401);
  const tokens = [ana.token, beach.token, bruno.token];
  expect(await Promise.all(tokens.map(reached))).toEqual([401, 401, only(bruno)]);
  expect(await reached(await server.signIn(ana.phone))).toEqual(only(ana));
});

test('it voids the codes already sent, and clears their limits', async () => {
  const ana = await addPerson();
  const ask = async () => (await server.anyone.post('/auth/code', { identifier: ana.phone })).status;
  while ((await ask()) === 200);
  await ok(signOut(ana));
  const code = server.lastCode(ana.phone);
  expect((await server.anyone.post('/auth/verify', { identifier: ana.phone, code })).status).toBe(422);
  expect(await ask()).toBe(200);
});

test('an unknown resident or a misspelt field is refused', async () => {
  const ana = await addPerson();
  expect((await signOut({ id: randomUUID() })).status).toBe(404);
  expect((await signOut(ana, { restore_contact: true })).status).toBe(422);
});

test("a finder's changes are undone only when asked, in every unit, and their numbers then reach nobody", async () => {
  const ana = await addPerson();
  const beach = await addPerson({ document: ana.document, phone: ana.phone });
  const finders = [newPhone(), newPhone(), newEmail()];
  for (const identifier of finders) await changeContact(ana.api, identifier);
  expect(await ok(signOut(ana))).toMatchObject({ phone: finders[1], email: finders[2] });

  const again = await server.signIn(finders[1]);
  expect(await restore(ana)).toEqual({ signed_out: 1, phone: ana.phone, email: null });
  expect(await reached(again)).toBe(401);
  for (const identifier of finders) expect(await reached(await server.signIn(identifier))).toEqual(only());
  expect(await reached(await server.signIn(ana.phone))).toEqual(only(ana, beach));
});

test('a sign-in that the finder made with the old number does not gain the record when it is put back', async () => {
  const ana = await addPerson();
  await changeContact(ana.api, newPhone());
  const waiting = await server.signIn(ana.phone);
  expect(await restore(ana)).toMatchObject({ signed_out: 2 });
  await server.runJob('forget-orphan-sign-ins');
  expect(await reached(waiting)).toBe(401);
});

test('a change of over 30 days ago stays, and is then forgotten', async () => {
  const ana = await addPerson();
  const own = newPhone();
  await changeContact(ana.api, own);
  server.clock.advance(30 * dayMs + 1_000);
  await changeContact(ana.api, newPhone());
  expect(await restore(ana)).toMatchObject({ phone: own });
  await server.runJob('forget-old-contact-changes');
  expect(
    await server.db.selectFrom('contact_changes').selectAll().where('new_value', '=', own).execute(),
  ).toEqual([]);
});

test('undoing stops at a number that the provider has set since', async () => {
  const ana = await addPerson({ email: newEmail() });
  const phone = newPhone();
  await changeContact(ana.api, newPhone());
  await ana.update({ phone });
  await changeContact(ana.api, newPhone());
  expect(await restore(ana)).toMatchObject({ phone });
});

test('a number that has meanwhile gone to someone else is not put back', async () => {
  const ana = await addPerson();
  await changeContact(ana.api, newPhone());
  const next = await addPerson({ phone: ana.phone });
  expect(await restore(ana)).toMatchObject({ phone: null });
  expect(await reached(await server.signIn(ana.phone))).toEqual(only(next));
});
