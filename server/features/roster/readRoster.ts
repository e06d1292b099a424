import { type Day, explainIssue, serialKey } from '@concierge/rules';
import type { z } from 'zod';
import { inSlices } from '../../time/turns.ts';
import {
  cellFields,
  dayFirstField,
  isFootnote,
  isSpreadsheetError,
  nameBlock,
  restoreCpfZeros,
  unitKey,
} from './cells.ts';
import { type ColumnName, findColumns, headingKey } from './columns.ts';
import { readSheet, refuseRoster, type SheetRow } from './sheet.ts';

interface Entry {
  line: number;
  /** A `unitKey`. */
  unit: string;
}

export interface RosterResident extends Entry {
  name: string;
  document: string;
  email: string | null;
  phone: string | null;
  moved_in_on: Day | null;
}

export interface RosterRemote extends Entry {
  serial: string;
  label: string | null;
}

export interface Roster {
  /** Labels by `unitKey`. */
  units: Map<string, string>;
  residents: RosterResident[];
  remotes: RosterRemote[];
  ignoredHeadings: string[];
}

/** Reads one row's cells, collecting what is wrong with them. */
class RowReader {
  readonly problems: string[] = [];
  readonly #header: string[];
  readonly #columns: Record<ColumnName, number[]>;
  readonly #cells: string[];

  constructor(header: string[], columns: Record<ColumnName, number[]>, { cells }: SheetRow) {
    this.#header = header;
    this.#columns = columns;
    // Offices fill empty cells with a dash.
    this.#cells = cells.map((cell) => (/^(-+|–|—|n\/a|null)$/i.test(cell) ? '' : cell));
    if (this.#cells.slice(header.length).some(Boolean))
      this.problems.push(
        'The row has more cells than the header. Put quotes around a cell that holds the delimiter.',
      );
  }

  cell(column: ColumnName) {
    const positions = this.#columns[column];
    const position = positions.find((at) => this.#cells[at]) ?? positions[0] ?? -1;
    return { heading: this.#header[position] ?? `No ${column} column`, text: this.#cells[position] ?? '' };
  }

  /** Every filled cell of a column that a file may repeat. */
  texts(column: ColumnName): string[] {
    return this.#columns[column].map((position) => this.#cells[position] ?? '');
  }

  read<Value>(column: ColumnName, field: z.ZodType<Value>, text = this.cell(column).text): Value | undefined {
    if (isSpreadsheetError(text)) {
      this.problems.push(`${this.cell(column).heading}: The spreadsheet left the error ${text} here.`);
      return undefined;
    }
    const { data, error } = field.safeParse(text, { reportInput: true });
    const [issue] = error?.issues ?? [];
    if (issue) {
      const shown = text && ` ${JSON.stringify(text.slice(0, 60))}`;
      this.problems.push(
        `${this.cell(column).heading}${shown}: ${text ? explainIssue(issue).en : 'Missing.'}`,
      );
    }
    return data;
  }
}

function readResident(row: RowReader, dateField: z.ZodType<Day>) {
  if (!(['name', 'document', 'email', 'phone'] as const).some((column) => row.cell(column).text))
    return undefined;
  const { heading, text } = row.cell('document');
  return {
    name: row.read('name', cellFields.name) ?? '',
    document:
      row.read(
        'document',
        cellFields.document,
        headingKey(heading) === 'cpf' ? restoreCpfZeros(text) : text,
      ) ?? '',
    email: row.read('email', cellFields.email) ?? null,
    phone: row.read('phone', cellFields.phone) ?? null,
    moved_in_on: (row.cell('moved_in_on').text && row.read('moved_in_on', dateField)) || null,
  };
}

function readRemotes(row: RowReader) {
  const label = row.read('label', cellFields.label) ?? null;
  // A comma between digits may be a spreadsheet's decimal comma, which the serial's own check explains.
  const serials = row.texts('serial').flatMap((text) => text.split(/[;\n]|,(?!\d+E\+|00?$)| \/ /i));
  return serials
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text) => ({ serial: row.read('serial', cellFields.serial, text) ?? '', label }));
}

/** A person or remote may stand on several rows, which fill each other's blanks but may not disagree. */
function merge<Item extends Entry>(
  items: Map<string, Item>,
  key: string,
  item: Item,
  what: string,
): string[] {
  const first = items.get(key) ?? item;
  items.set(key, first);
  return (Object.keys(item) as (keyof Item & string)[]).flatMap((field) => {
    first[field] ??= item[field];
    const agrees =
      field === 'line' ||
      item[field] === null ||
      String(first[field]).toLowerCase() === String(item[field]).toLowerCase();
    return agrees
      ? []
      : `Line ${first.line} has the same ${what} with another ${field.replaceAll('_', ' ')}.`;
  });
}

/** The units, residents and remotes of a CSV file, or a 422 that lists every bad row by its line. */
export async function readRoster(csv: string, today: Day): Promise<Roster> {
  const { header, rows } = readSheet(csv);
  const columns = findColumns(header.cells);
  const dateField = dayFirstField(today);
  const units = new Map<string, string>();
  const residents = new Map<string, RosterResident>();
  const remotes = new Map<string, RosterRemote>();
  const problems: Record<string, string> = {};

  function readRow(sheetRow: SheetRow) {
    const row = new RowReader(header.cells, columns, sheetRow);
    const block = row.cell('block');
    const number = row.read('unit', cellFields.unit);
    const label =
      number && row.read('unit', cellFields.unit, `${nameBlock(block.heading, block.text)} ${number}`);
    const resident = readResident(row, dateField);
    const listed = readRemotes(row);
    const opening = sheetRow.cells.find(Boolean) ?? '';
    if (!resident && isFootnote(opening))
      row.problems.splice(
        0,
        Infinity,
        `${JSON.stringify(opening.slice(0, 60))} looks like a note, not a unit. Delete this row.`,
      );
    else if (block.text === '' && columns.block.length > 0 && label)
      row.problems.push(`${block.heading}: Missing.`);

    if (label && row.problems.length === 0) {
      const entry = { line: sheetRow.line, unit: unitKey(label) };
      if (!units.has(entry.unit)) units.set(entry.unit, label);
      if (resident)
        row.problems.push(
          ...merge(
            residents,
            `${entry.unit} ${resident.document}`,
            { ...entry, ...resident },
            'unit and document',
          ),
        );
      for (const remote of listed)
        row.problems.push(...merge(remotes, serialKey(remote.serial), { ...entry, ...remote }, 'remote'));
    }
    if (row.problems.length > 0) problems[`line ${sheetRow.line}`] = row.problems.join(' ');
  }

  for await (const slice of inSlices(rows)) slice.forEach(readRow);
  if (rows.length === 0) problems.file = 'There are no rows under the header.';
  if (Object.keys(problems).length > 0) throw refuseRoster(problems);
  const used = new Set(Object.values(columns).flat());
  return {
    units,
    residents: [...residents.values()],
    remotes: [...remotes.values()],
    ignoredHeadings: header.cells.filter((heading, position) => heading && !used.has(position)),
  };
}
