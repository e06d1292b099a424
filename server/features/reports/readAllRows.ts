import { maxExportRows } from '@concierge/rules';
import type { SelectQueryBuilder } from 'kysely';
import { readInPages } from '../../database/readInPages.ts';
import type { Db } from '../../database/tables.ts';
import { tooLarge } from '../../http/errors.ts';

const tooManyRows = () =>
  tooLarge({
    pt: `O relatório passa de ${maxExportRows.toLocaleString('pt-BR')} linhas. Escolha um período menor.`,
    en: `The report has more than ${maxExportRows.toLocaleString('en')} rows. Choose a shorter period.`,
  });

/** For a report that is not paged. One that is too long gets 413. */
export const readAllRows = <Schema, From extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, From, Row>,
  signal = new AbortController().signal,
) => readInPages(db, query, { maxRows: maxExportRows, refusal: tooManyRows, signal });
