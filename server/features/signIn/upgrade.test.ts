import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { hashSecret } from '../../http/secrets.ts';
import { startTestServer } from '../../testing/index.ts';
import { only, signInTools } from '../../testing/signIns.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

const { ana, bruno, carlos, carlosUpstairs, paula } = sample;
const earlyBird = 'cedo@example.com';

// Bruno has Ana's phone and document. Paula has left, and so has someone who once had Carlos's e-mail. Each token is its identifier.
const database = await openReleasedDatabase('1.0.0', ({ residents, sessions }) => {
  const stored = ({ id }) => residents.find((resident) => resident.id === id);
  Object.assign(stored(bruno), { phone: ana.phone, document: stored(ana).document });
  stored(paula).moved_out = true;
  residents.push({ ...stored(paula), id: randomUUID(), email: carlos.email });
  for (const identifier of [ana.email, ana.phone, carlos.email, paula.email, earlyBird])
    sessions.push({
      id: randomUUID(),
      token_hash: hashSecret(identifier),
      identifier,
      created_at: new Date(),
    });
});
const server = await startTestServer({ database });
afterAll(server.close);
const { addPerson, reached } = signInTools(server);

test('each sign-in reaches what it did, and one with a single unit still need not name it', async () => {
  expect(
    await Promise.all([ana.email, ana.phone, carlos.email, paula.email, earlyBird].map(reached)),
  ).toEqual([only(ana), only(ana, bruno), only(carlos, carlosUpstairs), only(), only()]);
  expect((await server.callerFor(ana.email).get('/alerts')).status).toBe(200);
});

test('from then on it stays with those people, and a waiting one gets its first', async () => {
  await addPerson({ email: paula.email });
  await addPerson({ email: carlos.email, document: paula.document });
  const first = await addPerson({ email: earlyBird });
  expect(await Promise.all([paula.email, carlos.email, earlyBird].map(reached))).toEqual([
    only(),
    only(carlos, carlosUpstairs),
    only(first),
  ]);
});

test('a shared one does not become the person who stays', async () => {
  await server.put('residents', { ...bruno, moved_out: true });
  expect((await server.callerFor(ana.phone).get('/alerts')).status).toBe(422);
});
