import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sample } from '../demo/cast.ts';
import { ok, openTestDatabase, startTestServer } from '../testing/index.ts';
import { migrationHashes, releasesFolder, rowsOf } from '../testing/releases.ts';
import { migrate } from './migrate.ts';
import { jsonb } from './sqlParts.ts';

describe.each(readdirSync(releasesFolder))('release %s', (file) => {
  const [{ migrations }, ...records] = readFileSync(new URL(file, releasesFolder), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const released = Object.entries(migrations);
  const tables = [...Map.groupBy(records, ({ table }) => table)].map(([table, list]) => [
    table,
    list.map(({ row }) => row),
  ]);

  test('its migrations are unchanged, and newer ones come after them', () => {
    expect(
      Object.entries(migrationHashes).slice(0, released.length),
      'Add a new migration. Only before a version is released, refresh it with `npm run freeze`',
    ).toEqual(released);
  });

  test('its database opens in this server with every row intact', async () => {
    const database = await openTestDatabase();
    await migrate(database.db, released.at(-1)[0]);
    for (const [table, rows] of tables)
      await sql`
        insert into ${sql.table(table)} overriding system value
        select * from jsonb_populate_recordset(null::${sql.table(table)}, ${jsonb(rows)})`.execute(
        database.db,
      );
    await sql`
      select setval(oid, 1000000) from pg_class
      where relkind = 'S' and relnamespace = 'public'::regnamespace`.execute(database.db);

    const server = await startTestServer({ database });
    onTestFinished(server.close);
    for (const [table, rows] of tables) {
      const migrated = await rowsOf(server.db, table);
      expect(migrated, table).toHaveLength(rows.length);
      expect(migrated, table).toEqual(
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
      );
    }
    const ana = server.callerFor(await server.signIn(sample.ana.email));
    expect((await ok(ana.get('/remotes'))).items).not.toEqual([]);
  });
});
