import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { allItems, ok, postgresUrl } from '../testing/index.ts';
import { formOf, picture } from '../testing/photos.ts';
import { byPhone, prepareServe, runCli, scratchFolder, startServe } from '../testing/process.ts';
import { newPerson } from '../testing/signIns.ts';
import { gateOf } from '../testing/visits.ts';

/** PostgreSQL outlives the server, so a few rounds show as much there. */
const rounds = postgresUrl ? 3 : 20;

test(
  `${rounds} rounds of kill -9 under mixed writes lose none that was acknowledged`,
  { timeout: 400_000 },
  async () => {
    const setup = await prepareServe();
    let server = await startServe(setup);
    const home = await server.addHome({ resident: byPhone() });
    const api = () => server.callerFor(home.resident.token);
    // A resident may send only 40 photos a day, so several take turns.
    const senders = [home.resident];
    while (senders.length < 10) senders.push((await server.addHome({ resident: newPerson() })).resident);
    let photosSent = 0;
    const photo = await picture().jpeg().toBuffer();

    /** Each makes one write, and gives what its list must show from then on. */
    const writers = {
      async '/visitors'() {
        const valid_until = new Date(Date.now() + 86_400_000);
        const visitor = {
          name: 'João',
          document: 'RG12345',
          valid_from: new Date(),
          valid_until,
          recurring: false,
        };
        return { id: (await ok(api().post('/visitors', visitor))).id };
      },
      async '/access-logs'() {
        const gate = gateOf(server, home);
        const person_name = randomUUID();
        await gate.report([gate.event(person_name, 'in', new Date())]);
        return { person_name };
      },
      async '/alerts'() {
        const { id, serial } = await server.addRemote(home.unit);
        await ok(server.reportBattery(home.condominium, [{ serial, at: new Date(), battery_pct: 15 }]));
        return { ref_id: id };
      },
      async '/occurrences'() {
        const form = formOf({
          type: 'complaint',
          subject: 'Barulho',
          body: 'Obra fora de hora.',
          photos: photo,
        });
        const { token } = senders[photosSent++ % senders.length];
        const { id, photos } = await ok(server.callerFor(token).post('/occurrences', form));
        return { id, photos };
      },
    };

    const acknowledged = Object.fromEntries(Object.keys(writers).map((list) => [list, []]));
    for (let round = 0; round < rounds; round++) {
      let untilKill = 10 + ((round * 7) % 13);
      await Promise.all(
        Object.entries(writers).map(async ([list, write]) => {
          try {
            for (;;) {
              acknowledged[list].push(await write());
              if (--untilKill === 0) server.stop('SIGKILL');
            }
          } catch (error) {
            if (untilKill > 0) throw error;
          }
        }),
      );
      await server.ended;
      server = await startServe(setup);
    }

    const occurrences = [];
    for (const sender of senders.map(({ token }) => server.callerFor(token)))
      for (const occurrence of await allItems(sender, '/occurrences')) {
        await ok(sender.get(occurrence.photos[0]));
        occurrences.push(occurrence);
      }
    for (const [list, writes] of Object.entries(acknowledged)) {
      expect(writes, list).not.toEqual([]);
      expect(list === '/occurrences' ? occurrences : await allItems(api(), list)).toEqual(
        expect.arrayContaining(writes.map((write) => expect.objectContaining(write))),
      );
    }
  },
);

test.skipIf(postgresUrl)(
  'a first start that is killed while it writes its folder starts cleanly the next time',
  async () => {
    const setup = await prepareServe({ newFolder: true });
    const folder = setup.settings.CONCIERGE_DATA_DIR;
    const first = runCli(['serve'], setup.settings);
    await expect
      .poll(() => existsSync(join(folder, 'postgres.partial/PG_VERSION')), { timeout: 60_000, interval: 5 })
      .toBe(true);
    await first.stop('SIGKILL');

    await (await startServe(setup)).addCondominium();
    expect(readdirSync(folder).filter((name) => name.startsWith('postgres'))).toEqual(['postgres']);
  },
);

test.skipIf(postgresUrl)(
  'a disk that fails ends the process with one line, and what was acknowledged survives',
  async () => {
    const setup = await prepareServe();
    const kept = [];
    for (const FAILING_CALL of ['writeSync', 'fsyncSync']) {
      const FAIL_AFTER = join(scratchFolder(), 'full');
      const NODE_OPTIONS = `--import=${new URL('../testing/failingDisk.ts', import.meta.url)}`;
      const server = await startServe({
        ...setup,
        settings: { ...setup.settings, NODE_OPTIONS, FAILING_CALL, FAIL_AFTER },
      });
      kept.push((await server.addCondominium()).id);
      writeFileSync(FAIL_AFTER, '');
      await expect(server.addCondominium()).rejects.toThrow();
      expect(await server.ended).toEqual({
        code: 1,
        output: expect.stringMatching(/\nCONCIERGE_DATA_DIR: .* disk .*\n$/),
      });
    }
    const listed = await allItems((await startServe(setup)).provider, '/condominiums');
    expect(listed.map(({ id }) => id)).toEqual(expect.arrayContaining(kept));
  },
);
