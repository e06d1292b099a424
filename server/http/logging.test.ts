import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ok, openSocket, testProviderKey } from '../testing/index.ts';
import { serverForFile } from '../testing/suite.ts';
import { gateOf } from '../testing/visits.ts';

const server = await serverForFile();

test('failures are logged with their route and cause, and with no token, code, document or location', async () => {
  const home = await server.addHome();
  const { api, resident } = home;
  const visitor = await gateOf(server, home).addVisitor({
    document: 'RG987654',
    valid_until: '2099-01-01T00:00',
  });
  const pass = await ok(api.post(`/visitors/${visitor.id}/passes`, {}));
  await ok(server.anyone.post('/auth/code', { identifier: resident.email }));
  const code = server.lastCode(resident.email);

  // The worst kinds of database error: one quotes the whole row in its message, the other in its detail.
  await sql`
    create function quote_row() returns trigger language plpgsql
    as 'begin perform new::text::uuid; return new; end'`.execute(server.db);
  for (const table of ['visitors', 'access_passes', 'sessions'])
    await sql`
      create trigger fail before insert or update on ${sql.table(table)}
      for each row execute function quote_row()`.execute(server.db);
  await sql`alter table panic_events add check (lat is null)`.execute(server.db);

  const replies = [
    await api.post('/panic', { lat: -23.561414, lng: -46.655882 }),
    await api.delete(`/visitors/${visitor.id}?document=RG987654`),
    await server.provider.post(`/condominiums/${home.condominium.id}/passes/validate`, { code: pass.code }),
    await server.anyone.post('/auth/verify', { identifier: resident.email, code }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([500, 500, 500, 500]);
  await sql`alter table sessions rename to gone`.execute(server.db);
  await expect(openSocket(`${server.url}/ws?token=${resident.token}`)).rejects.toThrow('500');

  expect(server.logs.map((line) => JSON.parse(line))).toMatchObject([
    { req: { url: '/panic' }, err: { code: '23514' } },
    { req: { url: '/visitors/:id' }, err: { message: 'invalid input syntax for type uuid: "…"' } },
    {},
    {},
    { req: { url: '/ws' } },
  ]);
  const log = server.logs.join('').replace(/"(time|pid)":\d+/g, '');
  for (const secret of [
    resident.token,
    testProviderKey,
    code,
    pass.code,
    'RG987654',
    '23.5614',
    resident.email,
  ])
    expect(log).not.toContain(secret);
});

test('a message that floods is written 100 times and then once a minute, with a count, and hides no other', () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => now.mockRestore());
  server.logs.length = 0;
  for (let count = 0; count < 5_000; count++) server.app.log.error(`flood ${count}`);
  server.app.log.error('another');
  expect(server.logs).toHaveLength(101);
  now.mockReturnValue(61_000);
  for (let count = 0; count < 10; count++) server.app.log.error('flood 0');
  expect(
    server.logs
      .splice(0)
      .slice(101)
      .map((line) => JSON.parse(line)),
  ).toMatchObject([{ left_out: 4_900 }]);
  for (let alarm_id = 0; alarm_id < 150; alarm_id++)
    server.app.log.error({ alarm_id }, 'panic alarm unanswered');
  expect(server.logs).toHaveLength(150);
});
