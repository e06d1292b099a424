import { type Language, searchKey } from '@concierge/rules';
import type { z } from 'zod';
import type { Db } from '../../../database/tables.ts';
import { letRequestsRun } from '../../../time/turns.ts';
import { condominiumInPath } from '../../buildings/lookups.ts';
import type { Filter } from '../filter.ts';
import { selectPeople } from '../byVisitor.ts';
import { readAllRows } from '../readAllRows.ts';
import type { exportQuery } from '../shapes.ts';
import { readStatement } from '../statement.ts';
import { readExtras } from '../summary.ts';
import { selectExportedVisits } from '../visits.ts';
import { writeCsv } from './csv.ts';
import { type Contents, namedDays, reportContents, toHeading } from './heading.ts';
import { peopleTable } from './peopleTable.ts';
import { statementContents, statementTable } from './statementFile.ts';
import type { Table, TableWithTotals } from './table.ts';
import { visitsTable } from './visitsTable.ts';
import { speaker } from './wording.ts';

/** Only plain letters and digits, so that any header, phone and mail program takes it. */
const fileNamePart = (text: string) => (searchKey(text).match(/[a-z\d]+/g) ?? []).join('-').slice(0, 60);

/** The whole file is built before it is sent, so a slow download does not tie up the database or the heavy-work queue. */
async function collect(parts: AsyncIterable<string | Buffer>, signal: AbortSignal): Promise<Buffer> {
  const all = [];
  for await (const part of parts) {
    signal.throwIfAborted();
    // A small buffer is a view of a far larger one, all of which would be kept with it.
    all.push(new Uint8Array(Buffer.from(part)));
  }
  return Buffer.concat(all);
}

export async function exportReport(
  db: Db,
  filter: Filter,
  { view, format }: z.output<typeof exportQuery>,
  language: Language,
  signal: AbortSignal,
) {
  const say = speaker(language);

  async function toFile<Row>(table: Table<Row>, contents: Contents, whose = '') {
    const nameParts = [fileNamePart(say(view)), fileNamePart(whose), ...namedDays(filter)];
    const name = `${nameParts.filter(Boolean).join('_')}.${format}`;
    await letRequestsRun();
    const condominium = await condominiumInPath(db, filter.resident.condominium_id);
    const heading = toHeading(contents, condominium.name, filter, language);
    if (format === 'csv') {
      const content = await collect(writeCsv(table, heading, language), signal);
      return { name, type: 'text/csv; charset=utf-8', content };
    }
    // Loaded on first use, to keep start-up short. Loading blocks other requests, so it is split in two.
    await import('./fonts.ts');
    await letRequestsRun();
    const { writePdf } = await import('./pdf.ts');
    const content = await collect(writePdf(table, heading, language, signal), signal);
    return { name, type: 'application/pdf', content };
  }

  async function toReport<Row>(title: string, table: TableWithTotals<Row>) {
    await letRequestsRun();
    const figures = { ...(await readExtras(db, filter)), ...table.totals };
    return toFile(table, reportContents(title, filter, figures, language));
  }

  if (view === 'statement') {
    const statement = await readStatement(db, filter, signal);
    return toFile(
      statementTable(statement, filter, language),
      statementContents(statement, language),
      statement.name,
    );
  }
  if (view === 'visitors') {
    const people = await readAllRows(db, selectPeople(db, filter), signal);
    return toReport(say('visitorsTitle'), peopleTable(people, filter, language));
  }
  const visits = await readAllRows(db, selectExportedVisits(db, filter), signal);
  return toReport(say('visitsTitle'), visitsTable(visits, filter, language));
}
