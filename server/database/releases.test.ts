import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { sample } from '../demo/cast.ts';
import { ok, startTestServer } from '../testing/index.ts';
import {
  migrationHashes,
  openReleasedDatabase,
  readRelease,
  releasesFolder,
  rowsOf,
} from '../testing/releases.ts';

/** Columns that a later migration moves or works out anew. Their feature's `upgrade.test.ts` checks the result. */
const reshaped = {
  '1.0.0': {
    residents: ['moved_in_on', 'earlier_move_ins', 'moved_out'],
    vehicles: ['left_behind'],
    visitors: ['host_left', 'person_id', 'person_name', 'person_key'],
    alerts: ['params'],
    access_logs: ['person_name', 'person_key'],
  },
  '1.1.0': {
    access_passes: ['resident_id'],
    stays: ['date_given', 'handover'],
    panic_events: ['reminders', 'remind_at'],
    alerts: ['params'],
  },
};

/** Derived from other tables, and made anew by a later migration. */
const derivedAgain = { '1.0.0': ['visits'] };

/** Folded into other tables. */
const dropped = ['battery_messages', 'saved_drafts'];

const renamed = { stays: 'residencies' };

describe.each(readdirSync(releasesFolder).map((file) => basename(file, '.jsonl')))(
  'release %s',
  (version) => {
    const { migrations, tables } = readRelease(version);
    const released = Object.entries(migrations);

    test('its migrations are unchanged, and newer ones come after them', () => {
      expect(
        Object.entries(migrationHashes).slice(0, released.length),
        'Add a new migration. Only before a version is released, refresh it with `npm run freeze`',
      ).toEqual(released);
    });

    test('its database opens in this server with every row intact', async () => {
      const server = await startTestServer({ database: await openReleasedDatabase(version) });
      onTestFinished(server.close);
      for (const [table, rows] of Object.entries(tables)) {
        if (derivedAgain[version]?.includes(table) || dropped.includes(table)) continue;
        const moved = reshaped[version]?.[table] ?? [];
        const kept = (row) =>
          Object.fromEntries(Object.entries(row).filter(([name]) => !moved.includes(name)));
        const migrated = await rowsOf(server.db, renamed[table] ?? table);
        expect(migrated, table).toHaveLength(rows.length);
        expect(migrated, table).toEqual(
          expect.arrayContaining(rows.map((row) => expect.objectContaining(kept(row)))),
        );
      }
      const ana = server.callerFor(await server.signIn(sample.ana.email));
      expect((await ok(ana.get('/remotes'))).items).not.toEqual([]);
    });
  },
);
