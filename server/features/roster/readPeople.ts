import { canGetSms, type Day, restoreCpfZeros } from '@concierge/rules';
import { cellFields, dayFirstField, phonesIn } from './cells.ts';
import { type ColumnKind, headingWords, isAboutResident, type Party } from './columns.ts';
import { type Fact, readOccupancy, saysYes } from './occupancy.ts';
import { type Cell, CellReader, firstFilled, type RowReader } from './rowReader.ts';

/** Someone whom a row names, whether or not they live there. */
export interface Listed {
  name: string;
  /** Empty when there is none. */
  document: string;
  email: string | null;
  phone: string | null;
  moved_in_on: Day | null;
  left_on: Day | null;
  facts: Set<Fact>;
  /** An owner on the tenant's row, whose dates and status are the tenant's. */
  sharesRow: boolean;
  /** The e-mail and phone that were picked from a cell with several. */
  hadSeveral: string[];
  /** What is wrong with their details. It stops the import only if they are to get access. */
  problems: string[];
}

export const hasLeft = ({ facts, left_on }: Listed, today: Day) =>
  facts.has('former') || (left_on !== null && left_on < today);

type CellsOf = (kind: ColumnKind) => Cell[];

function readPhone(reader: CellReader, cells: Cell[]) {
  const cell = firstFilled(cells, 'phone');
  const inCell = phonesIn(cell.text);
  if (inCell.length === 0) return { phone: reader.read(cell, cellFields.phone) ?? null, several: false };
  const phone =
    inCell.find(canGetSms) ?? cells.flatMap(({ text }) => phonesIn(text)).find(canGetSms) ?? inCell[0];
  return { phone: phone ?? null, several: inCell.length > 1 };
}

function readEmail(reader: CellReader, cells: Cell[]) {
  const cell = firstFilled(cells, 'email');
  const addresses = cell.text.split(/[\s;,/]+/).filter((part) => part.includes('@'));
  const several = addresses.length > 1;
  return { email: reader.read(cell, cellFields.email, several ? addresses[0] : cell.text) ?? null, several };
}

function readDocument(reader: CellReader, cell: Cell): string {
  const underCpf = /^cpf( (?!cnpj|rg)|$)/.test(headingWords(cell.heading).join(' '));
  return reader.read(cell, cellFields.document, underCpf ? restoreCpfZeros(cell.text) : cell.text) ?? '';
}

function readDetails(row: RowReader, cellsOf: CellsOf) {
  const reader = new CellReader();
  const [nameCell, documentCell] = [
    firstFilled(cellsOf('name'), 'name'),
    firstFilled(cellsOf('document'), 'document'),
  ];
  if (/;./s.test(nameCell.text)) reader.complain(nameCell, 'Two names in one cell. Give each person a row.');
  const name = reader.read(nameCell, cellFields.name) ?? '';
  // A mangled document always stops the import: a former resident could not be found by it, and would keep their access.
  const document = documentCell.text && readDocument(row, documentCell);
  const { email, several: emails } = readEmail(reader, cellsOf('email'));
  const { phone, several: phones } = readPhone(reader, cellsOf('phone'));
  if (!documentCell.text && (email || phone)) reader.complain(documentCell, 'Missing.');
  const hadSeveral = [emails && email, phones && phone].filter((taken) => typeof taken === 'string');
  return { name, document, email, phone, hadSeveral, problems: reader.problems };
}

/** Groups a row's cells by person: one group for most rows, and two where it names an owner and a tenant. */
function splitByPerson(row: RowReader): { party?: Party; cellsOf: CellsOf }[] {
  const names = row.cells('name').filter(({ text }) => text && !saysYes(text));
  const cellsOf = (belongs: (cell: Cell) => boolean) => (kind: ColumnKind) =>
    row.cells(kind).filter((cell) => belongs(cell) && !(kind === 'name' && saysYes(cell.text)));
  const named = (party: Party) => names.find((cell) => cell.party === party);
  const [owner, tenant] = [named('owner'), named('tenant')];

  if (names.some(({ party }) => !party) || names.length === 0)
    return [{ cellsOf: cellsOf(({ party }) => !party) }];
  if (!owner || !tenant || owner.text === tenant.text) {
    const party = tenant ? 'tenant' : 'owner';
    const isTheirs = (cell: Cell) => !cell.party || named(cell.party) !== undefined;
    return [{ party, cellsOf: cellsOf(isTheirs) }];
  }
  const isTenants = (cell: Cell) => cell.party === 'tenant' || (!cell.party && isAboutResident(cell));
  for (const cell of (['document', 'email', 'phone'] as const).flatMap((kind) => row.cells(kind)))
    if (cell.text && cell.party !== 'owner' && !isTenants(cell))
      row.complain(
        cell,
        `It is unclear whether this is the owner's or the tenant's. Head the column "${cell.heading} do inquilino" or "${cell.heading} do proprietário".`,
      );
  return [
    { party: 'tenant', cellsOf: cellsOf(isTenants) },
    { party: 'owner', cellsOf: cellsOf(({ party }) => party === 'owner') },
  ];
}

/** Returns how to read the people of a row: nobody, one, or a tenant and then the owner. */
export function peopleReader(today: Day): (row: RowReader) => Listed[] {
  const dateFields = { moved_in_on: dayFirstField(today), left_on: dayFirstField(today, { yearsAhead: 30 }) };
  return (row) => {
    const people = splitByPerson(row).filter(({ cellsOf }) =>
      (['name', 'document', 'email', 'phone'] as const).some((kind) =>
        cellsOf(kind).some(({ text }) => text),
      ),
    );
    if (people.length === 0) return [];
    const readDay = (kind: keyof typeof dateFields) =>
      (row.cell(kind).text && row.read(row.cell(kind), dateFields[kind])) || null;
    const details = people.map(({ cellsOf }) => readDetails(row, cellsOf));
    const [moved_in_on, leavingDate] = [readDay('moved_in_on'), readDay('left_on')];
    // A leaving date before the row's own move-in is from an earlier time in the unit.
    const left_on = leavingDate && leavingDate >= (moved_in_on ?? '') ? leavingDate : null;
    const facts = readOccupancy(row);
    const isRentedNow = facts.has('rented') && (moved_in_on ?? today) <= today;
    return details.map((person, index): Listed => {
      const sharesRow = index > 0;
      const own = new Set<Fact>(sharesRow ? (isRentedNow ? ['rented'] : []) : facts);
      const party = people[index]?.party;
      if (party && !own.has('tenant')) own.add(party);
      const dates = sharesRow ? { moved_in_on: null, left_on: null } : { moved_in_on, left_on };
      return { ...person, ...dates, facts: own, sharesRow };
    });
  };
}
