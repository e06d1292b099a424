import { expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { allItems, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

test('alerts that 1.0.0 left behind their messages and packages are brought up to date', async () => {
  const database = await openReleasedDatabase('1.0.0', ({ alerts, messages, packages }) => {
    const toAna = alerts.find(({ type }) => type === 'message');
    const about = ({ id, carrier }) => ({
      ...toAna,
      id: crypto.randomUUID(),
      type: 'package_arrived',
      ref_id: id,
      params: { carrier },
      once_key: `package ${id}`,
    });
    // Two were collected, one is waiting, and one is now another unit's.
    alerts.push(...packages.map(about));
    messages.find(({ id }) => id === toAna.ref_id).subject = 'Sem água na sexta';
  });
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  const inbox = await allItems(server.callerFor(await server.signIn(sample.ana.email)), '/alerts');
  expect(inbox.map(({ body }) => body).sort()).toEqual([
    'A package (Correios) is waiting for you at the concierge.',
    'Sem água na sexta',
    'The package (Jadlog) has been collected.',
    'The package has been collected.',
  ]);
});
