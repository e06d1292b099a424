import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { column, householdTools } from '../../testing/households.ts';
import { ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

const leftAt = '2030-03-10T15:00Z';
const people = {};

/** In each unit, someone who was added in 2029 was moved out on 10 March 2030. These are the others. */
const cases = [
  ['owner', 'was added afterwards with an old date', true, '2015-01-01', '2030-03-12', '2030-03-10'],
  ['buyer', 'was added just before with an old date', false, '2015-01-01', '2030-03-01', '2030-03-01'],
  ['tenant', 'was added afterwards with a recent date', true, '2030-02-01', '2030-03-12', '2030-02-01'],
  ['early', 'arrived 60 days before', true, '2030-01-09', '2030-01-20', '2030-01-09'],
  ['partner', 'had lived there all along', false, '2018-01-01', '2029-06-01', '2018-01-01'],
] as const;

const stay = (added, left?, handover = false, moved_in_on = '2020-01-01') => ({
  ...{ added_at: `${added}T15:00Z`, left_at: left ? `${left}T15:00Z` : null },
  ...{ handover, moved_in_on },
});
const mistakenMoveOut = stay('2029-01-01', '2030-03-01', true);

/** Each is one unit's stays, in order. Those of `away` are in another. The history is that of `ana`. */
const pasts = [
  [
    'a former resident was entered as already moved out',
    '2020-01-01',
    [
      ['ivo', stay('2030-03-01', '2030-03-01', false, '2010-01-01')],
      ['ana', stay('2030-03-02')],
    ],
  ],
  [
    '1.0.0 moved someone out, at a time that it did not keep',
    '2030-03-02',
    [
      ['ivo', stay('2028-03-01', '2028-03-01', false, '2024-01-01')],
      ['ana', stay('2030-03-02')],
    ],
  ],
  [
    "her husband's move-out was undone before she was added",
    '2020-01-01',
    [
      ['ivo', mistakenMoveOut],
      ['ivo', stay('2030-03-02')],
      ['ana', stay('2030-03-05')],
    ],
  ],
  [
    'a swap of units was undone',
    '2020-01-01',
    [
      ['ana', mistakenMoveOut],
      ['ivo', stay('2029-01-01', '2030-03-02', true), 'away'],
      ['ana', stay('2030-03-01', '2030-03-04', false, '2030-03-01'), 'away'],
      ['ivo', stay('2030-03-02', '2030-03-03', true, '2030-03-02')],
      ['ivo', stay('2030-03-03'), 'away'],
      ['ana', stay('2030-03-04')],
    ],
  ],
  [
    'she came back with her old date after a tenant',
    '2030-03-10',
    [
      ['ana', mistakenMoveOut],
      ['ivo', stay('2030-03-02', '2030-03-10', true, '2030-03-02')],
      ['ana', stay('2030-03-11')],
    ],
  ],
] as const;

function addHouseholds({ units, residents, stays, vehicles, occurrences }) {
  const addUnit = (label) =>
    units.at(units.push({ ...units[0], id: randomUUID(), label, condominium_id: sample.condominiumId }) - 1)
      .id;
  function addResident(name, unit_id, stay, document = `RG0${name.toUpperCase()}`) {
    const provided = { name, email: `${name}@example.com`, phone: null };
    const record = { ...residents[0], ...provided, id: randomUUID(), document, provided };
    residents.push((people[name] = record));
    addStay(name, unit_id, stay);
  }
  function addStay(name, unit_id, stay) {
    const history_from = stay.left_at ? null : `${stay.moved_in_on}T03:00Z`;
    const { id } = Object.assign(people[name], { unit_id, history_from });
    stays.push({ ...stays[0], id: 9000 + stays.length, resident_id: id, unit_id, ...stay });
  }
  for (const [index, [, , past]] of pasts.entries()) {
    const [here, elsewhere] = [addUnit(`here${index}`), addUnit(`away${index}`)];
    for (const [name, stay, away] of past)
      (people[name + index] ? addStay : addResident)(name + index, away ? elsewhere : here, stay);
  }
  const past = { moved_in_on: '2020-01-01', added_at: '2029-01-01T15:00Z', left_at: leftAt, handover: true };
  for (const [name, , handover, moved_in_on, added] of cases) {
    const unit_id = addUnit(name);
    addResident(`before${name}`, unit_id, { ...past, handover });
    addResident(name, unit_id, { moved_in_on, added_at: `${added}T15:00Z` });
  }
  const unit_id = addUnit('emptied');
  addResident('mistaken', unit_id, past);
  addResident('Sr. Owner', addUnit('sold'), past, people.owner.document);
  people['Sr. Owner'].email = people.owner.email;
  addResident('Owner Lima', addUnit('let'), past, people.owner.document);
  for (const name of ['father', 'son'])
    for (const [when, stay] of Object.entries({ past, now: { moved_in_on: '2030-03-11' } })) {
      addResident(name + when, addUnit(name + when), stay, 'RG0FAMILY');
      const provided = { name: 'José Lima', email: `${name}@example.com`, phone: null };
      Object.assign(people[name + when], provided, { provided });
    }
  occurrences.push({
    ...occurrences[0],
    id: randomUUID(),
    resident_id: people.fatherpast.id,
    unit_id: people.fatherpast.unit_id,
    subject: 'Barulho',
  });
  vehicles.push({
    ...{
      ...vehicles[0],
      id: randomUUID(),
      unit_id,
      created_by: people.mistaken.id,
      plate: 'OLD1A23',
      plate_key: 'OLD1A23',
    },
    ...{ status: 'removal_requested', removal_requested_at: leftAt, household_left_at: leftAt },
  });
}

const database = await openReleasedDatabase('1.1.0', addHouseholds);
// This is when 1.1.0 took over from 1.0.0.
await sql`update kysely_migration set timestamp = '2028-12-01T00:00:00.000Z'`.execute(database.db);
const server = await startTestServer({ database });
afterAll(() => server.close());
server.clock.set('2030-03-20T12:00Z');
const { patch, historyFrom, addPerson } = householdTools(server);
const startOf = async (name) =>
  historyFrom({ api: server.callerFor(await server.signIn(people[name].email)) });

test.each(cases)(
  '1.1.0: the history of the %s who %s',
  async (name, _how, _handover, date, _added, start) => {
    expect(await startOf(name)).toBe(start);
    await patch(people[name], { moved_in_on: date, leaves_on: '2031-01-01' });
    expect(await startOf(name)).toBe(start);
    await patch(people[name], { backdate: true });
    expect(await startOf(name)).toBe(date);
  },
);

test.each(pasts.map(([what, start], index) => [what, start, index]))(
  "1.1.0: where %s, a resident's history starts on %s",
  async (_what, start, index) => {
    expect(await startOf(`ana${index}`)).toBe(start);
  },
);

test("1.1.0: a newcomer's history starts at a stored handover", async () => {
  expect(await historyFrom(await addPerson({ id: people['Sr. Owner'].unit_id }, 'Nina', '2015-01-01'))).toBe(
    '2030-03-10',
  );
});

test('1.1.0: a stored move-out can be undone', async () => {
  expect((await patch(people.mistaken, { moved_out: false, backdate: true })).restored).toMatchObject({
    vehicles: 1,
  });
});

test("1.1.0: one person's records are linked, and found by name", async () => {
  const { items } = await ok(server.provider.get('/residents?q=owner'));
  const personOf = (name) => items.find((item) => item.name === name).person_id;
  expect(personOf('Sr. Owner')).toBe(personOf('owner'));
  expect(personOf('Owner Lima'), 'with no shared contact, it would show more').not.toBe(personOf('owner'));
  expect((await patch(people['Owner Lima'], { phone: '(11) 90000-0778' })).person_id).toBe(
    personOf('Owner Lima'),
  );
  expect((await patch(people.beforeowner, {})).person_id).not.toBe(personOf('owner'));
});

test("1.1.0: a son listed under his father's name and document reads none of his occurrences, even once saved", async () => {
  const subjects = async (name) =>
    column(server.callerFor(await server.signIn(`${name}@example.com`)), '/occurrences', 'subject');
  expect([await subjects('father'), await subjects('son')]).toEqual([['Barulho'], []]);
  await patch(people.sonnow, { phone: '(11) 90000-0777' });
  expect(await subjects('son')).toEqual([]);
});
