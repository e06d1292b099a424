import { beforeEach, expect, test } from 'vitest';
import { openOffice } from '../../testing/office.ts';
import { serverForFile } from '../../testing/suite.ts';

const server = await serverForFile();

let office;
beforeEach(async () => {
  office = await openOffice(server);
});

const remotes = (...rows) => ['Unidade;Controle', ...rows].join('\n');

test.each([
  ['Bloco;Apto', 'B;1', '12345'],
  ['Torre;Apto', 'B;01', '000012345'],
  ['Unidade', 'B 1', '12-345'],
  ['Unidade', 'B-01', '0012345'],
  ['Unidade', 'Bloco B Apto 01', '12345'],
])('%s as %j with remote %s changes nothing', async (heading, unit, serial) => {
  await office.load('Bloco;Apto;Nome;CPF;Controle\nB;01;Ivo;031.415.926-53;0012345');
  const same = { added: 0, changed: 0, unchanged: 1 };
  const reply = await office.load(`${heading};Nome;CPF;Controle\n${unit};Ivo;3141592653;${serial}`);
  expect(reply).toMatchObject({ held: [], changes: [], units: same, residents: same, remotes: same });
  expect(await office.stored('remotes', 'serial')).toEqual(['Bloco B 01|0012345']);
});

test('two spellings that both appear are two things, with a note', async () => {
  await office.load(remotes('01;0077'));
  const { notes } = await office.load(remotes('1;77', '01;0077'));
  expect(await office.stored('remotes', 'serial')).toEqual(['01|0077', '1|77']);
  expect(notes).toEqual([
    expect.stringContaining('units are new'),
    expect.stringContaining('"1" and "01" are taken as different units'),
    expect.stringContaining('"77" and "0077" are taken as different remotes'),
  ]);
});

test('a spelling that fits several is refused with their names, and so are two that fit one', async () => {
  await office.load(remotes('Bloco A 1;007', 'Torre A 1;07', 'C 2;'));
  expect((await office.post(remotes('A 1;', 'C 02;7', 'Torre C 2;'))).body.fields).toEqual({
    'line 2': expect.stringContaining('Several units fit: "Bloco A 1", "Torre A 1".'),
    'line 3': expect.stringContaining('Several remotes fit: "007", "07".'),
    'line 4': expect.stringContaining('"C 02" may both be "C 2"'),
  });
});

test.each(['01/jan', '1-Feb', 'jan/01', 'out-12', '01/02/2026', '1/2/26', '2026-02-01 00:00:00'])(
  'the unit %j is refused as a date',
  async (unit) => {
    const { body } = await office.post(remotes('1-2;', 'Mar 12;', 'SET-101;', `${unit};`));
    expect(body.fields).toEqual({ 'line 5': expect.stringContaining('turned this into a date') });
  },
);

test('a remote missing beside others of its unit is named, and --missing remove retires it', async () => {
  await office.load(remotes('1;R1, R2, R3', '2;R4', '3;R5', '4;'));
  const next = remotes('1;R1', '2;', '4;R3');
  const retired = async () =>
    (await office.list('remotes')).filter((one) => one.retired).map(({ serial }) => serial);
  for (const missing of [undefined, 'keep'])
    expect(await office.load(next, { missing })).toMatchObject({
      held: [],
      notes: [expect.stringMatching(/--missing remove.\n1: R2$/)],
    });
  expect(await retired()).toEqual([]);
  expect((await office.load(next, { missing: 'remove' })).changes).toEqual([
    { unit: '1', lines: [expect.stringContaining('R2 is retired')] },
  ]);
  expect((await office.load(remotes('1;R1, R2'))).notes).toEqual([
    expect.stringMatching(/are retired.*\n1: R2/),
  ]);
  expect(await retired()).toEqual(['R2']);
});

test.each([
  [
    ['Bloco A 101', 'Bloco A 102'],
    ['101', '102'],
  ],
  [
    ['01', '02'],
    ['Torre 3 1', 'Torre 3 2'],
  ],
  [
    ['Bloco A 1', 'Bloco A 2'],
    ['Prédio A 1', 'Prédio A 2'],
  ],
])('the units %j are not loaded again as %j, unless the file lists both', async (stored, given) => {
  await office.load(remotes(...stored));
  expect((await office.post(remotes(...given))).body.fields).toEqual({
    'line 2': expect.stringMatching(`"${given[0]}" may be the stored unit "${stored[0]}".* 1 more like it`),
  });
  expect(await office.list('units')).toHaveLength(2);
  expect((await office.load(remotes(...stored, ...given))).units.added).toBe(2);
});

test('another block loads from a file of its own, and its units are named as new', async () => {
  expect((await office.load(remotes('Bloco 1 2'))).notes).toEqual([]);
  expect((await office.load(remotes('Bloco 2 1', 'Bloco 2 2'))).notes).toEqual([
    expect.stringMatching(/units are new.*"Bloco 2 1" and "Bloco 2 2"/),
  ]);
});
