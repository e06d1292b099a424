import { dayMs } from '@concierge/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../../testing/index.ts';
import { openOffice } from '../../testing/office.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

let condominium, post, list, stored, withAccess;
beforeEach(async () => {
  server.clock.set('2026-03-10T15:00:00Z');
  ({ condominium, post, list, stored, withAccess } = await openOffice(server));
});

/** Gives all that the import says. */
async function load(csv, options?) {
  const { changes, notes } = await ok(post(csv, options));
  return [...changes.flatMap(({ lines }) => lines), ...notes].join('\n');
}
const refusal = async (csv) => (await post(csv)).body.fields;

describe('who lives there', () => {
  const header = 'Apto;Nome;CPF;Celular;Tipo;Situação;Data de saída\n';
  const ivo = '1;Ivo Reis;31415926535;11 91111-0001';
  const lia = '1;Lia Melo;27182818284;11 91111-0002';

  test('a former tenant and a non-resident owner cannot sign in to the unit', async () => {
    const notes = await load(`Bloco;Apto;Nome;Tipo;Situação;Data de saída;CPF;Celular
E;11;Sara Pinto;Proprietário não residente;Ativo;;401.402.403-01;(11) 92222-0001
E;11;Téo Braga;Inquilino;Ativo;;401.402.403-02;(11) 92222-0002
E;11;Vera Nunes;Inquilino;Inativo;30/06/2022;401.402.403-03;não sei o número
E;12;Ugo Sales;Proprietário;Ativo;;401.402.403-04;(11) 92222-0004`);
    expect(await withAccess()).toEqual(['Bloco E 11|Téo Braga', 'Bloco E 12|Ugo Sales']);
    expect(notes).toContain('live elsewhere.\nBloco E 11: Sara Pinto (line 2)');
    expect(notes).toContain('have left.\nBloco E 11: Vera Nunes (line 4)');
    const sara = server.callerFor(await server.signIn('11922220001'));
    expect((await sara.get('/access-logs')).status).toBe(403);
  });

  test.each([
    ['Inquilino;Inativo;', false],
    [';EX-MORADORA;', false],
    ['Ex-inquilino;;', false],
    [';Former resident;', false],
    [';Não;', false],
    [';Ativo;09/03/2026', false],
    ['Proprietário(a) - não morador;;', false],
    ['Non-resident owner;;', false],
    ['Proprietário;Alugado;', false],
    [';;10/03/2026', true],
    [';;31/12/29', true],
    [';;00/00/0000', true],
    ['Proprietária / Síndica;Inadimplente;', true],
    ['Locatário;Alugado;', true],
    ['Filho(a);Sim;', true],
    ['Cobertura;não informado;', true],
  ])('a current resident listed as %j keeps access: %s', async (cells, keeps) => {
    await load(`${header}${ivo};;;`, { moved_in_on: '01/01/2020' });
    const notes = await load(`${header}${ivo};${cells}`);
    expect(await withAccess()).toEqual(keeps ? ['1|Ivo Reis'] : []);
    expect(/Moving out.*Ivo Reis/.test(notes)).toBe(!keeps);
    expect((await ok(post(`${header}${ivo};${cells}`))).residents).toMatchObject({ added: 0, changed: 0 });
  });

  test('an active row wins, and a leaving date before the present stay is ignored', async () => {
    await load(`Apto;Nome;CPF;Celular;Entrada\n${ivo};01/01/2024\n${lia};01/01/2024`);
    const notes = await load(
      `${header}${ivo};;Ativo;\n${ivo};;Inativo;01/01/2026\n${lia};;Inativo;01/02/2021`,
    );
    expect(await withAccess()).toEqual(['1|Ivo Reis', '1|Lia Melo']);
    expect(notes).toMatch(/the leaving date is before they moved in.*\n1: Lia Melo/);
  });

  test.each([
    ['Proprietário;;', 'Inquilino;;', ['Lia Melo']],
    ['Proprietário;;', 'Inquilino;Inativo;', []],
    ['Proprietário residente;;', 'Inquilino;;', ['Ivo Reis', 'Lia Melo']],
    ['Proprietário;;', 'Cônjuge;;', ['Ivo Reis', 'Lia Melo']],
  ])('%j beside %j gives access to %j', async (first, second, names) => {
    await load(`${header}${ivo};${first}\n${lia};${second}`);
    expect(await withAccess()).toEqual(names.map((name) => `1|${name}`));
  });

  test('a blank status in merged rows, under someone with no access, is refused', async () => {
    const spouse = lia.slice(1);
    expect(await refusal(`${header}${ivo};;Inativo;\n${spouse};;;`)).toEqual({
      'line 3': expect.stringContaining('Line 2 gives no access'),
    });
    await load(`${header}${ivo};;Inativo;\n${spouse};;Ativo;`);
    expect(await withAccess()).toEqual(['1|Lia Melo']);
  });

  test('`Proprietário/Inquilino` holds the role beside a column of names, and otherwise the name', async () => {
    await load(`Apto;Nome;CPF;Celular;Proprietário/Inquilino\n${ivo};Proprietário\n${lia};Inquilino`);
    await load('Apto;Proprietário / Inquilino;CPF\n2;Gil;16180339887');
    expect(await withAccess()).toEqual(['1|Lia Melo', '2|Gil']);
  });

  test.each(['Reside no local?', 'Morador'])('a no under %s gives no access', async (heading) => {
    await load(`Apto;Nome;CPF;Celular;${heading}\n${ivo};Não\n${lia};Sim`);
    expect(await withAccess()).toEqual(['1|Lia Melo']);
  });

  test('a status or role that is not understood is refused, with those that are', async () => {
    expect(
      await refusal(`${header}${ivo};;Suspenso;\n${lia};Quase inquilino;;\n2;Gil;16180339887;;;Alugado;`),
    ).toEqual({
      'line 2': expect.stringMatching(/^Situação "Suspenso": .*Ativo, Inativo/),
      'line 3': expect.stringMatching(/^Tipo "Quase inquilino": .*Proprietário, .*Inquilino/),
      'line 4': expect.stringContaining('whether this is the owner or the tenant'),
    });
  });

  test("a former resident's remote is wherever a current row has it", async () => {
    await load(
      'Apto;Nome;CPF;Situação;Controle\n1;Ivo;31415926535;Inativo;R1, R2\n2;Lia;27182818284;Ativo;R1',
    );
    expect(await stored('remotes', 'serial')).toEqual(['1|R2', '2|R1']);
  });
});

describe('an owner and a tenant on one row', () => {
  const rows =
    '\n1;Ivo;31415926535;11911110001;Lia;27182818284;11911110002\n2;Gil;16180339887;11911110003;não tem;;';

  test.each([
    'Apto;Proprietário;CPF do proprietário;Tel. proprietário;Inquilino;CPF do inquilino;Celular (inquilino)',
    'Apto;Proprietário;CPF;Telefone;Inquilino;CPF;Telefone',
    'Apto;Condômino;CPF;Celular;Locatário;CPF;Celular',
  ])('%s gives the tenant, else the owner, and asks about a resident owner', async (header) => {
    await load('Apto;Nome;CPF\n1;Ivo;31415926535');
    expect((await ok(post(header + rows))).held).toMatchObject([{ unit: '1', names: ['Ivo'] }]);
    const answered = `${header};Tipo${rows}\n1;Ivo;31415926535;;;;;Proprietário não residente`;
    expect(await load(answered)).toMatch(/Moving out.*Ivo/);
    expect(await withAccess('document', 'phone')).toEqual([
      '1|Lia|27182818284|+5511911110002',
      '2|Gil|16180339887|+5511911110003',
    ]);
  });

  test('one document column is refused only where it could be either', async () => {
    const clear = 'Apto;Proprietário;Inquilino;CPF\n2;Gil;;16180339887\n3;;Eva;14142135623';
    expect(await refusal(`${clear}\n1;Ivo;Lia;27182818284`)).toEqual({
      'line 4': expect.stringMatching(/^CPF "27182818284": It is unclear whether this is the owner's/),
    });
    await load(clear);
    expect(await withAccess()).toEqual(['2|Gil', '3|Eva']);
  });

  test('beside a column of residents, that column decides', async () => {
    await load('Apto;Proprietário;CPF do proprietário;Morador;CPF\n1;Ivo;31415926535;Lia;27182818284');
    expect(await withAccess('document')).toEqual(['1|Lia|27182818284']);
  });
});

describe('cells', () => {
  test('merged cells, a child, words for nothing, two phones and numbered remotes', async () => {
    const notes = await load(`Torre;Apto;Morador;CPF;E-mail;Telefone;Controle 1;Controle 2
F;31;Nina Rocha;501.502.503-01;não tem;(11) 3222-0031 / (11) 93333-0031;K-1;K-2
;;Tito Rocha;;;;K-4;
;;Beto Rocha;501.502.503-02;beto@example.com;N/T;K-3;não tem
;32;Olga Paz;501.502.503-03;Sem e-mail;11 93333-0032;;
G
;31;Rui Leal;501.502.503-04;;;;`);
    expect(await withAccess('email', 'phone')).toEqual([
      'Torre F 31|Beto Rocha|beto@example.com|',
      'Torre F 31|Nina Rocha||+5511933330031',
      'Torre F 32|Olga Paz||+5511933330032',
      'Torre G 31|Rui Leal||',
    ]);
    expect(await stored('remotes', 'serial')).toEqual([1, 2, 3, 4].map((n) => `Torre F 31|K-${n}`));
    expect(notes).toMatch(/Skipped.*\nTorre F 31: Tito Rocha/);
    expect(notes).toContain('Nina Rocha (line 2) uses +5511933330031');
  });

  test.each([
    '11 3222-0031, 11 93333-0031, 11 94444-0031',
    '(11) 3222-0031 (11) 93333-0031',
    '1132220031 - 11933330031',
    '(11) 3222-0031 ou 93333-0031',
    '"(11) 93333-0031 (WhatsApp)\n(21) 94444-0031"',
  ])('the phone cell %j gives its first mobile', async (cell) => {
    await load(`Apto;Nome;CPF;Telefone\n1;Ivo;31415926535;${cell}`);
    expect(await withAccess('phone')).toEqual(['1|Ivo|+5511933330031']);
  });

  test('someone with only a landline is named as unable to sign in', async () => {
    expect(await load('Apto;Nome;CPF;Telefone\n1;Ivo;31415926535;11 3222-0031')).toMatch(
      /cannot sign in.*\n1: Ivo/,
    );
  });

  test('two names, a contact with no document, and a unit that no merged cell explains are refused', async () => {
    const csv =
      'Bloco,Apto,Nome,CPF,Celular\nA,1,Ivo; Lia,31415926535,\nA,2,Gil,,11911110003\nB,,Eva,14142135623,';
    expect(await refusal(csv)).toEqual({
      'line 2': 'Nome "Ivo; Lia": Two names in one cell. Give each person a row.',
      'line 3': 'CPF: Missing.',
      'line 4': 'Apto: Missing.',
    });
  });

  test('each remote takes its own name and battery type, which a blank cell keeps', async () => {
    await load(
      'Apto;Controle 1;Nome do controle 1;Controle 2;Nome do controle 2;Tipo de bateria\n1;R1;Carro;R2;Moto;CR2032',
    );
    await load('Apto;Controle;Bateria;Status\n1;R1;80%;Perdido\n1;R3;A23;');
    expect(await stored('remotes', 'serial', 'label', 'battery_type')).toEqual([
      '1|R1|Carro|CR2032',
      '1|R2|Moto|CR2032',
      '1|R3||A23',
    ]);
  });
});

describe('loading again', () => {
  const header = 'Apto;Nome;CPF;Celular;Situação\n';

  test('a corrected document is the same resident, so a move-out ends their access', async () => {
    await load(`${header}1;Ivo Reis;31415926535;11 95555-0001`);
    const ivo = server.callerFor(await server.signIn('11955550001'));
    expect(await load(`${header}1;IVO REIS;31415926536;(11) 95555-0001`)).toContain('corrected document');
    expect(await list('residents')).toMatchObject([{ document: '31415926536' }]);
    await ok(ivo.get('/alerts'));

    await load(`${header}1;Ivo Reis;31415926536;;Inativo`);
    await load(`${header}1;Ivo Reis;31415926537;11 95555-0001`);
    expect((await ivo.get('/alerts')).status).not.toBe(200);
    expect(await list('residents')).toMatchObject([{ moved_out: true }]);
  });

  test.each([
    ['another contact', '1;Ivo Reis;31415926536;11 95555-0003'],
    [
      'the old document still in the file',
      '1;Ivo Reis;31415926536;11 95555-0002\n1;Ivo Reis;31415926535;11 95555-0002',
    ],
  ])('a namesake with %s is a second resident', async (_name, rows) => {
    await load(`${header}1;Ivo Reis;31415926535;11 95555-0002`);
    await load(header + rows, { missing: 'keep' });
    expect(await withAccess('document')).toEqual(['1|Ivo Reis|31415926535', '1|Ivo Reis|31415926536']);
  });

  test('people who share a placeholder document are told apart by name', async () => {
    await load(`${header}1;Ivo;000.000.000-00\n1;Lia;000.000.000-00`);
    await load(`${header}1;Ivo Reis;000.000.000-00\n1;Gil;000.000.000-00;;Inativo\n1;Eva;000.000.000-00`, {
      missing: 'keep',
    });
    expect(await withAccess()).toEqual(['1|Eva', '1|Ivo Reis', '1|Lia']);
  });

  test("a default move-in date leaves alone a newcomer who was given that day's date", async () => {
    const unit = await server.addUnit(condominium, { label: '1' });
    await server.addResident(unit, { name: 'Ivo', document: '31415926535', moved_in_on: '2026-03-10' });
    server.clock.advance(dayMs);
    await load(`${header}1;Ivo;31415926535\n2;Lia;27182818284`, { moved_in_on: '01/01/2020' });
    expect(await withAccess('moved_in_on')).toEqual(['1|Ivo|2026-03-10', '2|Lia|2020-01-01']);
  });
});

describe('sizes', () => {
  const [header, row] = ['Apto;Nome;CPF\n', '1;Ivo;31415926535\n'];

  test('a million blank lines at the end are skipped', async () => {
    await load(header + row + ';;\n'.repeat(500_000) + '\n'.repeat(500_000));
    expect(await withAccess()).toEqual(['1|Ivo']);
  });

  test.each([
    ['a million blank lines before a row', header + '\n'.repeat(1_000_000) + row, /30000 lines/],
    [
      'a million carriage returns before a row',
      header + '\r'.repeat(1_000_000) + 'x\n'.repeat(10_001),
      /10000 rows/,
    ],
    ['10,001 rows', header + row.repeat(10_001), /10000 rows/],
    ['a line of a million cells', `${header}${';'.repeat(1_000_000)}x`, /Line 2 has over/],
  ])('%s are refused', async (_name, csv, cause) => {
    expect(await post(csv)).toMatchObject({ status: 413, body: { message: expect.stringMatching(cause) } });
  });

  test('a cell of 10,000 accents is refused', async () => {
    expect((await refusal(`${header}1;a${'\u0301\u0323'.repeat(5_000)};31415926535`))['line 2']).toContain(
      'Over 1000 characters',
    );
  });
});
