import { wallClock } from '@concierge/rules';
import type { visitTotals } from '../visits.ts';

/** A cell of the PDF: its text, perhaps with a small second line. */
export interface Cell {
  text: string;
  detail?: string;
  tone?: 'good' | 'warning' | 'muted';
}

export interface PdfColumn<Row> {
  title: string;
  /** Its share of the page's width. */
  share: number;
  align?: 'right';
  cell(row: Row): Cell;
}

export interface CsvColumn<Row> {
  title: string;
  value(row: Row): string | number | null;
}

export type Totals = Record<keyof typeof visitTotals | 'visitors', number>;

/** One view of the report, ready for either format. */
export interface Table<Row> {
  rows: Row[];
  pdf: PdfColumn<Row>[];
  /** A small line under a row of the PDF, across the page. */
  note?(row: Row): string;
  /** Sets the PDF's rows as close or as far apart as suits one page, where they fit on one. */
  fillsOnePage?: boolean;
  csv: CsvColumn<Row>[];
}

export interface TableWithTotals<Row> extends Table<Row> {
  /** Added up from the rows, so that the two agree even when an event arrives while the file is being made. */
  totals: Totals;
}

/** A local time that spreadsheets read as one in every locale. */
export function sheetTime(instant: string | null, zone: string) {
  if (!instant) return null;
  const { day, time } = wallClock(instant, zone);
  return `${day} ${time}`;
}
