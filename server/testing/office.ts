import { allItems, ok } from './index.ts';

/** A new condominium, and what its office does: load a sheet, and look at what came of it. */
export async function openOffice(server) {
  const condominium = await server.addCondominium();
  const post = (csv, options = {}) =>
    server.provider.post(`/condominiums/${condominium.id}/roster`, { csv, ...options });
  const list = (kind) => allItems(server.provider, `/${kind}?condominium_id=${condominium.id}`);

  /** Each record of a list as its unit and the given fields. People who have moved out are left out. */
  async function stored(kind, ...fields) {
    const [units, records] = [await list('units'), await list(kind)];
    return records
      .filter(({ moved_out }) => !moved_out)
      .map((one) =>
        [units.find(({ id }) => id === one.unit_id).label, ...fields.map((name) => one[name])].join('|'),
      )
      .sort();
  }

  /** The resident of this name, with `api` to call as them. */
  async function signIn(name) {
    const resident = (await list('residents')).find((one) => one.name === name);
    return {
      ...resident,
      api: server.callerFor(await server.signIn(resident.email ?? resident.phone), resident.id),
    };
  }

  return {
    condominium,
    post,
    load: (csv, options?) => ok(post(csv, options)),
    list,
    stored,
    withAccess: (...fields) => stored('residents', 'name', ...fields),
    signIn,
  };
}
