import { allItems, homeWithGate, ok } from './index.ts';

export const allYear = { valid_from: '2026-01-01T00:00', valid_until: '2027-01-01T00:00', recurring: true };

export const column = async (api, path, field) =>
  (await allItems(api, path)).map((item) => item[field]).sort();

/** What tests of moves ask of a server. */
export function householdTools(server) {
  const { provider } = server;
  const at = (localTime) => server.clock.set(`2026-${localTime}-03:00`);
  let documents = 500_000;
  const invite = ({ api }, name, dates = allYear) =>
    ok(api.post('/visitors', { name, document: String(documents++), ...dates }));
  const codeFor = async ({ api }, visitor) => (await ok(api.post(`/visitors/${visitor.id}/passes`, {}))).code;
  const patch = ({ id }, changes) => ok(provider.patch(`/residents/${id}`, changes));
  const moveOut = (resident, more?) => patch(resident, { moved_out: true, ...more });
  const historyFrom = async ({ api }) => (await ok(api.get('/visit-records/summary'))).history_from;
  const addPerson = (unit, name, moved_in_on) =>
    server.addResident(unit, { name, document: String(documents++), moved_in_on });
  const activeIn = async ({ id }) => ({
    visitors: await column(provider, `/visitors?unit_id=${id}&status=active`, 'name'),
    plates: await column(provider, `/vehicles?unit_id=${id}&status=active`, 'plate'),
  });

  /** A resident since 2015 on 20 March, with a cleaner who holds a code, a nurse from the gate, an old guest and a car. */
  async function settledHome() {
    const home = await homeWithGate(server);
    const cleaner = await invite(home, 'Cleaner');
    const nurse = await home.addVisitor({ name: 'Nurse', ...allYear });
    return {
      ...home,
      cleaner,
      nurse,
      oldGuest: await home.addVisitor({ name: 'Old guest', valid_until: '2026-03-24T00:00' }),
      codes: [await codeFor(home, cleaner), await codeFor(home, nurse)],
      car: await ok(server.addVehicle(home.resident, { plate: 'OLD1233' })),
    };
  }

  return { at, invite, codeFor, patch, moveOut, historyFrom, addPerson, activeIn, settledHome };
}
