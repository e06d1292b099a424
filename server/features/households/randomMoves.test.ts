import { addDays, dayOf, hourMs } from '@concierge/rules';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allItems, gateOf, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;

const dayAt = (instant) => dayOf(instant, 'America/Sao_Paulo');
const midnightOf = (day) => Date.parse(`${day}T00:00-03:00`);

/** The rules as docs/households.md words them, one record at a time, with nothing shared with the server. */
class Model {
  now = Date.parse('2026-03-02T09:00-03:00');
  stays = [];
  /** Visitors and vehicles. */
  records = [];
  codes = [];
  passages = [];

  stayOf = (person) => this.stays.find((stay) => stay.person === person && !stay.leftAt);
  living = (unit) => this.stays.filter((stay) => stay.unit === unit && !stay.leftAt);
  arrival = ({ day, addedAt }) => (dayAt(addedAt) === day ? addedAt : midnightOf(day));

  historyStart(stay) {
    const midnight = midnightOf(stay.day);
    const inUnit = this.stays.filter(({ unit }) => unit === stay.unit);
    const handovers = inUnit.filter(
      ({ handover, person, leftAt }) => handover && person !== stay.person && leftAt >= midnight,
    );
    if (handovers.length === 0) return midnight;
    if (dayAt(stay.addedAt) === stay.day) return stay.addedAt;
    const thatDay = handovers.filter(({ leftAt }) => dayAt(leftAt) === stay.day);
    if (thatDay.length > 0) return Math.max(...thatDay.map(({ leftAt }) => leftAt));
    return inUnit.find(({ day, addedAt }) => day === stay.day && dayAt(addedAt) === day)?.addedAt ?? midnight;
  }

  /** Gives the new stay. A date that the person had before opens no earlier history. */
  arrive(person, unit, asked) {
    const today = dayAt(this.now);
    const repeated = asked < today && this.stays.some((stay) => stay.person === person && stay.day === asked);
    const stay = { person, unit, day: !asked || repeated ? today : asked, addedAt: this.now };
    stay.dated = Boolean(asked) || this.stays.some((other) => other.person === person);
    this.stays.push(stay);
    return stay;
  }

  applyDefault(stay, day) {
    const leftSince = this.stays.some(
      (past) =>
        past.unit === stay.unit &&
        past.leftAt &&
        dayAt(past.leftAt) > addDays(day, 60) &&
        (past.handover || this.arrival(past) < this.arrival(stay) || stay.addedAt === this.now),
    );
    if (!stay.dated && !(leftSince && day < stay.day)) Object.assign(stay, { day, dated: true });
  }

  /** Ends stays in one unit. `meanwhile` adds or dates people in the same call, and gives the stays that it added. */
  leave(leavers, meanwhile = () => []) {
    for (const stay of leavers) stay.leftAt = this.now;
    const added = meanwhile();
    if (leavers.length === 0) return;
    const [{ unit }] = leavers;
    const oldest = Math.min(...leavers.map(this.arrival));
    const isNew = (stay) =>
      this.arrival(stay) > this.now ||
      (this.arrival(stay) > oldest && stay.day >= addDays(dayAt(this.now), -60));
    const handover = this.living(unit).every((stay) => isNew(stay) || added.includes(stay));
    const since = Math.min(...this.living(unit).filter(isNew).map(this.arrival));
    const cameSince = (person) =>
      this.stays.some(
        (stay) =>
          stay.person === person &&
          stay.unit === unit &&
          !leavers.includes(stay) &&
          this.arrival(stay) >= since,
      );
    const isLeaver = (person) => leavers.some((stay) => stay.person === person);

    for (const stay of leavers) stay.handover = handover;
    for (const record of this.records.filter((record) => record.unit === unit)) {
      if (handover && !(record.by ? cameSince(record.by) : record.at >= since)) record.leftAt ??= this.now;
      if (record.leftAt || (record.kind === 'visitors' && isLeaver(record.by))) record.endedAt ??= this.now;
    }
    for (const code of this.codes) if (code.visitor.unit === unit && isLeaver(code.shownTo)) code.dead = true;
  }

  sees(stay, record) {
    if (record.unit !== stay.unit) return false;
    if (record.by === stay.person) return true;
    const start = this.historyStart(stay);
    const wasTheirs = this.stays.some(
      ({ person, unit, leftAt }) =>
        person === stay.person && unit === stay.unit && leftAt >= record.at && leftAt <= record.leftAt,
    );
    if (start > this.now || (record.leftAt && !wasTheirs)) return false;
    return !record.endedAt || record.endedAt > start;
  }
}

let serial = 1000;

/** Plays each step on the server and on the model. */
async function startPlay() {
  const model = new Model();
  server.clock.set(model.now);
  const condominium = await server.addCondominium();
  const units = await Promise.all(['101', '102'].map((label) => server.addUnit(condominium, { label })));
  const people = [];
  const dayFrom = (offset) => (offset === null ? undefined : addDays(dayAt(model.now), offset));
  const pick = (list, index) => list[index % list.length];
  const current = (index) => pick(people.filter(model.stayOf), index);
  const newPerson = () => ({
    name: `P${++serial}`,
    document: `DOC${serial}`,
    email: `p${serial}@example.com`,
  });
  const welcome = async (person, id) =>
    people.push(Object.assign(person, { id, api: server.callerFor(await server.signIn(person.email), id) }));
  const patch = ({ id }, changes) => ok(provider.patch(`/residents/${id}`, changes));
  const remember = (kind, { id }, unit, by?) => model.records.push({ kind, id, unit, by, at: model.now });
  const visitor = () => ({
    ...{ name: 'Guest', document: `RG${++serial}`, recurring: true },
    ...{ valid_from: '2026-01-01T00:00', valid_until: '2060-01-01T00:00' },
  });

  const steps = {
    async moveIn({ place, offset }) {
      const [person, unit, moved_in_on] = [newPerson(), units[place], dayFrom(offset)];
      await welcome(person, (await server.put('residents', { ...person, unit_id: unit.id, moved_in_on })).id);
      model.arrive(person, unit, moved_in_on);
    },
    async moveOut({ who }) {
      if (!current(who)) return;
      await patch(current(who), { moved_out: true });
      model.leave([model.stayOf(current(who))]);
    },
    /** To the other unit, or back after a move-out. */
    async move({ who, place, offset }) {
      const [person, unit, moved_in_on] = [pick(people, who), units[place], dayFrom(offset)];
      const stay = person && model.stayOf(person);
      if (!person || stay?.unit === unit) return;
      await patch(person, { unit_id: unit.id, moved_in_on, moved_out: false });
      if (stay) model.leave([stay]);
      model.arrive(person, unit, moved_in_on);
    },
    /** Lists one unit's residents, some as former ones, and a newcomer. */
    async roster({ who, place, offset, defaultOffset }) {
      const [unit, person, date, defaultDate] = [
        units[place],
        newPerson(),
        dayFrom(offset),
        dayFrom(defaultOffset),
      ];
      const listed = model.living(unit);
      const leavers = listed.filter((_, index) => (who >> index) & 1);
      const row = ({ name, document, email }, ...more) =>
        [unit.label, name, document, email, ...more].join(';');
      const csv = [
        'Unidade;Nome;Documento;E-mail;Situação;Entrada',
        ...listed.map((stay) => row(stay.person, leavers.includes(stay) ? 'Inativo' : 'Ativo', '')),
        row(person, 'Ativo', date),
      ].join('\n');
      await ok(provider.post(`/condominiums/${condominium.id}/roster`, { csv, moved_in_on: defaultDate }));
      await welcome(person, (await allItems(provider, `/residents?q=${person.document}`))[0].id);
      model.leave(leavers, () => {
        const added = model.arrive(person, unit, date);
        if (defaultDate) for (const stay of model.living(unit)) model.applyDefault(stay, defaultDate);
        return [added];
      });
    },
  };

  /** A resident adds a visitor and a car, and asks for the codes of the latest visitors. */
  async function live({ who }) {
    const person = current(who);
    if (!person) return;
    const stay = model.stayOf(person);
    remember('visitors', await ok(person.api.post('/visitors', visitor())), stay.unit, person);
    remember('vehicles', await ok(server.addVehicle(person, { plate: `CAR${++serial}` })), stay.unit, person);
    for (const record of model.records
      .filter(({ kind, endedAt }) => kind === 'visitors' && !endedAt)
      .slice(-3)) {
      const { status, body } = await person.api.post(`/visitors/${record.id}/passes`, {});
      expect(status).toBe(model.sees(stay, record) ? 201 : 404);
      if (status === 201) model.codes.push({ code: body.code, visitor: record, shownTo: person });
    }
  }

  /** The gate registers a visitor, and someone passes. */
  async function useGate({ place }) {
    const [unit, name] = [units[place], `Passer ${++serial}`];
    const gate = gateOf(server, { condominium, unit });
    remember('visitors', await gate.addVisitor(visitor()), unit);
    await gate.stay(name, server.clock.now());
    model.passages.push({ unit, name, at: model.now });
  }

  const column = async (api, path, field) => (await allItems(api, path)).map((item) => item[field]).sort();
  const idsOf = (kind, keep) =>
    model.records.flatMap((record) => (record.kind === kind && keep(record) ? record.id : [])).sort();

  async function checkResident(person) {
    const { api } = person;
    const stay = model.stayOf(person);
    if (!stay) return expect((await api.get('/visitors')).status).toBe(403);
    for (const kind of ['visitors', 'vehicles'])
      expect(await column(api, `/${kind}`, 'id'), kind).toEqual(
        idsOf(kind, (record) => model.sees(stay, record)),
      );
    const passed = model.passages.filter(
      ({ unit, at }) => unit === stay.unit && at >= model.historyStart(stay),
    );
    expect(await column(api, '/access-logs', 'person_name')).toEqual(passed.map(({ name }) => name).sort());
    const seen = idsOf('visitors', (record) => model.sees(stay, record));
    expect(seen).toEqual(expect.arrayContaining(await column(api, '/alerts', 'ref_id')));
  }

  return {
    /** Life goes on after each step. No two things happen at one instant. */
    async play(step) {
      model.now += step.hours * hourMs;
      for (const act of [steps[step.kind], live, useGate]) {
        server.clock.set((model.now += 60_001));
        await act(step);
      }
    },
    checkResidents: () => Promise.all(people.map(checkResident)),
    async checkGate() {
      for (const kind of ['visitors', 'vehicles'])
        expect(
          await column(provider, `/${kind}?condominium_id=${condominium.id}&status=active`, 'id'),
        ).toEqual(idsOf(kind, ({ endedAt }) => !endedAt));
      const { scan } = gateOf(server, { condominium });
      for (const [code, { visitor, dead }] of new Map(model.codes.map((shown) => [shown.code, shown])))
        expect((await scan(code)).valid).toBe(!dead && !visitor.endedAt);
    },
  };
}

const step = fc.record({
  kind: fc.constantFrom('moveIn', 'moveIn', 'moveOut', 'moveOut', 'move', 'roster'),
  hours: fc.constantFrom(0, 0, 0, 1, 1, 24, 24, 24 * 58),
  who: fc.constantFrom(0, 0, 0, 1, 2, 3),
  place: fc.constantFrom(0, 0, 0, 1),
  offset: fc.constantFrom(null, 0, 1, 1, -3, -400, 10),
  defaultOffset: fc.constantFrom(null, -5, -900),
});

test('whatever the order of moves and imports, each resident sees and opens what a naive model says', async () => {
  const settled = { kind: 'moveIn', hours: 0, who: 0, place: 0, offset: -700 };
  const agrees = async (steps) => {
    const { play, checkResidents, checkGate } = await startPlay();
    for (const next of [settled, ...steps]) {
      await play(next);
      await checkResidents();
    }
    await checkGate();
  };
  const steps = fc.array(fc.noBias(step), { minLength: 3, maxLength: 8 });
  await fc.assert(fc.asyncProperty(steps, agrees), { seed: 60, numRuns: 24 });
});
