import { type Language, maxExportRows } from '@concierge/rules';
import type { z } from 'zod';
import { readInPages } from '../../../database/readInPages.ts';
import type { Db } from '../../../database/tables.ts';
import { tooLarge } from '../../../http/errors.ts';
import { letRequestsRun } from '../../../time/turns.ts';
import { condominiumInPath } from '../../buildings/lookups.ts';
import type { Filter } from '../filter.ts';
import { selectPeople } from '../byVisitor.ts';
import type { exportQuery } from '../shapes.ts';
import { readExtras } from '../summary.ts';
import { selectExportedVisits } from '../visits.ts';
import { writeCsv } from './csv.ts';
import { describeReport, namedDays } from './heading.ts';
import { peopleTable } from './peopleTable.ts';
import type { Table } from './table.ts';
import { visitsTable } from './visitsTable.ts';
import { speaker } from './wording.ts';

const tooManyRows = () =>
  tooLarge({
    pt: `O relatório passa de ${maxExportRows.toLocaleString('pt-BR')} linhas. Escolha um período menor.`,
    en: `The report has more than ${maxExportRows.toLocaleString('en')} rows. Choose a shorter period.`,
  });

/** The whole file is built before it is sent, so a slow download does not tie up the database or the heavy-work queue. */
async function collect(parts: AsyncIterable<string | Buffer>, signal: AbortSignal): Promise<Buffer> {
  const all = [];
  for await (const part of parts) {
    signal.throwIfAborted();
    all.push(Buffer.from(part));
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

  async function toFile<Row>(table: Table<Row>) {
    const name = `${[say(view).toLowerCase(), ...namedDays(filter)].join('_')}.${format}`;
    await letRequestsRun();
    const figures = { ...(await readExtras(db, filter)), ...table.totals };
    await letRequestsRun();
    const condominium = await condominiumInPath(db, filter.resident.condominium_id);
    const heading = describeReport(say(`${view}Title`), condominium.name, filter, figures, language);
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

  const limits = { maxRows: maxExportRows, refusal: tooManyRows, signal };
  if (view === 'visitors')
    return toFile(peopleTable(await readInPages(db, selectPeople(db, filter), limits), filter, language));
  const visits = selectExportedVisits(db, filter);
  return toFile(visitsTable(await readInPages(db, visits, limits), filter, language));
}
