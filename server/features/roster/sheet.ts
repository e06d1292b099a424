import { plainWidth } from '@concierge/rules';
import { CsvError, type Info, parse } from 'csv-parse/sync';
import { invalid, tooLarge } from '../../http/errors.ts';
import { findColumns } from './columns.ts';

export const maxRosterRows = 10_000;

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

function readRows(text: string, delimiter: string, to: number, lenient = false): SheetRow[] {
  const records = parse(text, {
    delimiter,
    to,
    bom: true,
    info: true,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: lenient,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => ({
    line: info.lines - record.join('').split('\n').length + 1,
    cells: record.map((cell) => plainWidth(cell).trim()),
  }));
}

function isHeader({ cells }: SheetRow): boolean {
  const { unit, name, serial } = findColumns(cells);
  return unit.length > 0 && name.length + serial.length > 0;
}

/** The header and the rows under it, split by whichever delimiter yields a header. */
export function readSheet(csv: string): { header: SheetRow; rows: SheetRow[] } {
  const text = csv.replace(/\r+\n?/g, '\n');
  for (const delimiter of [';', ',', '\t']) {
    const top = readRows(text.slice(0, 64 * 1024), delimiter, headerSearchRows, true);
    const header = top.find(isHeader);
    if (!header) continue;
    try {
      const rows = readRows(text, delimiter, maxRosterRows + headerSearchRows + 1).filter(
        // A report printed in pages repeats its header.
        ({ line, cells }) => line > header.line && cells.join() !== header.cells.join(),
      );
      const tooMany = `A roster holds at most ${maxRosterRows} rows.`;
      if (rows.length > maxRosterRows) throw tooLarge({ pt: tooMany, en: tooMany });
      return { header, rows };
    } catch (error) {
      throw error instanceof CsvError ? refuseRoster({ file: error.message }) : error;
    }
  }
  throw refuseRoster({
    file: 'No header found. Save the sheet as CSV, with a row that names a unit column (Unidade, Apto or Unit) and a name or remote column (Nome, Name, Controle or Remote).',
  });
}
