import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { arrivalDay, dayIn, events, livesIn, rowsOf, sheetOf, trueLife } from '../../testing/lives.ts';
import { openOffice } from '../../testing/office.ts';
import { serverForFile } from '../../testing/suite.ts';
import { gateOf } from '../../testing/visits.ts';

const server = await serverForFile();
const patch = ({ id }, changes) => ok(server.provider.patch(`/residents/${id}`, changes));

/** What the offices had to do, so that the test cannot pass on lives in which nothing happens. */
const answers = new Set();
let serial = 1000;

async function goTo(month, day) {
  server.clock.set(`${dayIn(month, day)}T15:00Z`);
  await server.runJob('carry-out-leaving-dates');
}

async function recordsOf(office) {
  const records = new Map((await office.list('residents')).map((record) => [record.name, record]));
  return (person) => records.get(person.name);
}

async function apiOf(person, { id }) {
  person.token ??= await server.signIn(person.email);
  return server.callerFor(person.token, id);
}

/** Imports the month's sheet, and answers whatever the output asks until it asks nothing. Gives the replies. */
async function importMonth({ office, units, habits, askedAbout }, month) {
  const saving = month % 2 === 0 ? { throughExcel: false, blockHeading: 'Bloco' } : habits;
  const replies = [];
  for (let missing, asked = true; asked;) {
    expect(replies.length, 'imports needed').toBeLessThan(5);
    for (const unit of units) unit.rows = rowsOf(unit, month, habits, askedAbout);
    const reply = await office.load(sheetOf(units, saving), { missing, moved_in_on: habits.movedIn });
    server.clock.advance(60_000);
    replies.push(reply);
    const unclear = reply.notes.find((note) => note.includes('unclear')) ?? '';
    const held = new Set(reply.held.flatMap(({ names }) => names));
    asked = held.size > 0;
    // Nobody complains about a landlord who was kept out, so that row stays as it is.
    for (const { person, resides } of units.flatMap(({ rows }) => rows))
      if (held.delete(person.name) || (resides && unclear.includes(person.name))) {
        askedAbout.set(person, month);
        answers.add('row');
        asked = true;
      }
    missing = held.size > 0 ? 'remove' : undefined;
    if (missing) answers.add('remove');
  }
  return replies;
}

/** Staff act on the output: they bring back someone who returned, and undo a handover that was none. */
async function correct({ office, units }, replies, recordBefore) {
  const recordOf = await recordsOf(office);
  for (const { rows, spells, label } of units) {
    const residing = rows.filter(({ resides }) => resides);
    for (const { person, spell } of residing.filter((row) => recordOf(row.person)?.moved_out)) {
      expect(replies.at(-1).notes.join()).toContain(recordOf(person).id);
      await patch(recordOf(person), { moved_out: false, moved_in_on: arrivalDay(spell.from) });
      answers.add('return');
    }
    const said = replies.flatMap(({ changes }) => changes.find(({ unit }) => unit === label)?.lines ?? []);
    if (said.some((line) => line.includes('no handover'))) continue;
    for (const { person, household } of spells)
      if (
        recordBefore(person)?.moved_out === false &&
        recordOf(person).moved_out &&
        residing.every(({ spell }) => spell.household === household) &&
        residing.length > 0
      ) {
        await patch(recordOf(person), { handover: false });
        answers.add('undo');
      }
  }
}

/** The gate lets someone in for whoever truly lives there, and those of them who have the app use it. */
async function live({ office, units }, month) {
  const recordOf = await recordsOf(office);
  const guest = () => ({
    ...{ name: 'Guest', document: `RG${++serial}`, recurring: true },
    ...{ valid_from: `${dayIn(month, 1)}T00:00`, valid_until: '2060-01-01T00:00' },
  });
  for (const unit of units) {
    const present = unit.spells.filter(livesIn(month));
    if (present.length === 0) continue;
    const users = present
      .map(({ person }) => person)
      .filter((person) => recordOf(person)?.moved_out === false);
    const onRecord = users.filter((person) =>
      unit.rows.some((row) => row.person === person && livesIn(month)(row.spell)),
    );
    const remember = (kind, { id }, by?) =>
      unit.things.push({ kind, id, by, onRecord, household: present[0].household });
    const gate = gateOf(server, { condominium: office.condominium, unit });
    const visitor = await gate.addVisitor(guest());
    await gate.stay(visitor, server.clock.now());
    remember('visitors', visitor);
    remember('access-logs', visitor);
    for (const person of onRecord.slice(-1)) {
      const api = await apiOf(person, recordOf(person));
      remember('visitors', await ok(api.post('/visitors', guest())), person);
      remember('vehicles', await ok(server.addVehicle({ api }, { plate: `CAR${++serial}` })));
    }
  }
}

/**
 * The one thing that no import can know: a row that says "residente" throughout a month's absence, beside the people who
 * lived there meanwhile. The office has then said that they share the unit.
 */
function noteUnwrittenAbsences({ units, askedAbout }, month) {
  for (const { rows, spells } of units) {
    const residing = rows.filter(({ resides }) => resides);
    const meanwhile = residing.find(({ spell }) => livesIn(month)(spell))?.spell.household;
    for (const { person } of residing.filter((row) => askedAbout.has(row.person)))
      if (spells.some((spell) => spell.person === person && spell.from === month + 1))
        person.saidToLiveWith = meanwhile;
  }
}

async function checkResident({ things, spells }, { person, household }, api, month) {
  const ownHouseholds = spells
    .filter((spell) => spell.person === person)
    .map((spell) => spell.household)
    .concat(person.saidToLiveWith);
  const stillThere = (by) => !by || spells.some((spell) => spell.person === by && livesIn(month)(spell));
  for (const kind of ['visitors', 'vehicles', 'access-logs']) {
    const items = await allItems(api, `/${kind}${kind === 'access-logs' ? '?from=2015-01-01' : ''}`);
    const seen = new Map(items.map((item) => [item.visitor_id ?? item.id, item.status ?? 'active']));
    for (const thing of things.filter((one) => one.kind === kind))
      if (!ownHouseholds.includes(thing.household))
        expect(seen.has(thing.id), `${person.name} sees another household's ${kind}`).toBe(false);
      else if (thing.household === household && thing.onRecord.includes(person) && stillThere(thing.by))
        expect(seen.get(thing.id), `${person.name} keeps their ${kind}`).toBe('active');
  }
}

/** Once the office has caught up, the server must agree with what is true. */
async function check({ office, units }, month) {
  const present = units.flatMap((unit) =>
    unit.spells.filter(livesIn(month)).map((spell) => ({ unit, spell })),
  );
  expect(await office.withAccess()).toEqual(
    present.map(({ unit, spell }) => `${unit.label}|${spell.person.name}`).sort(),
  );
  expect(await office.stored('remotes')).toEqual(units.map(({ label }) => label));
  const recordOf = await recordsOf(office);
  for (const { unit, spell } of present)
    await checkResident(unit, spell, await apiOf(spell.person, recordOf(spell.person)), month);
}

async function play(lives, habits) {
  const quietMonths = Array(Math.max(0, ...habits.late)).fill('nothing');
  const units = lives.map((life, index) => {
    const number = `0${index + 1}`;
    return { number, label: `Bloco B ${number}`, things: [], ...trueLife([...life, ...quietMonths]) };
  });
  await goTo(0, 28);
  const world = { office: await openOffice(server), units, habits, askedAbout: new Map() };
  await importMonth(world, 0);
  for (const { id, label } of await world.office.list('units'))
    units.find((unit) => unit.label === label).id = id;
  await live(world, 0);

  const lastMonth = units[0].ownersIn.length - 1;
  for (let month = 1; month <= lastMonth; month++) {
    const recordBefore = await recordsOf(world.office);
    await goTo(month, 20);
    await live(world, month);
    await goTo(month, 28);
    await correct(world, await importMonth(world, month), recordBefore);
    noteUnwrittenAbsences(world, month);
  }
  await check(world, lastMonth);
}

const event = fc.constantFrom(...events);
const life = fc.tuple(fc.constantFrom('sold', 'let'), event, event, event);
const habits = fc.record({
  /** By how many months arrivals and departures are written down late. */
  late: fc.constantFrom([0, 0], [0, 1], [1, 1], [2, 2], [-1, -1]),
  leavers: fc.constantFrom('inactive', 'dated', 'overwritten'),
  listsOwners: fc.boolean(),
  writesDates: fc.boolean(),
  movedIn: fc.constantFrom(undefined, '01/01/2018'),
  throughExcel: fc.boolean(),
  blockHeading: fc.constantFrom('Bloco', 'Torre'),
});

const punctual = { late: [0, 0], writesDates: true, blockHeading: 'Bloco' };

/** Too rare for a short run to draw. */
const examples = [
  [[['sold', 'let', 'vacated', 'ownersMoveIn']], { ...punctual, leavers: 'overwritten', listsOwners: true }],
  [[['sold', 'oneLeaves', 'let']], { ...punctual, leavers: 'overwritten', listsOwners: true }],
  [[['sold', 'let', 'nothing', 'ownersMoveIn']], { ...punctual, leavers: 'dated' }],
  [[['sold', 'let', 'ownersMoveIn']], { ...punctual, late: [0, 1], leavers: 'inactive', listsOwners: true }],
  [
    [
      ['let', 'ownersMoveIn', 'nothing'],
      ['let', 'nothing', 'ownersMoveIn'],
    ],
    { ...punctual, late: [-1, -1], leavers: 'inactive', listsOwners: true },
  ],
];

test('however an office writes lives down, nobody ends up seeing another household or losing their own', async () => {
  const property = fc.asyncProperty(fc.tuple(life, life), habits, play);
  await fc.assert(property, { seed: 17, numRuns: 27, examples, unbiased: true });
  expect(answers).toEqual(new Set(['row', 'remove', 'return', 'undo']));
}, 300_000);
