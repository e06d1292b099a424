import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';
import { saveMessage } from './saveMessage.ts';

const server = await serverForFile();
const { condominium } = await server.addHome();
const rows = Array.from(
  { length: 229 },
  (_, n) => `Casa ${n},Rui Prado,RG${500_000 + n},rui${n}@example.com`,
);
const csv = ['unidade,nome,documento,email', ...rows].join('\n');
await ok(server.provider.post(`/condominiums/${condominium.id}/roster`, { csv, moved_in_on: '2020-01-01' }));

const message = {
  condominium_id: condominium.id,
  sender_role: 'manager',
  subject: 'Water',
  body: 'Off today.',
};
const put = (id, changes?) => ok(server.provider.put(`/messages/${id}`, { ...message, ...changes }));

async function alerted(id) {
  const alerts = await server.db.selectFrom('alerts').selectAll().where('ref_id', '=', id).execute();
  expect(new Set(alerts.map(({ resident_id }) => resident_id)).size).toBe(alerts.length);
  return alerts.map(({ params }) => params.subject);
}

test('a message to many units has alerted each resident once when it is answered, even if sent twice at once', async () => {
  const id = randomUUID();
  await Promise.all([put(id), put(id)]);
  expect(await alerted(id)).toEqual(Array(230).fill('Water'));
});

test.each([
  ['the job', 'Water', () => server.runJob('finish-message-alerts')],
  ['a correction', 'Gas', (id) => put(id, { subject: 'Gas' })],
])('when a server stops halfway through the alerts, %s finishes them', async (_who, subject, finish) => {
  const id = randomUUID();
  await server.db.transaction().execute((tx) => saveMessage(tx, id, message, server.clock.now()));
  expect(await alerted(id)).toHaveLength(100);
  await finish(id);
  expect(await alerted(id)).toEqual(Array(230).fill(subject));
});
