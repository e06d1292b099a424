import { addDays, mayBeOneName, validityOfDays } from '@concierge/rules';
import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { allItems, homeWithGate, ok } from '../../testing/index.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const december = 'from=2025-12-01&to=2025-12-31';
const on = (time) => `2025-12-${time}`;
const pagesOf = async (file) => (await extractText(new Uint8Array(file))).text;

async function setUp(fields = {}) {
  const home = await homeWithGate(server);
  const details = {
    name: 'Maria das Graças Souza',
    document: '413368521',
    recurring: true,
    ...validityOfDays('2025-11-01', '2026-06-30'),
    ...fields,
  };
  const maria = await ok(home.api.post('/visitors', details));
  return {
    ...home,
    details,
    maria,
    byName: (name, at) => home.report([home.event(name, 'in', at, { method: 'operator' })]),
    statement: (range = december) => home.get(`/visit-records/statement?visitor_id=${maria.id}&${range}`),
    file: (format, language = 'en') =>
      home.api.get(
        `/visit-records/export?view=statement&visitor_id=${maria.id}&format=${format}&${december}`,
        { 'accept-language': language },
      ),
  };
}

const brief = ({ rows }) =>
  rows.map(({ date, counted, minutes, check }) => [date.slice(8), counted, minutes, ...check]);

async function eightDays() {
  const home = await setUp();
  for (const day of ['01', '04', '11', '15', '22', '29'])
    await home.stay(home.maria, on(`${day}T08:00`), on(`${day}T16:00`));
  await home.report([home.event(home.maria, 'out', on('08T16:05'))]);
  await home.byName('Maria das Graças', on('18T08:02'));
  return home;
}

test('a lost entry counts, and it and a day by name alone are to check, in every report', async () => {
  const { api, get, statement } = await eightDays();
  const totals = { name: 'Maria das Graças Souza', days: 7, minutes: 2880, days_to_check: 2 };
  expect(await statement()).toMatchObject({ ...totals, last_visit_on: on('29') });
  expect(brief(await statement())).toEqual([
    ['01', true, 480],
    ['04', true, 480],
    ['08', true, 0, 'no_entry'],
    ['11', true, 480],
    ['15', true, 480],
    ['18', false, 0, 'name_only'],
    ['22', true, 480],
    ['29', true, 480],
  ]);
  expect((await get(`/visit-records/by-visitor?${december}`)).items).toMatchObject([totals]);
  expect(await get(`/visit-records/summary?${december}`)).toMatchObject({ days_to_check: 2 });
  expect(await allItems(api, `/visit-records/to-check?limit=1&${december}`)).toMatchObject([
    { date: on('18'), check: ['name_only'] },
    { date: on('08'), check: ['no_entry'] },
  ]);
});

test('the PDF and the CSV hold the same days, under her name', async () => {
  const { api, file, statement } = await eightDays();
  const { headers, body } = await file('pdf', 'pt-BR');
  expect(headers.get('content-disposition')).toContain(
    '"extrato_maria-das-gracas-souza_2025-12-01_2025-12-31.pdf"',
  );
  const [page, ...more] = await pagesOf(body);
  expect(more).toEqual([]);
  expect(page).toMatch(
    /Maria das Graças Souza\n.*\nDias\n7\nHoras\n48 h\nDias a conferir\n2\n.*pela portaria/,
  );
  expect(page).toMatch(
    /Qui, 4 dez 08:00 – 16:00 1 8 h\nSeg, 8 dez ____:____ – 16:05 Sem entrada registrada 1 –/,
  );
  expect(page).toMatch(/“Maria das Graças”, às 08:02[^]+Maria das Graças Souza Morador\(a\)/);

  const csv = parse((await file('csv')).body, { bom: true, columns: true });
  expect(csv.map((row) => [row.Date, row.Days === '1', Number(row.Minutes), row['To check'] !== ''])).toEqual(
    (await statement()).rows.map(({ date, counted, minutes, check }) => [
      date,
      counted,
      minutes,
      check.length > 0,
    ]),
  );
  expect(csv[2]).toMatchObject({ Weekday: 'Monday', 'In and out': '? – 16:05', Minutes: '' });
  expect(csv[0]['About this report']).toMatch(
    /^Maria das Graças Souza .*Days: 7 · Hours: 48 h · Days to check: 2/,
  );
  expect(await api.get('/visit-records/export?view=statement')).toMatchObject({
    status: 422,
    body: { fields: { visitor_id: expect.any(String) } },
  });
});

test('a month with no day off and a break at each lunch fits on one page, whatever the name holds', async () => {
  const { maria, report, event, file } = await setUp({ name: '=Zé "da" Silva/../x' });
  const reads = Object.entries({ '08:00': 'in', '12:00': 'out', '13:00': 'in', '17:00': 'out' });
  const days = Array.from({ length: 31 }, (_, index) => addDays(on('01'), index));
  await report(
    days.flatMap((day) => reads.map(([time, direction]) => event(maria, direction, `${day}T${time}`))),
  );
  const { headers, body } = await file('pdf');
  expect(headers.get('content-disposition')).toContain('"statement_ze-da-silva-x_2025');
  const pages = await pagesOf(body);
  expect(pages.map((page) => page.match(/08:00 – 12:00 · 13:00 – 17:00/g).length)).toEqual([31]);
  expect(parse((await file('csv')).body)[1].at(-1)).toMatch(/^'=Zé/);
});

test('a long name stays on one line, each page names her, and no line parts an entry from its exit', async () => {
  const name = 'Maria Aparecida das Graças Conceição de Albuquerque Nascimento';
  const { maria, report, event, file } = await setUp({ name });
  const days = Array.from({ length: 31 }, (_, index) => addDays(on('01'), index));
  const hours = [10, 11, 12, 13, 14, 15];
  await report(
    days.flatMap((day) => hours.map((hour) => event(maria, hour % 2 ? 'out' : 'in', `${day}T${hour}:00`))),
  );
  const [first, signed] = await pagesOf((await file('pdf')).body);
  expect(first).toContain(`${name}\nStatement`);
  expect(first).toContain('10:00 – 11:00 · 12:00 – 13:00\n14:00 – 15:00');
  expect(signed).toContain(`${name} · `);
});

test('a second exit after a night shift adds no day, also in a part of the period', async () => {
  const { maria, stay, report, event, statement } = await setUp();
  await stay(maria, on('10T19:00'), on('11T07:00'));
  await report([event(maria, 'out', on('11T07:30'))]);
  expect(await statement()).toMatchObject({ days: 1, minutes: 720 });
  expect(brief(await statement(`from=${on('11')}&to=${on('11')}`))).toEqual([['11', false, 420, 'no_entry']]);
});

test('a visit with no exit and both ends of a long stay are to check, with no hours', async () => {
  const { maria, stay, statement, file } = await setUp();
  await stay(maria, '2025-11-30T19:00', on('01T07:00'));
  await stay(maria, on('02T08:00'));
  await stay(maria, on('05T08:00'), on('08T16:00'));
  expect(brief(await statement())).toEqual([
    ['01', false, 420],
    ['02', true, 0, 'no_exit'],
    ['05', true, 0, 'long_stay'],
    ['08', false, 0, 'long_stay'],
  ]);
  const csv = parse((await file('csv')).body, { bom: true, columns: true });
  expect(csv.map((row) => row['In and out'])).toEqual([
    '19:00 (30 Nov) – 07:00',
    '08:00 – ?',
    '08:00 – 16:00 (8 Dec)',
    '? – 16:00',
  ]);
  expect(csv[0]['About this report']).toContain('leave out 80 h');
});

test.each([
  ['Maria', true],
  ['DONA MARIA SOUZA', true],
  ["Maria das Graças D'Ávila Souza", true],
  ['Maria Lima', false],
  ['Graças Souza', false],
  ['Mariana', false],
])('an operator lets in "%s"; that it may be her is %s', async (name, expected) => {
  const { details, byName, statement } = await setUp();
  await byName(name, on('18T08:00'));
  expect([(await statement()).days_to_check, mayBeOneName(name, details.name)]).toEqual([
    Number(expected),
    expected,
  ]);
});

test('a name says nothing outside her dates or on a day with a visit, and still fits after a new surname', async () => {
  const { api, maria, stay, byName, statement } = await setUp({ valid_from: on('10T00:00') });
  await stay(maria, on('11T08:00'), on('11T09:00'));
  for (const day of ['09', '11', '12']) await byName('Maria Souza', on(`${day}T10:00`));
  await ok(api.patch(`/visitors/${maria.id}`, { name: 'Maria Lima' }));
  expect(brief(await statement())).toEqual([
    ['11', true, 60],
    ['12', false, 0, 'name_only'],
  ]);
  expect(await allItems(api, '/access-logs?person=lima')).toMatchObject([
    { direction: 'out' },
    { direction: 'in' },
  ]);
});

test.each([
  ['came', validityOfDays(on('10'), on('10')), true],
  ['never came', validityOfDays(on('10'), on('10')), false],
  ['is still invited', {}, false],
])(
  "December's row and file of a guest who %s outlast a new pass, a visit today and cancelling",
  async (_who, dates, came) => {
    const { api, get, details, maria, stay } = await setUp(dates);
    if (came) await stay(maria, on('10T08:00'), on('10T16:00'));
    async function past() {
      const { items } = await get(`/visit-records/by-visitor?${december}`);
      const file = await get(`/visit-records/export?view=visitors&${december}`);
      return { rows: items.map((row) => ({ ...row, visitor_id: null })), file: String(file) };
    }
    const before = await past();
    expect(before.file).toContain(came ? 'Came' : 'No entry recorded');
    const again = await ok(
      api.post('/visitors', { ...details, ...validityOfDays('2026-03-20', '2026-03-21') }),
    );
    await stay(again, '2026-03-20T08:00');
    for (const { id } of [again, maria]) {
      expect(await past()).toEqual(before);
      await ok(api.delete(`/visitors/${id}`));
    }
    expect(await past()).toEqual(before);
    expect((await get('/visit-records/by-visitor?from=2026-03-21&to=2026-03-21')).items).toEqual([]);
  },
);
