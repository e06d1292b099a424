import { validityOfDays } from '@concierge/rules';
import { describe, expect, test } from 'vitest';
import { allItems, homeWithGate, ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;

const invite = ({ api }, name, document) =>
  ok(api.post('/visitors', { name, document, ...validityOfDays('2026-03-20', '2026-04-10') }));
const column = async (api, path, field) => (await allItems(api, path)).map((item) => item[field]).sort();

describe('the date of an earlier residency', () => {
  /** A resident since 2015, and a unit next door that had a visit before today, 20 March. */
  async function nextDoor() {
    const home = await homeWithGate(server);
    const other = await server.addUnit(home.condominium, { label: '101' });
    await home.stay(await home.addVisitor({ unit_id: other.id }), '2026-03-10T10:00');
    const load = (row, options?) =>
      ok(
        provider.post(`/condominiums/${home.condominium.id}/roster`, {
          csv: `Unidade;Nome;CPF;E-mail;Entrada\n101;Ana Ribeiro;12345678900;${home.resident.email};${row}`,
          ...options,
        }),
      );
    return { ...home, move: { unit_id: other.id }, load };
  }

  test("opens none of the new unit's past, however often it comes again", async () => {
    const { resident, api, move, load } = await nextDoor();
    const moved = { ...move, moved_in_on: '2026-03-20' };
    expect(await resident.update(move)).toMatchObject(moved);
    server.clock.set('2026-03-25T12:00Z');
    for (const more of [{}, { moved_in_on: null }, { name: 'Ana Lima' }])
      expect(await resident.update({ ...move, ...more })).toMatchObject(moved);
    expect((await load('01/01/2015')).notes).toContainEqual(
      expect.stringMatching(/backdate.*\n101: Ana Ribeiro/),
    );
    expect(await allItems(api, '/visit-records')).toEqual([]);
  });

  test('does not replace the date that a move gave, nor count two moves later', async () => {
    const { resident, condominium, move } = await nextDoor();
    await resident.update({ ...move, moved_in_on: '2026-03-15' });
    expect((await resident.update(move)).moved_in_on).toBe('2026-03-15');
    const third = await server.addUnit(condominium);
    expect((await resident.update({ unit_id: third.id })).moved_in_on).toBe('2026-03-20');
  });

  test('does not open the time that someone was away', async () => {
    const { resident, api, stay } = await homeWithGate(server);
    await resident.update({ moved_out: true });
    await stay('Inquilino', '2026-03-20T12:00');
    server.clock.set('2026-06-01T12:00Z');
    await resident.update({ moved_out: false });
    expect((await resident.update({ moved_out: false })).moved_in_on).toBe('2026-06-01');
    expect(await allItems(api, '/access-logs')).toEqual([]);
  });

  test('holds when it is still to come', async () => {
    const { resident, move } = await nextDoor();
    await resident.update({ moved_in_on: '2026-04-01' });
    expect((await resident.update({ ...move, moved_in_on: '2026-04-01' })).moved_in_on).toBe('2026-04-01');
  });

  test('is taken with `backdate`, and then stays', async () => {
    const { resident, api, move } = await nextDoor();
    await resident.update(move);
    await resident.update({ ...move, backdate: true });
    expect((await resident.update(move)).moved_in_on).toBe('2015-01-01');
    expect(await allItems(api, '/visit-records')).toHaveLength(1);
  });

  test.each([
    ['its row', '01/01/2015', {}],
    ['the option', '', { moved_in_on: '2015-01-01' }],
  ])('opens nothing when an import lists someone under a new unit, with it in %s', async (_name, ...file) => {
    const { move, load } = await nextDoor();
    const dates = () => column(provider, `/residents?unit_id=${move.unit_id}`, 'moved_in_on');
    expect((await load(...file)).notes).toContainEqual(expect.stringMatching(/backdate.*\n101: Ana Ribeiro/));
    server.clock.set('2026-03-25T12:00Z');
    expect((await load(...file)).residents.unchanged).toBe(1);
    expect(await dates()).toEqual(['2026-03-20']);
    await load('05/03/2026');
    expect(await dates()).toEqual(['2026-03-05']);
  });
});

describe('someone who moves in on 24 March', () => {
  const eve = '2026-03-23T23:59:59.999-03:00';
  const firstMoment = '2026-03-24T00:00-03:00';

  async function awaited() {
    const home = await homeWithGate(server);
    const remote = await server.addRemote(home.unit);
    return {
      ...home,
      remote,
      newcomer: await server.addResident(home.unit, { moved_in_on: '2026-03-24' }),
      guest: await invite(home, 'Guest', '11111'),
      car: await ok(server.addVehicle(home.resident)),
      reportLow: () =>
        ok(
          server.reportBattery(home.condominium, [
            { serial: remote.serial, at: server.clock.now(), low: true },
          ]),
        ),
    };
  }

  test('gets nothing of the unit until then, by any path', async () => {
    const { condominium, unit, newcomer, remote, guest, car, ...home } = await awaited();
    const { frames, socket } = await openSocket(`${server.url}/ws?token=${newcomer.token}`);
    server.clock.set(eve);
    await home.reportLow();
    await server.runJob('plate-rotation');
    await home.stay(guest, '2026-03-23T10:00');
    const parcel = await server.put('packages', { unit_id: unit.id });
    const message = await server.put('messages', {
      condominium_id: condominium.id,
      unit_id: unit.id,
      sender_role: 'doorman',
      subject: 'Chave',
      body: 'Ficou na portaria.',
    });
    expect(new Set(await column(home.api, '/alerts', 'type')).size).toBe(5);

    const { api } = newcomer;
    const lists =
      'alerts remotes visitors vehicles packages messages access-logs visit-records visit-records/by-visitor';
    for (const range of ['', 'from=2026-01-01&to=2026-12-31']) {
      for (const list of lists.split(' '))
        expect.soft(await allItems(api, `/${list}?${range}`), list).toEqual([]);
      expect(await ok(api.get(`/visit-records/summary?${range}`))).toMatchObject({
        visits: 0,
        inside_now: 0,
      });
      for (const view of ['visits', 'visitors'])
        expect
          .soft(String(await ok(api.get(`/visit-records/export?format=csv&view=${view}&${range}`))))
          .not.toContain('Guest');
    }
    for (const [method, path] of [
      ...['GET', 'PATCH', 'DELETE'].flatMap((method) => [
        [method, `/visitors/${guest.id}`],
        [method, `/vehicles/${car.id}`],
      ]),
      ['POST', `/visitors/${guest.id}/passes`],
      ['GET', `/visit-records?visitor_id=${guest.id}`],
      ['GET', `/remotes/${remote.id}`],
      ['GET', `/packages/${parcel.id}`],
      ['GET', `/messages/${message.id}`],
    ])
      expect.soft((await api.call(method, path)).status, `${method} ${path}`).toBe(404);

    // Frames keep their order, so any earlier one would come before this.
    server.clock.set(firstMoment);
    const { id } = await server.put('packages', { unit_id: unit.id });
    await expect.poll(() => frames.map(({ alert }) => alert.ref_id)).toEqual([id]);
    socket.close();
    expect(await column(api, '/visitors', 'name')).toEqual(['Guest']);
    expect(await column(api, '/vehicles', 'id')).toEqual([car.id]);
  });

  test('leaves a battery with nobody to tell until then', async () => {
    const { resident, newcomer, reportLow } = await awaited();
    await resident.update({ moved_out: true });
    server.clock.set(eve);
    await reportLow();
    server.clock.set(firstMoment);
    await reportLow();
    expect(await column(newcomer.api, '/alerts', 'created_at')).toEqual([server.clock.now().toISOString()]);
  });

  test("keeps their own visitors and vehicles, and none of the leaving family's", async () => {
    const { unit, resident, newcomer, addVisitor } = await awaited();
    await addVisitor({ name: 'Walk-in', valid_until: '2027-01-01T00:00' });
    await invite(newcomer, 'Movers', '22222');
    await ok(server.addVehicle(newcomer, { plate: 'NEW1234' }));
    await resident.update({ moved_out: true });
    const active = `?unit_id=${unit.id}&status=active`;
    expect(await column(provider, `/visitors${active}`, 'name')).toEqual(['Movers']);
    expect(await column(provider, `/vehicles${active}`, 'plate')).toEqual(['NEW1234']);
    for (const now of [eve, firstMoment]) {
      server.clock.set(now);
      expect(await column(newcomer.api, '/visitors', 'name')).toEqual(['Movers']);
      expect(await column(newcomer.api, '/vehicles', 'plate')).toEqual(['NEW1234']);
    }
  });

  test('loses the alerts that came while their date was wrong', async () => {
    const { resident, api, get } = await awaited();
    const [{ id }] = await allItems(api, '/alerts');
    await resident.update({ moved_in_on: '2026-03-24' });
    expect(await get('/alerts')).toMatchObject({ items: [], unread_count: 0 });
    expect((await api.get(`/alerts/${id}`)).status).toBe(404);
  });
});

describe('after a turnover', () => {
  test('the vehicles left behind stay hidden, even on the same day, unless staff keep one', async () => {
    const { unit, resident, api } = await homeWithGate(server);
    const kept = await ok(server.addVehicle(resident));
    const sold = await ok(server.addVehicle(resident, { plate: 'OLD1234' }));
    await ok(api.delete(`/vehicles/${sold.id}`));
    await resident.update({ moved_out: true });
    const newcomer = await server.addResident(unit, { moved_in_on: null });
    expect(await allItems(newcomer.api, '/vehicles')).toEqual([]);
    expect((await newcomer.api.get(`/vehicles/${kept.id}`)).status).toBe(404);

    await ok(provider.patch(`/vehicles/${kept.id}`, { status: 'active' }));
    await ok(newcomer.api.delete(`/vehicles/${kept.id}`));
    expect(await allItems(newcomer.api, '/vehicles')).toMatchObject([
      { id: kept.id, status: 'removal_requested' },
    ]);
  });

  test.each(['a new resident', 'a new unit'])(
    'a remote with %s shows its level and no earlier alert',
    async (kind) => {
      const { condominium, unit } = await homeWithGate(server);
      const remote = await server.addRemote(unit);
      await ok(
        server.reportBattery(condominium, [
          { serial: remote.serial, at: server.clock.now(), battery_pct: 15 },
        ]),
      );
      server.clock.set('2026-03-21T12:00Z');
      const { api, unit_id } =
        kind === 'a new unit'
          ? await server.addResident(await server.addUnit(condominium))
          : await server.addResident(unit, { moved_in_on: null });
      await remote.update({ unit_id });
      const shown = { battery_pct: 15, low: true, last_alert_at: null };
      expect(await allItems(api, '/remotes')).toMatchObject([shown]);
      expect(await ok(api.get(`/remotes/${remote.id}`))).toMatchObject({
        ...shown,
        next_reminder_at: null,
        history: { readings: [], alerts: [] },
      });
    },
  );
});
