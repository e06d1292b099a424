import { Readable } from 'node:stream';
import { plainWidth } from '@concierge/rules';
import { CsvError, type Info, parse } from 'csv-parse';
import { invalid, tooLarge } from '../../http/errors.ts';
import { inSlices } from '../../time/turns.ts';
import { findColumns } from './columns.ts';

export const maxRosterRows = 10_000;

/** Blank lines count too, except those at the end. */
const maxLines = 3 * maxRosterRows;
const maxLineLength = 20_000;

/** How far down a title may push the header. */
const headerSearchRows = 30;

export interface SheetRow {
  /** Where the row starts in the file, counted from 1. */
  line: number;
  cells: string[];
}

/** The import speaks to the provider's staff through the command line, which is in English. */
export const refuseRoster = (problems: Record<string, string>) =>
  invalid(Object.fromEntries(Object.entries(problems).map(([where, en]) => [where, { pt: en, en }])));

const overLimit = (en: string) => tooLarge({ pt: en, en });

/** The file's lines, once their number and length are known to be within the limits. */
function splitLines(csv: string): string[] {
  // A spreadsheet may save its empty rows down to the last one, a million lines below.
  let end = csv.length;
  while (end > 0 && ' \t\r\n;,'.includes(csv.charAt(end - 1))) end--;
  const lines = csv.slice(0, end).split(/\r+\n?|\n/, maxLines + 1);
  if (lines.length > maxLines)
    throw overLimit(
      `A roster holds at most ${maxRosterRows} rows, and ${maxLines} lines with the blank ones.`,
    );
  const overlong = lines.findIndex(({ length }) => length > maxLineLength);
  if (overlong >= 0) throw overLimit(`Line ${overlong + 1} has over ${maxLineLength} characters.`);
  return lines;
}

async function* readRows(lines: string[], delimiter: string, lenient = false): AsyncGenerator<SheetRow> {
  const chunks = Readable.from(inSlices(lines, 25)).map((slice: string[]) => `${slice.join('\n')}\n`);
  const parser = parse({
    delimiter,
    bom: true,
    info: true,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: lenient,
    skip_records_with_empty_values: true,
  });
  for await (const { record, info } of chunks.pipe(parser) as AsyncIterable<{ record: string[]; info: Info }>)
    yield {
      line: info.lines - record.join('').split('\n').length + 1,
      cells: record.map((cell) => plainWidth(cell).trim()),
    };
}

function isHeader({ cells }: SheetRow): boolean {
  const kinds = new Set(findColumns(cells).map(({ kind }) => kind));
  return kinds.has('unit') && (kinds.has('name') || kinds.has('serial'));
}

async function findHeader(lines: string[], delimiter: string): Promise<SheetRow | undefined> {
  let searched = 0;
  for await (const row of readRows(lines, delimiter, true)) {
    if (isHeader(row)) return row;
    if (++searched === headerSearchRows) break;
  }
  return undefined;
}

async function rowsUnder(header: SheetRow, lines: string[], delimiter: string): Promise<SheetRow[]> {
  const rows = [];
  const textOf = ({ cells }: SheetRow) => cells.filter(Boolean).join();
  const headerText = textOf(header);
  for await (const row of readRows(lines, delimiter)) {
    // A report printed in pages repeats its header.
    if (row.line > header.line && textOf(row) !== headerText) rows.push(row);
    if (rows.length > maxRosterRows) throw overLimit(`A roster holds at most ${maxRosterRows} rows.`);
  }
  return rows;
}

/** The header and the rows under it, split by whichever delimiter yields a header. */
export async function readSheet(csv: string): Promise<{ header: SheetRow; rows: SheetRow[] }> {
  const lines = splitLines(csv);
  if (!lines.some(Boolean)) throw refuseRoster({ file: 'The file is empty.' });
  for (const delimiter of [';', ',', '\t']) {
    const header = await findHeader(lines, delimiter);
    if (!header) continue;
    try {
      return { header, rows: await rowsUnder(header, lines, delimiter) };
    } catch (error) {
      throw error instanceof CsvError ? refuseRoster({ file: error.message }) : error;
    }
  }
  throw refuseRoster({
    file: 'No header found. Save the sheet as CSV, with a row that names a unit column (Unidade, Apto or Unit) and a name or remote column (Nome, Name, Controle or Remote).',
  });
}
