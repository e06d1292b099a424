import { expect, test } from 'vitest';
import { ok, openSocket } from '../testing/index.ts';
import { serverForFile } from '../testing/suite.ts';
import { idsPerEvent, tellCondominium, tellUnits } from './events.ts';

const server = await serverForFile();

/** Opens the socket that the app uses. Gives what it has heard to have changed. */
async function listen({ api }) {
  const { ticket } = await ok(api.post('/ws-tickets'));
  const { frames } = await openSocket(`${server.url}/ws?token=${ticket}`);
  await expect.poll(() => frames).toContainEqual({ type: 'ready' });
  return () => frames.filter(({ type }) => type === 'changed');
}

const inTransaction = (work) => server.db.transaction().execute(work);
const changed = ({ id }, ...topics) => ({ type: 'changed', resident_id: id, topics });

test("a change reaches the apps of the unit's current residents, once, and nobody else", async () => {
  const { condominium, unit, resident } = await server.addHome();
  const housemate = await server.addResident(unit, { document: '22233344455' });
  const neighbour = await server.addResident(await server.addUnit(condominium, { label: 'Casa 7' }));
  const stranger = await server.addHome();
  // Her socket stays open, for the unit that she still has.
  const former = await server.addResident(unit, { document: '55566677788' });
  const elsewhere = await server.addResident(stranger.unit, {
    email: former.email,
    document: former.document,
  });
  await former.update({ moved_out: true });
  const heard = await Promise.all([resident, housemate, neighbour, elsewhere].map(listen));
  const byToken = await openSocket(`${server.url}/ws?token=${resident.token}`);

  const manyUnits = Array.from({ length: 2 * idsPerEvent }, () => crypto.randomUUID());
  await inTransaction((tx) => tellUnits(tx, ['remotes', 'passages'], [unit.id, ...manyUnits, unit.id]));
  await inTransaction(async (tx) => {
    await tellUnits(tx, ['vehicles'], [unit.id]);
    throw new Error('rolled back');
  }).catch(() => undefined);
  await inTransaction((tx) => tellCondominium(tx, ['incidents'], condominium.id));
  await inTransaction((tx) => tellUnits(tx, ['packages'], [stranger.unit.id]));

  await expect
    .poll(() => heard.map((frames) => frames()))
    .toEqual([
      [changed(resident, 'remotes', 'passages'), changed(resident, 'incidents')],
      [changed(housemate, 'remotes', 'passages'), changed(housemate, 'incidents')],
      [changed(neighbour, 'incidents')],
      [changed(elsewhere, 'packages')],
    ]);
  expect(byToken.frames).toEqual([]);
});
