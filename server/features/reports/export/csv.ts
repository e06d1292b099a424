import type { Language } from '@concierge/rules';
import { stringify } from 'csv-stringify/sync';
import { inSlices } from '../../../time/turns.ts';
import type { Heading } from './heading.ts';
import type { Table } from './table.ts';
import { speaker } from './wording.ts';

/** What Excel expects between columns, where the language is spoken. */
const delimiters: Record<Language, string> = { pt: ';', en: ',' };

/** The totals and notes go in one extra cell, since rows above or under the table would spoil sorting and sums. */
function aboutColumn<Row>([firstRow]: Row[], { title, period, figures, notes }: Heading, language: Language) {
  const totals = [title, period, ...figures.map(({ label, value }) => `${label}: ${value}`)].join(' · ');
  const about = [`${totals}.`, ...notes].join(' ');
  return { title: speaker(language)('about'), value: (row: Row) => (row === firstRow ? about : null) };
}

export async function* writeCsv<Row>(
  table: Table<Row>,
  heading: Heading,
  language: Language,
): AsyncGenerator<string> {
  const { rows } = table;
  const csv = [...table.csv, aboutColumn(rows, heading, language)];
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
