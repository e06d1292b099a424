import { expect, test } from 'vitest';
import { householdTools } from '../../testing/households.ts';
import { allItems, formOf, homeWithGate, ok } from '../../testing/index.ts';
import { newEmail, newPerson, signInTools } from '../../testing/signIns.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { at, patch, moveOut } = householdTools(server);

/** Someone who has opened an occurrence. */
async function complainer(fields) {
  const { resident, api, unit } = await homeWithGate(server, { resident: newPerson(fields) });
  await ok(api.post('/occurrences', formOf({ type: 'complaint', subject: 'Barulho', body: 'Toda noite.' })));
  return { ...resident, unit };
}
const readsIt = async ({ api }) => (await allItems(api, '/occurrences')).length === 1;

test.each([
  ['Sra. Ana', 'Sra. Beatriz', 'RG5501', 'the same', false],
  ['Sra. Ana', 'ANA RIBEIRO', 'RG5502', 'another', true],
  ['João Lima', 'João Lima', '00000', 'the same', true],
  ['João Lima', 'João Lima', '00000', 'another', false],
  ['João Lima', 'João Souza', '00000', 'the same', false],
])('%s and %s, both %s, with %s e-mail are one person: %s', async (name, nextName, document, email, same) => {
  const first = await complainer({ name, document, email: newEmail() });
  await moveOut(first);
  const next = await server.addResident(first.unit, {
    name: nextName,
    document,
    email: email === 'the same' ? first.email : newEmail(),
  });
  expect([next.person_id === first.person_id, await readsIt(next)]).toEqual([same, same]);
  const { residents } = await ok(server.callerFor(first.token).get('/me'));
  expect(residents).toHaveLength(same && email === 'the same' ? 1 : 0);
});

test.each([
  ['a new e-mail', { email: newEmail() }, true],
  ['their real document', { document: 'RG5503' }, true],
  ["a relative's name", { name: 'Pedro Lima' }, false],
])('a record that gets %s stays with its earlier one: %o, %s', async (_what, changes, same) => {
  const joao = { name: 'João Lima', document: '00000', email: newEmail(), phone: null };
  const first = await complainer(joao);
  await moveOut(first);
  const { email } = await patch(await server.addResident(first.unit, joao), changes);
  expect(await readsIt({ api: server.callerFor(await server.signIn(email)) })).toBe(same);
});

test('a record keeps its person through one correction at a time, and not through both at once', async () => {
  const resident = await complainer({ name: 'Beatris' });
  await patch(resident, { name: 'Beatriz' });
  expect((await patch(resident, { document: 'RG5504' })).person_id).toBe(resident.person_id);
  expect(await readsIt(resident)).toBe(true);
  at('03-21T09:00');
  expect((await patch(resident, { name: 'Carla', document: 'RG5505' })).person_id).not.toBe(
    resident.person_id,
  );
  expect(await readsIt({ api: server.callerFor(await server.signIn(resident.phone)) })).toBe(false);
});

test.each([
  ['RG5506', 'RG5507'],
  ['00000', '00000'],
])(
  'a record overwritten with the next tenant (%s, %s) keeps nothing personal, until it is put back',
  async (document, nextDocument) => {
    const otavio = newPerson({ name: 'Otávio Reis', document, email: null });
    const resident = await complainer(otavio);
    await signInTools(server).changeContact(resident.api, newEmail());
    const signedIn = async ({ phone }) => ({ api: server.callerFor(await server.signIn(phone)) });

    const priscila = await resident.update(
      newPerson({ name: 'Priscila Luz', document: nextDocument, email: null }),
    );
    expect(priscila).toMatchObject({ former_id: expect.any(String), email: null });
    expect(await readsIt(await signedIn(priscila))).toBe(false);
    expect(await readsIt(await signedIn(await resident.update(otavio)))).toBe(true);
  },
);

test('records that are saved at once in different condominiums are one person', async () => {
  const units = await Promise.all(
    [1, 2, 3, 4].map(async () => server.addUnit(await server.addCondominium())),
  );
  const person = newPerson({ name: 'Rui Melo' });
  const records = await Promise.all(
    units.map(({ id }) => server.put('residents', { ...person, unit_id: id })),
  );
  expect(new Set(records.map(({ person_id }) => person_id)).size).toBe(1);
});
