import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { allItems, homeWithGate } from '../../../testing/index.ts';
import { serverForFile } from '../../../testing/suite.ts';

const server = await serverForFile();
const portuguese = { 'accept-language': 'pt-BR' };
const pagesOf = async (file) => (await extractText(new Uint8Array(file))).text;

/** Ten-minute visits, half an hour apart, written directly since ingest has tests of its own. */
const addVisits = (visitor, count) =>
  sql`insert into visits
    select gen_random_uuid(), unit_id, id, person_id, name, at, at + interval '10 minutes', true, false, 'A', 'qr', 'A', 'qr'
    from (select * from visitors where id = ${visitor.id}) as visitor, generate_series(1, ${count}::int) as step, lateral (select '2026-03-20Z'::timestamptz - step * interval '30 minutes' as at) as time`.execute(
    server.db,
  );

test('the CSV suits Excel in each language, and names stay text', async () => {
  const { api, get, addVisitor, stay } = await homeWithGate(server);
  await stay(await addVisitor({ name: '=1+1' }), '2026-03-11T01:30Z', '2026-03-12T01:31Z');
  await stay(await addVisitor({ name: 'Zé; "Gás",=2' }), '2026-03-09T10:00');
  const { headers, body } = await api.get('/visit-records/export?format=csv&from=2026-03-01', portuguese);
  expect(headers.get('content-disposition')).toBe('attachment; filename="visitas_2026-03-01_2026-03-20.csv"');
  expect(body.toString().split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffVisitante;Chegada;Saída;Minutos;/),
    expect.stringContaining(
      "'=1+1;2026-03-10 22:30;2026-03-11 22:31;;Saiu;Portaria social;QR code;Portaria social;QR code;Mais de 24 h;1441;1441;",
    ),
    '"Zé; ""Gás"",=2";2026-03-09 10:00;;;Sem saída registrada;Portaria social;QR code;;;;;;',
    '',
  ]);
  expect(parse(await get('/visit-records/export?view=visitors'), { bom: true, columns: true })).toMatchObject(
    [
      { Visitor: "'=1+1", Visits: '1', Minutes: '', 'Minutes in stays over 24 h': '1441' },
      { Visitor: 'Zé; "Gás",=2', Minutes: '', 'Visits without an exit': '1' },
    ],
  );
});

test('the PDF has the unit, range, totals, every row and page numbers, with names intact', async () => {
  const { get, addVisitor, stay } = await homeWithGate(server, { resident: { moved_in_on: '2026-03-05' } });
  const names = ['Conceição', 'Łukasz Nguyễn', 'Ольга', 'Σοφία'];
  for (const name of names) await stay(await addVisitor({ name }), '2026-03-20T10:00');
  await addVisits(await addVisitor({ name: 'Diarista' }), 60);

  const pages = await pagesOf(await get('/visit-records/export?format=pdf&from=2026-03-01', portuguese));
  for (const text of [
    'Residencial Aurora · Bloco B 304',
    '5 de março de 2026 – 20 de março de 2026',
    'Visitas\n64',
    '10 h',
    'O histórico começa',
    ...names,
  ])
    expect(pages[0]).toContain(text);
  expect(pages.join().match(/Diarista/g)).toHaveLength(60);
  expect(pages.map((page) => /Página \d de \d/.exec(page)[0])).toEqual(
    [1, 2, 3].map((n) => `Página ${n} de 3`),
  );

  expect((await pagesOf(await get('/visit-records/export?format=pdf&view=visitors')))[0]).toMatch(
    /Diarista Expired 19 Mar 2026, 20:30 2 60 10 h/,
  );
  expect((await pagesOf(await get('/visit-records/export?format=pdf&q=nobody')))[0]).toContain(
    'No visits in this period.',
  );
});

test('both files carry the figures and notes of the screen, and say who is inside only for a range with today', async () => {
  const { get, addVisitor, stay, event, report } = await homeWithGate(server);
  const maria = await addVisitor({ name: 'Maria' });
  await stay(maria, '2026-03-09T19:00', '2026-03-10T07:00');
  await stay(maria, '2026-03-11T08:00');
  await stay(maria, '2026-03-20T08:00');
  await stay(await addVisitor({ name: 'Hóspede' }), '2026-03-10T08:00', '2026-03-12T10:00');
  await stay(await addVisitor({ name: 'Tia', valid_until: '2026-04-01T00:00' }), '2026-03-08T10:00');
  await report([
    event(await addVisitor({ name: 'Rui' }), 'out', '2026-03-12T17:00'),
    event('Entregador', 'in', '2026-03-12T12:00', { method: 'operator' }),
  ]);
  const file = (format, view) =>
    get(`/visit-records/export?from=2026-03-10&to=2026-03-15&format=${format}&view=${view}`);
  const csv = async (view) => parse(await file('csv', view), { bom: true, columns: true });
  const pdf = async (view) => (await pagesOf(await file('pdf', view)))[0].replaceAll('\n', ' ');

  for (const view of ['visits', 'visitors']) {
    const [about, page] = [(await csv(view))[0]['About this report'], await pdf(view)];
    for (const said of [
      /Visits:? 3/,
      /Total time:? 7 h/,
      /Typical stay:? 31 h/,
      /4 days to check/,
      /1 visit began before the period/,
      /leaves out 1 visit with no exit, 1 exit with no entry and 50 h from 1 stay over 24 h/,
      /1 visit counts only its time inside/,
      /let in 1 person by name alone/,
    ]) {
      expect(about).toMatch(said);
      expect(page).toMatch(said);
    }
    expect(about + page).not.toMatch(/Inside now|Active|Expired/);
    expect(String(await get(`/visit-records/export?view=${view}`))).toContain(
      'Inside now: Maria, since 20 Mar 2026, 08:00',
    );
  }
  expect((await csv('visits')).at(-1)).toMatchObject({
    Minutes: '420',
    'Minutes of the whole stay': '720',
    Note: 'Began before the period · 7 h in this period',
  });
  expect(await pdf('visits')).toContain('7 h of 12 h');
  expect(await csv('visitors')).toMatchObject([
    { Visitor: 'Maria', Days: '1', Minutes: '420', 'Days to check': '1', Status: '', 'Inside since': '' },
    { Visitor: 'Hóspede', Minutes: '', 'Minutes in stays over 24 h': '3000' },
    { Visitor: 'Rui', Attendance: 'Came', 'Exits without an entry': '1' },
    {
      Visitor: 'Tia',
      Attendance: 'No exit recorded',
      Note: 'Entered on 8 Mar 2026, 10:00, no exit recorded.',
    },
  ]);
});

test.each([
  ['from=2026-02-01&to=2026-02-28', 'visits_2026-02-01_2026-02-28.pdf', '1 February 2026 – 28 February 2026'],
  ['to=2026-02-28', 'visits_2026-02-28.pdf', 'Until 28 February 2026'],
  ['from=2026-02-01&to=2026-03-05', 'visits_2026-03-05_2026-03-05.pdf', '5 March 2026'],
])('%s, before moving in, gets a sensible heading and file name', async (range, name, period) => {
  const { api } = await homeWithGate(server, { resident: { moved_in_on: '2026-03-05' } });
  const { headers, body } = await api.get(`/visit-records/export?format=pdf&${range}`);
  expect(headers.get('content-disposition')).toContain(`"${name}"`);
  const [page] = await pagesOf(body);
  expect(page.split('\n')).toContain(period);
  expect(page).toContain('History starts on 5 March 2026');
});

test('PDFs share their fonts, and each still holds its own text', async () => {
  // The first name is drawn from the glyphs of the second, with accents on top.
  for (const name of ['Ǩǩ Ẑẑ', 'Kk Zz']) {
    const { get, addVisitor, stay } = await homeWithGate(server);
    await stay(await addVisitor({ name }), '2026-03-20T10:00');
    expect((await pagesOf(await get('/visit-records/export?format=pdf')))[0]).toContain(name);
  }
});

test('20,000 visits page and export without a repeat or a gap, and past 50,000 the export is refused', async () => {
  const { api, get, addVisitor, stay, event, report } = await homeWithGate(server);
  const visitor = await addVisitor();
  await addVisits(visitor, 20_000);
  const arrivals = (await allItems(api, '/visit-records?limit=200')).map(({ arrived_at }) =>
    Date.parse(arrived_at),
  );
  expect(arrivals).toEqual(
    Array.from({ length: 20_000 }, (_, step) => Date.UTC(2026, 2, 20, 0, -30 * (step + 1))),
  );

  // Each request adds a visit to the first page and one to the last, so a file from one moment has an even count.
  const late = await addVisitor();
  const exporting = get('/visit-records/export');
  for (const hour of [10, 11, 12, 13, 14, 15])
    await report([event(late, 'in', `2026-03-19T${hour}:00`), event(late, 'in', `2020-01-01T${hour}:00`)]);
  const rows = parse(await exporting, { from_line: 2 });
  expect(rows.length).toBeGreaterThanOrEqual(20_000);
  expect(rows.length % 2).toBe(0);

  await addVisits(await addVisitor(), 50_000 - 20_012);
  expect((await get('/visit-records/export')).toString().split('\r\n')).toHaveLength(50_002);
  await stay(late, '2026-03-20T10:00');
  expect(await api.get('/visit-records/export?format=pdf')).toMatchObject({
    status: 413,
    body: { message: 'The report has more than 50,000 rows. Choose a shorter period.' },
  });
});
