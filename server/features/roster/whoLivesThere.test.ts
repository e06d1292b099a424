import { beforeEach, describe, expect, test } from 'vitest';
import { allItems, ok } from '../../testing/index.ts';
import { openOffice } from '../../testing/office.ts';
import { newPerson } from '../../testing/signIns.ts';
import { formOf } from '../../testing/photos.ts';
import { serverForFile } from '../../testing/suite.ts';
import { gateOf } from '../../testing/visits.ts';

const server = await serverForFile();
const goTo = (day) => server.clock.set(`${day}T15:00Z`);

let office, people;
beforeEach(async () => {
  goTo('2026-03-10');
  [office, people] = [await openOffice(server), {}];
});

/** Rows of unit 105, each `name;role;status;move-in;leaving`. A name has a document and a phone of its own. */
function sheet(...rows) {
  const lines = rows.map((row) => {
    const { document, phone } = (people[row.split(';')[0]] ??= newPerson());
    return `105;${document};${phone};${row}`;
  });
  return ['Apto;Documento;Celular;Nome;Tipo;Situação;Entrada;Saída', ...lines].join('\n');
}
const load = (...rows) => office.load(sheet(...rows));
const answer = (missing, ...rows) => office.load(sheet(...rows), { missing });
const living = async () => (await office.withAccess()).map((line) => line.replace('105|', ''));
const changesIn = ({ changes }) => changes.flatMap(({ lines }) => lines).join('\n');

/** On 20 March the resident adds a car, and the gate registers a cleaner and lets her in. Then it is 10 April. */
async function liveAMonth(name) {
  goTo('2026-03-20');
  const resident = await office.signIn(name);
  await ok(server.addVehicle(resident));
  const gate = gateOf(server, { condominium: office.condominium, unit: { id: resident.unit_id } });
  const cleaner = await gate.addVisitor({ valid_until: '2030-01-01T00:00' });
  await gate.stay(cleaner, '2026-03-20T08:00');
  goTo('2026-04-10');
  return resident;
}

/** How many visitors, vehicles and entries they see. */
async function seenBy(name) {
  const { api } = await office.signIn(name);
  const lists = ['/visitors', '/vehicles', '/access-logs?from=2015-01-01'];
  return Promise.all(lists.map(async (path) => (await allItems(api, path)).length));
}

describe('an unclear row of someone new', () => {
  test.each([
    [['Ivo;Proprietário', 'Lia;Cônjuge', 'Téo;Inquilino'], ['Téo']],
    [['Ivo;Proprietário', 'Téo;Inquilino;;01/04/2026'], ['Téo']],
    [['Ivo;Proprietário', 'Téo;Inquilino;Inativo'], []],
    [['Ivo;Proprietário;;01/01/2015', 'Lia;Dependente', 'Téo;Inquilino;;;31/12/2020'], []],
    [
      ['Ivo;Proprietário;;01/01/2021', 'Lia;Dependente', 'Téo;Inquilino;;;31/12/2020'],
      ['Ivo', 'Lia'],
    ],
    [['Ivo;Proprietário não residente', 'Lia;Cônjuge'], []],
    [['Ivo;Locador', 'Lia;Cônjuge', 'Téo;Inquilino'], ['Téo']],
    [
      ['Ivo;Proprietário', 'Lia;Cônjuge do inquilino', 'Téo;Inquilino'],
      ['Lia', 'Téo'],
    ],
    [
      ['Ivo;Proprietário', 'Lia;Cônjuge residente', 'Téo;Inquilino'],
      ['Lia', 'Téo'],
    ],
    [
      ['Ivo;Proprietário', 'Lia;Filha;;01/02/2024', 'Téo;Inquilino;;01/02/2024'],
      ['Lia', 'Téo'],
    ],
    [['Ivo;Proprietário', 'Lia;Filha;;01/02/2015', 'Téo;Inquilino;;01/02/2024'], ['Téo']],
    [['Lia;Esposa do proprietário;;01/02/2024', 'Téo;Inquilino;;01/02/2024'], ['Téo']],
    [
      ['Ivo;Proprietário residente', 'Lia;Cônjuge', 'Téo;Inquilino'],
      ['Ivo', 'Lia', 'Téo'],
    ],
    [
      ['Lia;Cônjuge', 'Téo;Inquilino'],
      ['Lia', 'Téo'],
    ],
  ])('%j gives access to %j, and names the others', async (rows, names) => {
    const { held, notes } = await office.load(sheet(...rows), { moved_in_on: '01/02/2024' });
    expect([await living(), held]).toEqual([names, []]);
    const refusals = notes.filter((note) => note.startsWith('No access')).join();
    for (const [name] of rows.map((row) => row.split(';')))
      expect(refusals.includes(name)).toBe(!names.includes(name));
  });

  test('the output says what to write', async () => {
    const { notes } = await load('Ivo;Proprietário', 'Lia;Cônjuge', 'Téo;Inquilino');
    expect(notes[0]).toMatch(/105: Ivo \(line 2\).*"Proprietário residente"[^]*Lia \(line 3\).*"Morador"/);
  });

  test("an owner stays out when the tenant leaves, and once in sees nothing of the tenant's time", async () => {
    await load('Ivo;Proprietário;;01/01/2015', 'Téo;Inquilino;;01/01/2024');
    await liveAMonth('Téo');
    await load('Ivo;Proprietário;;01/01/2015', 'Téo;Inquilino;Inativo;01/01/2024');
    expect(await living()).toEqual([]);
    await load('Ivo;Proprietário residente;;01/01/2015');
    expect(await seenBy('Ivo')).toEqual([0, 0, 0]);
  });

  test('an owner who moves in with the import that moves the tenant out sees nothing either', async () => {
    await load('Ivo;Proprietário;;01/01/2015', 'Téo;Inquilino;;01/01/2024');
    await liveAMonth('Téo');
    const { notes } = await load(
      'Ivo;Proprietário residente;;01/01/2015',
      'Téo;Inquilino;Inativo;01/01/2024',
    );
    expect(await seenBy('Ivo')).toEqual([0, 0, 0]);
    expect(notes.join()).toContain('105: Ivo (line 2) sees from 10 April 2026');
  });

  test("an owner stays out when the tenant's row is deleted, and the tenant's wife remains", async () => {
    await load('Ivo;Proprietário', 'Téo;Inquilino', 'Lia;Moradora');
    await answer('remove', 'Ivo;Proprietário', 'Lia;Moradora');
    goTo('2026-04-10');
    await load('Ivo;Proprietário', 'Lia;Moradora');
    expect(await living()).toEqual(['Lia']);
  });

  test('a list of owners lets none in beside residents that it does not list', async () => {
    await server.addResident(await server.addUnit(office.condominium, { label: '105' }), { name: 'Téo' });
    expect((await load('Ivo;Proprietário', 'Lia;Cônjuge')).held).toEqual([]);
    expect(await living()).toEqual(['Téo']);
  });

  test("blank rows merged under an unclear owner's are unclear too", async () => {
    await office.load(
      sheet('Téo;Inquilino', 'Ivo;Proprietário', 'Lia', 'Gil').replace(/^105(?=.*(Lia|Gil))/gm, ''),
    );
    expect(await living()).toEqual(['Téo']);
  });
});

describe("a current resident's unclear row", () => {
  test.each(['Téo;Inquilino', 'Téo;Inquilino;;01/04/2026'])(
    '%j under a resident owner holds the unit',
    async (row) => {
      await load('Ivo;Proprietário', 'Lia;Cônjuge');
      const { held } = await load('Ivo;Proprietário', 'Lia;Cônjuge', row);
      expect(held).toEqual([
        {
          unit: '105',
          names: ['Ivo', 'Lia'],
          reason: expect.stringMatching(/Proprietário residente[^]*Not added.*Téo/),
        },
      ]);
      expect(await living()).toEqual(['Ivo', 'Lia']);
      await ok((await office.signIn('Ivo')).api.post('/panic'));

      expect((await load('Ivo;Proprietário residente', 'Lia;Cônjuge', row)).held).toEqual([]);
      expect(await living()).toEqual(['Ivo', 'Lia', 'Téo']);
    },
  );

  test("a new tenant holds the unit of a late owner's wife", async () => {
    await load('Ivo;Proprietário;Falecido', 'Lia;Cônjuge');
    expect((await load('Lia;Cônjuge', 'Téo;Inquilino')).held).toMatchObject([{ names: ['Lia'] }]);
    await load('Lia;Não residente', 'Téo;Inquilino');
    expect(await living()).toEqual(['Téo']);
  });

  test.each([
    ['Inquilino', 'Cônjuge', 'Inquilino'],
    ['Inquilino', 'Cônjuge do inquilino', 'Inquilino'],
    ['Inquilino', 'Cônjuge', 'Proprietário residente'],
    ['Proprietário', 'Dependente', 'Proprietário'],
    ['Inquilino', '', 'Inquilino'],
    ['Proprietário', 'Responsável', 'Proprietário'],
  ])("a former %s's %j holds the unit against a new %s", async (head, relative, next) => {
    await load(`Ivo;${head};;01/02/2023`, `Lia;${relative};;01/02/2023`);
    const others = [`Ivo;${head};Inativo;01/02/2023`, `Nina;${next}`];
    expect((await load(...others, `Lia;${relative};;01/02/2023`)).held).toMatchObject([{ names: ['Lia'] }]);
    expect(await living()).toEqual(['Lia']);
    expect(changesIn(await load(...others, 'Lia;Não residente'))).toContain('This is a handover');
    expect(await living()).toEqual(['Nina']);
  });

  test.each([
    [['Ivo;;Inativo', 'Lia', 'Nina']],
    [['Ivo;;Inativo', 'Lia', 'Nina;Dependente']],
    [['Ivo;;Inativo', 'Lia;Moradora', 'Nina;Inquilino']],
  ])('%j holds nothing, and the output says who shares the unit', async (rows) => {
    await load('Ivo', 'Lia');
    expect(changesIn(await load(...rows))).toContain('Moving in: Nina. They share the unit with Lia.');
  });

  test.each(['remove', 'keep'])('--missing %s does not answer for it', async (missing) => {
    await load('Ivo;Proprietário');
    expect((await answer(missing, 'Ivo;Proprietário', 'Téo;Inquilino')).held).toMatchObject([
      { names: ['Ivo'] },
    ]);
    expect(await living()).toEqual(['Ivo']);
  });
});

describe('someone missing from the file', () => {
  test.each(['Inquilino', 'Proprietário'])(
    'an overwritten %s holds the unit, until removed in a handover',
    async (role) => {
      await load(`Otávio;${role}`);
      const otavio = await liveAMonth('Otávio');
      const next = `${sheet(`Priscila;${role}`)}\n106;RG1060;;Rui`;
      expect((await office.load(next)).held).toEqual([
        { unit: '105', names: ['Otávio'], reason: expect.stringMatching(/--missing remove.*--missing keep/) },
      ]);
      expect(await living()).toEqual(['Otávio', '106|Rui']);

      const dry = await office.load(next, { missing: 'remove', dry_run: true });
      expect(changesIn(dry)).toMatch(
        /Moving in: Priscila.\nMoving out.*Otávio.\nThis is a handover.* 1 visitor and 1 vehicle/,
      );
      await ok(otavio.api.get('/visitors'));
      expect(await office.load(next, { missing: 'remove' })).toEqual(dry);
      expect((await otavio.api.get('/visitors')).status).toBe(403);
      expect(await seenBy('Priscila')).toEqual([0, 0, 0]);
      expect(await office.load(next)).toMatchObject({ held: [], changes: [] });
    },
  );

  test('someone who was kept is asked about again only after a file has listed them', async () => {
    await load('Ivo', 'Lia');
    await office.load(sheet('Ivo'), { missing: 'keep', dry_run: true });
    expect((await load('Ivo')).held).toHaveLength(1);
    expect(changesIn(await answer('keep', 'Ivo', 'Gil'))).toContain(
      'Gil. They share the unit with Ivo and Lia.',
    );
    expect((await load('Ivo', 'Gil')).held).toEqual([]);
    await answer('remove', 'Ivo', 'Gil');
    expect(await living()).toEqual(['Gil', 'Ivo', 'Lia']);
    await load('Ivo', 'Gil', 'Lia');
    expect((await load('Ivo', 'Gil')).held).toMatchObject([{ names: ['Lia'] }]);
  });

  test.each([undefined, 'remove'])(
    'a carer whom the provider added stays, with --missing %s',
    async (missing) => {
      await load('Ivo');
      await server.addResident((await office.list('units'))[0], { name: 'Cida' });
      const { held, notes } = await answer(missing, 'Ivo', 'Lia');
      expect([held, await living()]).toEqual([[], ['Cida', 'Ivo', 'Lia']]);
      expect(notes.join()).toContain('105: Cida');
    },
  );

  test('a unit listed with no name is held; one in a file without names, or not in the file, is not', async () => {
    await load('Ivo');
    expect((await office.load('Apto;Nome\n105;Vago')).held).toMatchObject([{ names: ['Ivo'] }]);
    expect(await office.load('Apto;Controle\n105;R1', { missing: 'remove' })).toMatchObject({
      held: [],
      notes: [],
    });
    const { notes } = await office.load('Apto;Nome\n106;', { missing: 'remove' });
    expect(notes).toEqual([
      expect.stringMatching(/units are new.*"106"/),
      expect.stringMatching(/units are not in the file.*\n105: Ivo$/),
    ]);
    expect(await living()).toEqual(['Ivo']);
  });

  test("a name alone finds its resident, and their own row's move-out counts in a held unit", async () => {
    await load('Ivo', 'Lia', 'Gil');
    const { held } = await office.load('Apto;Nome;Situação;Controle\n105;IVO;;R1\n105;Lia;Inativo');
    expect(held).toMatchObject([{ names: ['Gil'] }]);
    expect(await office.withAccess('document')).toEqual([
      `105|Gil|${people.Gil.document}`,
      `105|IVO|${people.Ivo.document}`,
    ]);
    expect(await office.stored('remotes', 'serial')).toEqual(['105|R1']);
  });
});

describe('the same resident', () => {
  test('a name and a document corrected at once hold the unit, and the way that is offered works', async () => {
    await load('Beatris');
    const { api } = await office.signIn('Beatris');
    people.Beatriz = { ...people.Beatris, document: '11122233344' };
    expect((await load('Beatriz')).held).toMatchObject([
      {
        names: ['Beatris'],
        reason: expect.stringContaining('the name in one import and the document in the next'),
      },
    ]);
    expect(changesIn(await office.load(sheet('Beatriz'), { missing: 'remove', dry_run: true }))).toMatch(
      /Moving out.*Beatris.\nBeatriz \(line 2\) may be the same person/,
    );
    expect(changesIn(await office.load(sheet('Beatris').replace('Beatris', 'Beatriz')))).toContain(
      'Beatris is now called Beatriz',
    );
    await load('Beatriz');
    expect(await office.list('residents')).toMatchObject([{ name: 'Beatriz', document: '11122233344' }]);
    await ok(api.get('/alerts'));
    await load('Beatriz;;Inativo');
    expect((await api.get('/alerts')).status).toBe(403);
  });

  test('a row overwritten all but for its document holds the unit', async () => {
    await load('Otávio');
    people.Priscila = newPerson({ document: people.Otávio.document });
    expect((await load('Priscila')).held).toMatchObject([{ names: ['Otávio'] }]);
  });

  test.each([
    ['in one import', [['Sra. Ana;;Inativo', 'Sra. Beatriz']]],
    ['in two', [['Sra. Ana;;Inativo'], ['Sra. Beatriz']]],
  ])("someone with a leaver's document and contact, %s, is another person", async (_when, imports) => {
    await load('Sra. Ana');
    const ana = await office.signIn('Sra. Ana');
    await ok(
      ana.api.post(
        '/occurrences',
        formOf({ type: 'complaint', subject: 'Barulho', body: 'No 106, toda noite.' }),
      ),
    );
    goTo('2026-04-10');
    people['Sra. Beatriz'] = people['Sra. Ana'];
    for (const rows of imports) await load(...rows);
    expect(await allItems((await office.signIn('Sra. Beatriz')).api, '/occurrences')).toEqual([]);
  });

  test('a row moves out every record that the person has in the unit', async () => {
    await load('Ivo');
    await server.put('residents', {
      ...people.Ivo,
      name: 'Ivo Reis',
      unit_id: (await office.list('units'))[0].id,
    });
    await load('Ivo;;Inativo');
    expect(await living()).toEqual([]);
  });

  test('a row that was not updated does not bring back someone whom the provider moved to another unit', async () => {
    await load('Ivo');
    const [[ivo], next] = [
      await office.list('residents'),
      await server.addUnit(office.condominium, { label: '106' }),
    ];
    await ok(server.provider.patch(`/residents/${ivo.id}`, { unit_id: next.id }));
    expect((await load('Ivo')).notes.join()).toContain(`105: Ivo (line 2) has the id ${ivo.id}`);
    await load('Ivo;;Inativo');
    expect(await living()).toEqual(['106|Ivo']);
  });
});

test('the way that is offered to someone marked Inativo by mistake brings everything back', async () => {
  await load('Ivo');
  const { id, unit_id } = await liveAMonth('Ivo');
  await load('Ivo;;Inativo');
  expect((await load('Ivo')).notes.join()).toMatch(/"moved_out": false.*"unit_id".*"backdate": true/);
  const undo = { moved_out: false, unit_id, backdate: true };
  expect(await ok(server.provider.patch(`/residents/${id}`, undo))).toMatchObject({
    restored: { visitors: 1, vehicles: 1 },
  });
  expect(await seenBy('Ivo')).toEqual([1, 1, 1]);
});

describe('dates', () => {
  test("a wife with no date keeps the car and the gate's visitors when her husband leaves", async () => {
    await load('Ivo;;;01/01/2010', 'Lia');
    await liveAMonth('Ivo');
    expect(changesIn(await load('Ivo;;Inativo;01/01/2010', 'Lia'))).toMatch(
      /no handover.* 0 visitors and 0 vehicles/,
    );
    expect(await seenBy('Lia')).toEqual([1, 1, 1]);
  });

  test("--moved-in does not open the old household's history to a newcomer beside it", async () => {
    await load('Ivo');
    await liveAMonth('Ivo');
    const { notes } = await office.load(sheet('Ivo', 'Nina'), { moved_in_on: '01/01/2020' });
    expect(notes.join()).toMatch(/--moved-in was not used.*\n105: Nina/);
    expect((await seenBy('Nina'))[2]).toBe(0);
  });

  test.each(['Inativo', 'Ativo'])(
    "a newcomer's date is not moved back into the time of a tenant who is %s",
    async (status) => {
      await load('Téo;Inquilino;;01/01/2024', 'Ivo;Proprietário residente;;01/04/2026');
      await liveAMonth('Téo');
      const owner = 'Ivo;Proprietário residente;;01/01/2015';
      const { notes } = await load(`Téo;Inquilino;${status};01/01/2024`, owner);
      expect(notes.join()).toMatch(/earlier move-in date was not used.*\n105: Ivo/);
      expect((await seenBy('Ivo'))[2]).toBe(0);
      await load('Téo;Inquilino;Inativo;01/01/2024', owner);
      await load(owner);
      expect(await seenBy('Ivo')).toEqual([0, 0, 0]);
    },
  );

  test.each([
    ['a day still to come', '', '2026-03-20'],
    ['the day on which the other left', '2026-03-05', '2026-03-05'],
    ["the other's own date", '', '2024-01-01'],
  ])("a newcomer's date may be moved back to %s", async (_to, left, day) => {
    await load('Téo;;;01/01/2024', 'Ivo;;;01/04/2026');
    await load(`Téo;;;01/01/2024;${left}`, `Ivo;;;${day}`);
    expect(await office.withAccess('moved_in_on')).toContain(`105|Ivo|${day}`);
  });

  const leaving = 'Ivo;;;01/01/2020;31/03/2026';
  async function livingAt(instant) {
    server.clock.set(instant);
    await server.runJob('carry-out-leaving-dates');
    return living();
  }

  test('a leaving date takes effect when its day ends, even after a file without that column', async () => {
    expect(changesIn(await load(leaving))).toContain('Ivo leaves at the end of 31 March 2026');
    await office.load('Apto;Nome\n105;Ivo');
    expect(await livingAt('2026-03-31T23:59-03:00')).toEqual(['Ivo']);
    expect(await livingAt('2026-04-01T00:00-03:00')).toEqual([]);
  });

  test('a blank cell withdraws it', async () => {
    await load(leaving);
    expect(changesIn(await load('Ivo'))).toBe('Ivo no longer leaves on 31 March 2026.');
    expect(await livingAt('2026-04-02T00:00-03:00')).toEqual(['Ivo']);
  });

  test('a leaving date from before the move-in holds the unit against a newcomer', async () => {
    await load('Ivo;;;01/01/2020');
    expect((await load('Ivo;;Inativo;;01/03/2016', 'Nina')).held).toMatchObject([{ names: ['Ivo'] }]);
    expect(await living()).toEqual(['Ivo']);
  });

  test('a leaving date from before an undated resident was first loaded still moves them out', async () => {
    await load('Ivo');
    await load('Ivo;;;;28/02/2026');
    expect(await living()).toEqual([]);
  });
});
