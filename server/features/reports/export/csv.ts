import type { Language } from '@concierge/rules';
import { stringify } from 'csv-stringify/sync';
import { inSlices } from '../../../time/turns.ts';
import type { Table } from './table.ts';

/** What Excel expects between columns, where the language is spoken. */
const delimiters: Record<Language, string> = { pt: ';', en: ',' };

export async function* writeCsv<Row>({ rows, csv }: Table<Row>, language: Language): AsyncGenerator<string> {
  // Text holding either delimiter is quoted, so that no part of a name becomes a cell in the other language's Excel.
  const options = {
    delimiter: delimiters[language],
    record_delimiter: '\r\n',
    escape_formulas: true,
    quoted_match: /[,;]/,
  };
  yield stringify([csv.map(({ title }) => title)], { ...options, bom: true });
  for await (const slice of inSlices(rows))
    yield stringify(
      slice.map((row) => csv.map(({ value }) => value(row))),
      options,
    );
}
