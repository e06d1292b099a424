// Records this version's migrations, and sample rows in their schema, for database/releases.test.ts.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { addDays, dayMs, dayOf, defaultTimeZone } from '@concierge/rules';
import { sql } from 'kysely';
import { addSampleData } from '../demo/addSampleData.ts';
import { sample } from '../demo/cast.ts';
import { ok, startTestServer } from './index.ts';
import { newPerson } from './signIns.ts';
import { picture } from './photos.ts';
import { migrationHashes, releasesFolder, rowsOf } from './releases.ts';

const rowsPerLeafTable = 8;

const server = await startTestServer();
await addSampleData(server, server.clock);
const ana = server.callerFor(await server.signIn(sample.ana.email));
await ok(ana.post('/panic', { lat: -23.55, lng: -46.63 }));
await ok(ana.post('/ws-tickets'));
const { items: visitors } = await ok(ana.get('/visitors'));
await ok(ana.post(`/visitors/${visitors.find(({ status }) => status === 'active').id}/passes`, {}));
const again = { valid_from: server.clock.now(), valid_until: new Date(Date.now() + dayMs) };
await ok(ana.patch(`/visitors/${visitors.find(({ status }) => status === 'expired').id}`, again));
const car = { plate: 'FRZ1A10', make: 'Fiat', model: 'Argo', color: 'Prata', type: 'car' };
await ok(ana.post('/vehicles', car, { 'draft-id': randomUUID() }));
const identifier = '+5511900000305';
await ok(ana.post('/me/contact/code', { identifier }));
await ok(ana.post('/me/contact/verify', { identifier, code: server.lastCode(identifier) }));
await ok(server.provider.post(`/condominiums/${sample.condominiumId}/gate-key`));
const { condominium, unit, resident } = await server.addHome({ resident: newPerson() });
const { serial } = await server.addRemote(unit);
await ok(server.reportBattery(condominium, [{ serial, battery_pct: 15 }]));
server.clock.set(`${addDays(dayOf(server.clock.now(), defaultTimeZone), 1)}T15:00:00Z`);
await server.runJob('battery-messages');
await ok(server.provider.patch(`/residents/${resident.id}`, { moved_out: true }));
await server.db
  .updateTable('photos')
  .set({ jpeg: await picture(8, 8).jpeg().toBuffer() })
  .execute();

// `people_to_pair` holds rows only during an upgrade.
const { rows: tables } = await sql`
  select relname as name, exists (select from pg_constraint where confrelid = pg_class.oid) as referenced
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace and relname !~ '^(kysely_|people_to_pair)'
  order by oid`.execute(server.db);

const lines = [{ migrations: migrationHashes }];
for (const { name, referenced } of tables) {
  const rows = await rowsOf(server.db, name);
  if (rows.length === 0) throw new Error(`Nothing fills ${name}. Add a row to the sample data, or above.`);
  const step = referenced ? 1 : Math.ceil(rows.length / rowsPerLeafTable);
  lines.push(...rows.filter((_, index) => index % step === 0).map((row) => ({ table: name, row })));
}
await server.close();

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
mkdirSync(releasesFolder, { recursive: true });
writeFileSync(
  new URL(`${version}.jsonl`, releasesFolder),
  lines.map((line) => `${JSON.stringify(line)}\n`).join(''),
);
console.log(`Froze ${version} at ${Object.keys(migrationHashes).at(-1)}, with ${lines.length - 1} rows.`);
