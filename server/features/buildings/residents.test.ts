import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;

describe('PATCH', () => {
  async function resident() {
    const home = await server.addHome({ resident: { phone: '(11) 90000-0105' } });
    const path = `/residents/${home.resident.id}`;
    return {
      ...home,
      before: await ok(provider.get(path)),
      patch: (changes) => provider.patch(path, changes),
    };
  }

  test('changes the fields that it names and no others', async () => {
    const { before, patch, api } = await resident();
    expect(await ok(patch({}))).toEqual(before);
    const changed = { ...before, document: '11122233305', phone: null };
    expect(await ok(patch({ document: '111.222.333-05', phone: null }))).toEqual(changed);
    expect(await ok(patch({ moved_out: true }))).toMatchObject({
      ...changed,
      history_from: null,
      moved_out: true,
    });
    expect((await api.get('/remotes')).status).toBe(403);
  });

  test("leaves the resident's own edit alone, unless it names that field", async () => {
    const { before, patch, api } = await resident();
    await ok(api.patch('/me', { name: 'Ana R. Lima' }));
    expect((await ok(patch({ moved_in_on: '2016-01-01' }))).name).toBe('Ana R. Lima');
    expect((await ok(patch({ name: before.name }))).name).toBe(before.name);
  });

  test('refuses a misspelt field, a bad value, an unknown unit and an unknown resident', async () => {
    const { before, patch } = await resident();
    for (const changes of [
      { move_out: true },
      { moved_out: 'yes' },
      { name: null },
      { unit_id: randomUUID() },
    ]) {
      const { status, body } = await patch(changes);
      expect([status, Object.keys(body.fields)]).toEqual([422, Object.keys(changes)]);
    }
    expect(await ok(patch({}))).toEqual(before);
    expect((await provider.patch(`/residents/${randomUUID()}`, { moved_out: true })).status).toBe(404);
  });
});

describe('the search for a resident', async () => {
  const condominium = await server.addCondominium();
  const unit_id = (await server.addUnit(condominium)).id;
  const joao = {
    name: 'João D’Ávila',
    document: '012.345.678-90',
    email: 'jd@example.com',
    phone: '(55) 99876-5432',
  };
  await server.put('residents', { unit_id, ...joao, moved_out: true });
  await server.put('residents', {
    unit_id,
    name: 'Ana Lima',
    document: 'MG1234567',
    phone: '(11) 90000-0105',
  });
  const found = async (q) =>
    (await allItems(provider, `/residents?condominium_id=${condominium.id}&q=${encodeURIComponent(q)}`)).map(
      ({ name }) => name,
    );

  test.each([
    ...['joao', 'ÁVILA joão', 'davila', "d'avila", ' JD@Example.com ', 'jd@'],
    ...['012.345.678-90', '01234567890', '1234567890'],
    ...['(55) 99876-5432', '+55 55 99876 5432', '55 9876-5432', '99876-5432', '5432'],
  ])('finds a past resident by %j', async (q) => expect(await found(q)).toEqual([joao.name]));

  test('takes a document with letters, and nothing as a pattern', async () => {
    expect(await found('mg-1.234.567')).toEqual(['Ana Lima']);
    for (const q of ['%', '_', '55', 'ana ávila', '00000000']) expect(await found(q), q).toEqual([]);
    expect(await found(' ')).toHaveLength(2);
  });
});
