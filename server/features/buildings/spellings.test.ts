import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/suite.ts';
import { findRemotesBySerial, unitFinder } from './spellings.ts';

const server = await serverForFile();

test.each([
  ...['B 1', 'B-01', 'b1', 'Torre B 01', 'Bloco B Apto 01', 'Bl. B, ap. 001'].map((given) => [
    ['Bloco B 01', 'Bloco B 10', 'Bloco A 01'],
    given,
    ['Bloco B 01'],
  ]),
  [['Bloco 1 101', 'Bloco 11 01'], '1-101', ['Bloco 1 101']],
  [['Bloco 1 101'], '1101', []],
  [['Bloco A 1', 'Torre A 1'], 'A 1', ['Bloco A 1', 'Torre A 1']],
  [['Bloco A 1', 'Torre A 1'], 'TORRE  a 1', ['Torre A 1']],
  [['01', '1'], '1', ['1']],
  [['Torre 1 101'], 'T1-101', ['Torre 1 101']],
  [['Bloco T 101', '101'], 'T 101', ['Bloco T 101']],
  [['Casa 1', '100'], '1', []],
  [['Torre'], 'Bloco', []],
])('among the units %j, %j finds %j', (labels, given, found) => {
  const find = unitFinder(labels.map((label) => ({ label })));
  expect(find(given).map(({ label }) => label)).toEqual(found);
});

test.each([
  [['0012345', '123450'], '12345', ['0012345']],
  [['77123'], '0000077123', ['77123']],
  [['AB-12-CD'], 'ab12cd', ['AB-12-CD']],
  [['00:1A:22:03'], '1a2203', ['00:1A:22:03']],
  [['123456'], '123.456', ['123456']],
  [['101-1'], '10-11', []],
  [['012', '12'], '12', ['12']],
  [['0012', '012'], '12', ['0012', '012']],
])('among the serials %j, %j finds %j', async (serials, given, found) => {
  const unit = await server.addUnit(await server.addCondominium());
  for (const serial of serials) await server.addRemote(unit, { serial });
  const find = await findRemotesBySerial([given], (filter) =>
    server.db.selectFrom('remotes').select('serial').where('unit_id', '=', unit.id).where(filter).execute(),
  );
  expect(
    find(given)
      .map(({ serial }) => serial)
      .sort(),
  ).toEqual(found);
});
