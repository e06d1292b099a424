import { validityOfDays } from '@concierge/rules';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const cpf = '52998224725';

/** Maria worked four hours on 10 March. */
async function setUp(document = '00000') {
  const home = await homeWithGate(server);
  const dates = validityOfDays('2026-03-01', '2026-03-25');
  const invite = (fields?) =>
    ok(home.api.post('/visitors', { name: 'Maria Souza', document, ...dates, ...fields }));
  const work = (who, day, hours = ['08', '12']) =>
    home.report(
      ['in', 'out'].map((direction, end) => ({
        ...who,
        direction,
        at: `2026-03-${day}T${hours[end]}:00`,
        gate: 'Portaria',
        method: 'face',
      })),
    );
  const maria = await invite();
  await work({ visitor_id: maria.id }, 10);
  const rows = () => allItems(home.api, '/visit-records/by-visitor');
  return {
    ...home,
    invite,
    work,
    maria,
    rows,
    edit: (changes) => ok(home.api.patch(`/visitors/${maria.id}`, changes)),
    hours: async () => (await rows()).map(({ name, minutes }) => `${name} ${minutes / 60}`),
  };
}

test('a corrected document keeps one person with her hours, her code and her links, and alerts nobody', async () => {
  const { api, get, scan, maria, edit, rows, hours } = await setUp();
  const { code } = await ok(api.post(`/visitors/${maria.id}/passes`, {}));
  const [{ person_id }] = await rows();
  for (const document of ['413368521', '00000', cpf]) {
    await edit({ name: 'MARIA SOUZA', document });
    expect(await hours()).toEqual(['MARIA SOUZA 4']);
    for (const id of [maria.id, person_id]) {
      expect(await get(`/visit-records/statement?visitor_id=${id}`)).toMatchObject({ days: 1, minutes: 240 });
      expect(await allItems(api, `/access-logs?visitor_id=${id}`)).toHaveLength(2);
    }
  }
  expect(await scan(code)).toMatchObject({ valid: true });
  expect(await allItems(api, '/alerts')).toHaveLength(1);
});

test('her other registrations follow, and join those that already had the right document', async () => {
  const { api, invite, work, report, event, maria, edit, hours } = await setUp();
  const [again, atTheGate] = [await invite(), await invite({ document: cpf })];
  await work({ visitor_id: again.id }, 11);
  await report([event(maria, 'in', '2026-03-12T08:00'), event(atTheGate, 'out', '2026-03-12T12:00')]);
  await edit({ document: cpf });
  expect(await hours()).toEqual(['Maria Souza 12']);
  expect((await allItems(api, '/visitors')).map(({ document }) => document)).toEqual([cpf, cpf, cpf]);
});

test('another Maria, whose document she was given by mistake, keeps it and her own hours', async () => {
  const { get, invite, work, edit, hours } = await setUp('413368521');
  const other = await invite({ name: 'Maria Lima' });
  await work({ visitor_id: other.id }, 11, ['08', '09']);
  await edit({ document: cpf });
  expect(await hours()).toEqual(['Maria Lima 1', 'Maria Souza 4']);
  expect(await get(`/visitors/${other.id}`)).toEqual(other);
});

test.each([
  ['413368521', 'Maria Souza 16'],
  ['00000', 'Maria Souza 12'],
])(
  'late reads find her by either document, and new ones by %s only if it is a real one',
  async (document, expected) => {
    const { work, edit, hours } = await setUp(document);
    await edit({ document: cpf });
    server.clock.set('2026-03-24T12:00-03:00');
    expect(await work({ document }, 10)).toMatchObject({ accepted: 0, ignored: 2 });
    await work({ document }, 11);
    await work({ document: cpf }, 12);
    await work({ document }, 23);
    expect(await hours()).toEqual([expected]);
  },
);

test('reads that arrive during the correction are hers', async () => {
  const { maria, work, edit, hours } = await setUp();
  const days = [11, 12, 13, 14].map((day) => work({ visitor_id: maria.id }, day));
  await Promise.all([...days, edit({ document: cpf })]);
  expect(await hours()).toEqual(['Maria Souza 20']);
});

test('a new document with another surname is someone else', async () => {
  const { edit, hours } = await setUp();
  await edit({ name: 'Maria Lima', document: cpf });
  expect(await hours()).toEqual(['Maria Souza 4', 'Maria Lima 0']);
});
