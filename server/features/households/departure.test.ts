import { describe, expect, test } from 'vitest';
import { allYear, column, householdTools } from '../../testing/households.ts';
import { allItems, homeWithGate, ok, openSocket } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const { provider } = server;
const { at, invite, codeFor, moveOut, addPerson, activeIn, settledHome } = householdTools(server);

describe('a household that leaves', () => {
  test.each([
    ['before the newcomer is added', '03-20T18:00'],
    ['while the newcomer is awaited', '03-22T10:00'],
    ['on the day of the move', '03-23T07:00'],
    ['a week late', '03-30T10:00'],
    ['60 days late', '05-22T23:00'],
  ])('takes its visitors, codes and car along, when that is recorded %s', async (_when, recorded) => {
    const home = await settledHome();
    const { unit, cleaner, nurse, oldGuest, car, scan } = home;
    let newcomer;
    const steps = {
      '03-21T09:00': async () => {
        newcomer = await addPerson(unit, 'Nina', '2026-03-23');
        await invite(newcomer, 'Movers');
        await ok(server.addVehicle(newcomer, { plate: 'NEW1234' }));
      },
      // The cleaner was not told, and comes once more.
      '03-23T09:00': () => home.stay(cleaner, '2026-03-23T08:00'),
      '03-23T10:00': () => home.addVisitor({ name: 'Plumber', ...allYear }),
      '03-23T20:00': () => server.runJob('plate-rotation'),
      [recorded]: () => moveOut(home.resident),
    };
    for (const time of Object.keys(steps).sort()) {
      at(time);
      await steps[time]();
    }
    at('05-23T12:00');

    expect(await activeIn(unit)).toEqual({ visitors: ['Movers', 'Plumber'], plates: ['NEW1234'] });
    expect(await column(provider, `/visitors?unit_id=${unit.id}&status=cancelled`, 'name')).toEqual([
      'Cleaner',
      'Nurse',
      'Old guest',
    ]);
    expect((await ok(provider.get(`/vehicles/${car.id}`))).status).toBe('removal_requested');
    for (const code of home.codes) expect(await scan(code)).toEqual({ valid: false, reason: 'cancelled' });

    const { api } = newcomer;
    expect(await column(api, '/visitors', 'name')).toEqual(['Movers', 'Plumber']);
    expect(await column(api, '/vehicles', 'plate')).toEqual(['NEW1234']);
    expect(await column(api, '/access-logs', 'person_name')).toEqual(['Cleaner']);
    expect(await column(api, '/visit-records/by-visitor', 'name')).toEqual(['Cleaner', 'Movers', 'Plumber']);
    for (const path of [
      ...[cleaner, nurse, oldGuest].map(({ id }) => `/visitors/${id}`),
      `/vehicles/${car.id}`,
    ])
      expect((await api.get(path)).status, path).toBe(404);
    const inbox = await ok(api.get('/alerts'));
    expect(inbox.unread_count).toBe(inbox.items.length);
    expect(inbox.items.flatMap(({ type, title, body }) => (type === 'message' ? [] : title + body))).toEqual([
      expect.stringMatching(/NEW-?1234/),
      expect.stringContaining('Plumber'),
    ]);
  });

  test('is one household though its members go one by one, and what they added late goes too', async () => {
    const { unit, resident } = await settledHome();
    const partner = await addPerson(unit, 'Bruno', '2018-05-01');
    at('03-23T09:00');
    const newcomer = await addPerson(unit, 'Nina', '2026-03-22');
    await invite(resident, 'Late guest');
    await ok(server.addVehicle(partner, { plate: 'OLD5678' }));
    await moveOut(resident);
    expect(await activeIn(unit)).toEqual({
      visitors: ['Nurse', 'Old guest'],
      plates: ['OLD1233', 'OLD5678'],
    });
    await moveOut(partner);
    expect(await activeIn(unit)).toEqual({ visitors: [], plates: [] });
    for (const list of ['/visitors', '/vehicles']) expect(await allItems(newcomer.api, list)).toEqual([]);
    expect(await column(newcomer.api, '/alerts', 'type')).toEqual(['message', 'message']);
  });

  test('cannot be let in again by new dates from the gate', async () => {
    const { resident, oldGuest, unit } = await settledHome();
    at('03-25T09:00');
    await moveOut(resident);
    expect(await oldGuest.update(allYear)).toMatchObject({ status: 'cancelled' });
    expect((await activeIn(unit)).visitors).toEqual([]);
  });

  test('is never left behind by two who move to other condominiums at once', async () => {
    const { unit, resident } = await settledHome();
    const leavers = [resident, await addPerson(unit, 'Bruno', '2015-01-01')];
    const units = [(await server.addHome()).unit, (await server.addHome()).unit];
    await Promise.all(
      leavers.map(({ id }, n) => ok(provider.patch(`/residents/${id}`, { unit_id: units[n].id }))),
    );
    expect(await activeIn(unit)).toEqual({ visitors: [], plates: [] });
  });
});

describe('a handover within one day', () => {
  test.each([
    ['the move-out, then the newcomer', '03-23T12:00', '03-23T13:00'],
    ['the newcomer, then the move-out', '03-23T18:00', '03-23T13:00'],
    ['the newcomer, and the move-out days later', '03-27T10:00', '03-23T13:00'],
    ['a newcomer who was awaited', '03-23T12:00', '03-21T10:00'],
    ['a newcomer who is added days later', '03-23T12:00', '03-26T10:00'],
  ])('shows the afternoon and not the morning: %s', async (_order, movedOut, added) => {
    const home = await homeWithGate(server);
    const { condominium, unit } = home;
    const remote = await server.addRemote(unit);
    const happen = async (name, battery_pct) => {
      const now = server.clock.now().toISOString();
      const valid_until = new Date(Date.parse(now) + 3_600_000).toISOString();
      await home.stay(await home.addVisitor({ name, valid_from: now, valid_until }), now);
      await server.put('packages', { unit_id: unit.id, carrier: name });
      const message = { sender_role: 'doorman', subject: name, body: 'Na portaria.' };
      await server.put('messages', { condominium_id: condominium.id, unit_id: unit.id, ...message });
      await ok(server.reportBattery(condominium, [{ serial: remote.serial, at: now, battery_pct }]));
    };
    let newcomer;
    const steps = {
      '03-23T08:00': () => happen('Morning', 61),
      '03-23T15:00': () => happen('Afternoon', 60),
      [movedOut]: () => moveOut(home.resident),
      [added]: async () => (newcomer = await addPerson(unit, 'Nina', '2026-03-23')),
    };
    for (const time of Object.keys(steps).sort()) {
      at(time);
      await steps[time]();
    }
    at('03-28T12:00');

    const { api } = newcomer;
    const day = 'from=2026-03-23&to=2026-03-23';
    for (const path of [
      ...['/visitors', '/packages', '/messages', `/access-logs?${day}`, `/visit-records?${day}`],
      ...[`/visit-records/by-visitor?${day}`, `/visit-records/export?format=csv&${day}`],
    ]) {
      const reply = await ok(api.get(path));
      const text = Buffer.isBuffer(reply) ? String(reply) : JSON.stringify(reply);
      expect.soft(text, path).toContain('Afternoon');
      expect.soft(text, path).not.toContain('Morning');
    }
    expect(await ok(api.get(`/visit-records/summary?${day}`))).toMatchObject({
      visits: 1,
      history_from: '2026-03-23',
    });
    expect((await ok(api.get(`/remotes/${remote.id}`))).history.readings).toMatchObject([
      { battery_pct: 60 },
    ]);
    expect(JSON.stringify(await allItems(api, '/alerts'))).not.toContain('Morning');
  });

  test("hides the morning from the newcomer's partner too, who is added days later", async () => {
    const { unit, resident, stay } = await homeWithGate(server);
    await stay('Morning', '2026-03-20T08:00');
    await addPerson(unit, 'Nina', null);
    at('03-22T12:00');
    await stay('Afternoon', '2026-03-20T15:00');
    const { api } = await addPerson(unit, 'Otto', '2026-03-20');
    await moveOut(resident);
    expect(await allItems(api, '/access-logs')).toMatchObject([{ person_name: 'Afternoon' }]);
  });

  test("alerts nobody of the morning's package, and takes back an alert that came too soon", async () => {
    const { unit, resident } = await homeWithGate(server);
    const { api } = await addPerson(unit, 'Nina', null);
    const logMorningPackage = () =>
      server.put('packages', { unit_id: unit.id, received_at: '2026-03-20T08:00' });
    await logMorningPackage();
    expect(await allItems(api, '/alerts')).toHaveLength(1);
    await moveOut(resident);
    await logMorningPackage();
    expect(await ok(api.get('/alerts'))).toMatchObject({ items: [], unread_count: 0 });
  });

  test('is not what happens when someone joins a household, who sees that whole day', async () => {
    const { unit, stay } = await homeWithGate(server);
    await stay('Morning', '2026-03-20T08:00');
    expect(await allItems((await addPerson(unit, 'Nina', null)).api, '/access-logs')).toHaveLength(1);
  });
});

describe('one of two residents who leaves', () => {
  test.each([
    ['who came with them', '2015-01-01'],
    ['who joined 61 days ago', '2026-01-18'],
  ])('takes only their own visitors and codes from a partner %s', async (_who, since) => {
    const { unit, resident, scan, codes, cleaner } = await settledHome();
    const partner = await addPerson(unit, 'Bruno', since);
    const teacher = await invite(partner, 'Teacher');
    const [shownToLeaver, shownToPartner] = [
      await codeFor(resident, teacher),
      await codeFor(partner, teacher),
    ];
    await moveOut(resident);

    expect(await activeIn(unit)).toEqual({
      visitors: ['Nurse', 'Old guest', 'Teacher'],
      plates: ['OLD1233'],
    });
    for (const code of [...codes, shownToLeaver]) expect(await scan(code)).toMatchObject({ valid: false });
    expect(await scan(shownToPartner)).toMatchObject({ valid: true });
    expect(await ok(partner.api.get(`/visitors/${cleaner.id}`))).toMatchObject({ status: 'cancelled' });
    expect(await column(partner.api, '/vehicles', 'plate')).toEqual(['OLD1233']);
  });

  test('leaves no expired visitor whom new dates would let in', async () => {
    const { unit, resident } = await homeWithGate(server);
    const partner = await addPerson(unit, 'Bruno', '2015-01-01');
    const guest = await invite(resident, 'Guest', { ...allYear, valid_until: '2026-03-21T00:00' });
    at('03-22T09:00');
    await moveOut(resident);
    expect((await partner.api.patch(`/visitors/${guest.id}`, allYear)).body.code).toBe('visitor_cancelled');
  });
});

test("a departure closes the leaver's socket, and tells the open apps of those who remain", async () => {
  const { unit, resident } = await settledHome();
  const newcomer = await addPerson(unit, 'Nina', '2026-03-15');
  const partner = await addPerson(unit, 'Bruno', '2015-01-01');
  const listen = async ({ api }) => {
    const opened = await openSocket(`${server.url}/ws?token=${(await ok(api.post('/ws-tickets'))).ticket}`);
    await expect.poll(() => opened.frames).toContainEqual({ type: 'ready' });
    return opened;
  };
  const [leaving, staying] = [await listen(resident), await listen(newcomer)];
  const topics = () => new Set(staying.frames.flatMap((frame) => frame.topics ?? []));

  await moveOut(resident);
  expect(await leaving.closed).toBe(4403);
  await expect.poll(topics).toEqual(new Set(['visitors', 'messages', 'housemates']));
  await moveOut(partner);
  await expect.poll(() => [...topics()]).toEqual(expect.arrayContaining(['vehicles', 'alerts', 'passages']));
  staying.socket.close();
});

test('loading old records raises no alerts', async () => {
  const { condominium, unit, api, addVisitor } = await homeWithGate(server);
  await addVisitor({ valid_until: '2026-03-19T00:00' });
  await server.put('packages', {
    unit_id: unit.id,
    received_at: '2026-03-18T10:00',
    picked_up_at: '2026-03-18T19:00',
  });
  const message = { sender_role: 'manager', subject: 'Água', body: 'Sem água.', sent_at: '2026-03-13T11:00' };
  await server.put('messages', { condominium_id: condominium.id, ...message });
  expect(await allItems(api, '/alerts')).toEqual([]);
});
