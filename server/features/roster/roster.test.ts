import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { allItems, ok, testProviderKey } from '../../testing/index.ts';
import { runCli, scratchFolder } from '../../testing/process.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();
const example = readFileSync(new URL('../../../docs/examples/roster.csv', import.meta.url), 'utf8');

const load = (condominium, csv, options = {}) =>
  server.provider.post(`/condominiums/${condominium.id}/roster`, { csv, ...options });

/** What the condominium holds, as sorted lines of text. */
async function contents({ id }) {
  const [units, residents, remotes] = await Promise.all(
    ['units', 'residents', 'remotes'].map((list) =>
      allItems(server.provider, `/${list}?condominium_id=${id}`),
    ),
  );
  const place = (item) => units.find((unit) => unit.id === item.unit_id).label;
  return [
    ...units.map(({ label }) => label),
    ...residents.map((one) =>
      [place(one), one.name, one.document, one.email, one.phone, one.moved_in_on].join('|'),
    ),
    ...remotes.map((one) => [place(one), one.serial, one.label].join('|')),
  ].sort();
}

const exampleContents = [
  'Bloco C 101',
  'Bloco C 101|João Conceição|11122233301|joao@example.com|+5511900000101|2021-03-15',
  'Bloco C 101|Lúcia Conceição|11122233302|lucia@example.com|+5511900000102|2021-03-15',
  'Bloco C 101|RC-C1011|Carro',
  'Bloco C 101|RC-C1012|Moto',
  'Bloco C 102',
  "Bloco C 102|Márcio D'Ávila|01122233303||+5511900000103|2023-11-02",
  'Bloco C 102|RC-C1021|',
  'Bloco C 102|RC-C1022|',
  'Bloco C 103',
  'Bloco D 101',
  'Bloco D 101|Beatriz Guimarães|11122233304|beatriz@example.com||2025-02-28',
];

test.each([
  ['as shipped', example],
  ['with commas', example.replace('RC-C1021, RC-C1022', '"$&"').replaceAll(';', ',')],
  ['with tabs', example.replaceAll(';', '\t')],
  [
    'with a title, blank rows and CRLF',
    `sep=;\nMoradores, "2026";;\n\n${example.replaceAll('\n', '\n;;;\n')}`.replaceAll('\n', '\r\n'),
  ],
  [
    'with other headings',
    example.replace(
      /.*/,
      'BLOCO;Nº do Apto.;NAME;cpf;Email;Phone;Move-in date;Remote serial;remote_label;Battery type;Status',
    ),
  ],
  [
    'with full-width digits',
    example.replace('011.222.333-03', '1122233303').replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
  ],
  [
    'after a spreadsheet',
    example
      .replace('011.222.333-03', '1122233303')
      .replace('02/11/2023', '2/11/23 00:00')
      .replace('15/03/2021', '2021-03-15'),
  ],
])('the example loads the same %s, and again changes nothing', async (_name, csv) => {
  const condominium = await server.addCondominium();
  await ok(load(condominium, csv));
  expect(await ok(load(condominium, csv))).toMatchObject({
    units: { added: 0, changed: 0, unchanged: 4 },
    residents: { added: 0, changed: 0, unchanged: 4 },
    remotes: { added: 0, changed: 0, unchanged: 4 },
  });
  expect(await contents(condominium)).toEqual(exampleContents);
});

test('every bad row is listed with its line and cause, and nothing is loaded', async () => {
  const condominium = await server.addCondominium();
  const csv = `Moradores

Unidade;Nome;CPF;Telefone;Entrada;Controle
101;"Ana
Lima";11122233301;;;A1
102;Bia;1,11222E+10;;;
103;Caio;11122233303;98765-4321;12/31/2024;
-;Duda;11122233304;;;
101;Eva;11122233301;;;
105;;;;;a1
106;Gil;11122233306;;;;extra
107.0;#REF!;11122233307;;;
Total: 7`;
  expect((await load(condominium, csv)).body.fields).toEqual({
    'line 6': expect.stringMatching(/^CPF "1,11222E\+10": The spreadsheet turned/),
    'line 7': expect.stringMatching(/^Entrada "12\/31\/2024": .*day first.* Telefone .*area code/),
    'line 8': 'Unidade "-": This counts as blank. Fill it in.',
    'line 9': expect.stringContaining('Line 4 has the same unit and document with another name.'),
    'line 10': 'Line 4 has the same remote with another unit. Correct one of them.',
    'line 11': expect.stringContaining('more cells'),
    'line 12': expect.stringMatching(/^Unidade "107.0": The spreadsheet .* Nome: .* error #REF!/),
    'line 13': expect.stringContaining('looks like a note'),
  });
  expect(await contents(condominium)).toEqual([]);
});

test.each([
  ['', /is empty/],
  ['PK\x03\x04\0\0', /No header/],
  ['Unidade;Nome\n', /no rows/],
  ['Unidade;Nome\n101;"Ana\n', /Quote Not Closed/],
])('the file %j gets a message that names the cause', async (csv, cause) => {
  expect((await load(await server.addCondominium(), csv)).body.fields.file).toMatch(cause);
});

test('a row that needs a column which the file lacks says so', async () => {
  const { body } = await load(await server.addCondominium(), 'Unidade;CPF;Controle\n101;11122233344;R1');
  expect(body.fields).toEqual({ 'line 2': 'No name column: Add one, as this row needs it.' });
});

test.each([
  ['Lista conferida pelo síndico em 10/03/2026', /looks like a note/],
  ['TORRE B', /is a block, not a unit/],
  ['idem;Rui;11122233302', /Write the unit's number/],
  ['não tem;Rui;11122233302', /Write the unit's number/],
  ['?;Rui;11122233302', /Write the unit's number/],
])('the row %j makes no unit', async (row, cause) => {
  const { body } = await load(await server.addCondominium(), `Apto;Nome;CPF\n101;Ana;11122233301\n${row}`);
  expect(body.fields).toEqual({ 'line 3': expect.stringMatching(cause) });
});

test('vacant units may have names', async () => {
  const units = [
    '102',
    'Cobertura',
    'Casa do zelador',
    'Torre B 201',
    'Torre B201',
    'Edifício Ipê Amarelo 12',
  ];
  const { body } = await load(await server.addCondominium(), ['Apto;Nome', ...units].join('\n'));
  expect(body.units.added).toBe(units.length);
});

test('a total under the block column does not become a unit', async () => {
  const { body } = await load(await server.addCondominium(), `${example}Total;508`);
  expect(body.fields).toEqual({ 'line 7': expect.stringContaining('looks like a note') });
});

test('shared identifiers, missing dates and unread columns are pointed out', async () => {
  const csv = 'Unit,Name,Document,Email,Vaga\n1,Ana,11111,dona@example.com,7\n2,Bia,22222,DONA@example.com,8';
  const condominium = await server.addCondominium();
  const { notes } = await ok(load(condominium, csv));
  expect(notes).toEqual(
    expect.arrayContaining([
      expect.stringContaining('"Vaga"'),
      'dona@example.com signs in to several units: 1, 2.',
      expect.stringMatching(/^No move-in date.*\n1: Ana \(line 2\)\n2: Bia/),
    ]),
  );
  await ok(load(condominium, csv, { moved_in_on: '01/02/2020' }));
  expect(await contents(condominium)).toContain('1|Ana|11111|dona@example.com||2020-02-01');
});

test("an import keeps a resident's edits, a move-out, and what its own cells leave blank", async () => {
  const { condominium, unit, resident, api } = await server.addHome();
  const gone = await server.addResident(unit, { name: 'Zé', document: '99999' });
  await gone.update({ moved_out: true });
  await ok(api.patch('/me', { name: 'Aninha' }));
  const reply = await ok(
    load(
      condominium,
      'Unidade;Nome;Documento\nbloco b  304;Ana Ribeiro;123.456.789-00\nBloco B 304;Zé;99999',
    ),
  );
  expect(reply.residents).toEqual({ added: 0, changed: 0, unchanged: 2 });
  expect((await ok(api.get('/me'))).residents).toMatchObject([
    { name: 'Aninha', email: resident.email, moved_in_on: '2015-01-01' },
  ]);
  expect((await gone.api.get('/alerts')).status).toBe(403);
});

test("the command reads Excel's Windows encoding, tries it dry, and reports bad rows and held units", async () => {
  const condominium = await server.addCondominium();
  const file = join(scratchFolder(), 'moradores.csv');
  const run = (...options) =>
    runCli(['import', file, '--condominium', condominium.id, ...options], {
      CONCIERGE_URL: server.url,
      CONCIERGE_PROVIDER_KEY: testProviderKey,
    }).ended;

  writeFileSync(file, example.replace('15/03', '31/02'));
  expect(await run()).toEqual({
    code: 1,
    output: expect.stringMatching(/moradores.csv, line 2: Data de entrada .*\nNothing was imported.\n$/),
  });

  writeFileSync(file, example.replace("'", '\x92'), 'latin1');
  expect(await run('--dry-run')).toEqual({
    code: 0,
    output: expect.stringMatching(/residents: 4 added[^]*nothing was saved/),
  });
  expect(await contents(condominium)).toEqual([]);
  expect((await run()).code).toBe(0);
  expect(await contents(condominium)).toEqual(exampleContents.map((line) => line.replace("'", '’')));

  writeFileSync(file, example.replace('Beatriz Guimarães;111.222.333-04;beatriz', 'Rui;111.222.333-05;rui'));
  const [dry, real] = [await run('--dry-run'), await run()];
  expect(real).toEqual({
    code: 2,
    output: expect.stringMatching(/^Held: Bloco D 101.*\n.*Beatriz Guimarães/),
  });
  expect(dry).toEqual({ code: 2, output: `${real.output}\nDry run: nothing was saved.\n` });
  expect(await run('--missing', 'drop')).toEqual({
    code: 1,
    output: expect.stringContaining('remove, keep'),
  });
  expect(await run('--missing', 'remove')).toEqual({
    code: 0,
    output: expect.stringMatching(/^Bloco D 101\n {2}Moving in: Rui.\n.*Beatriz.*\n.*is a handover/),
  });
});

test("a move-in date for newcomers leaves the others' dates alone", async () => {
  const condominium = await server.addCondominium();
  const csv = 'Unidade;Nome;Documento\n1;Ana;11111';
  await ok(load(condominium, csv, { moved_in_on: '01/02/2020' }));
  await ok(load(condominium, `${csv}\n2;Rui;22222`, { moved_in_on: '01/07/2025' }));
  expect(await contents(condominium)).toEqual([
    '1',
    '1|Ana|11111|||2020-02-01',
    '2',
    '2|Rui|22222|||2025-07-01',
  ]);
});
