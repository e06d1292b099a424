import { expect, onTestFinished, test } from 'vitest';
import { sample } from '../../demo/cast.ts';
import { ok, startTestServer } from '../../testing/index.ts';
import { openReleasedDatabase } from '../../testing/releases.ts';

test('1.1.0: a mobile that was stored without its 9 gains it, and its owner signs in', async () => {
  const database = await openReleasedDatabase('1.1.0', ({ residents }) => {
    const ana = residents.find(({ id }) => id === sample.ana.id);
    ana.phone = ana.provided.phone = '+551171234567';
  });
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  const phone = '+5511971234567';
  const { residents } = await ok(server.callerFor(await server.signIn(phone)).get('/me'));
  expect(residents).toContainEqual(expect.objectContaining({ id: sample.ana.id, phone }));
});
