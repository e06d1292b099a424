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

export interface Totals {
  visits: number;
  visitors: number;
  minutes: number;
  insideNow: number;
  noExit: number;
  hasLongStay?: boolean;
}

/** One view of the report, ready for either format. The totals come from the rows, so the two cannot disagree. */
export interface Table<Row> {
  rows: Row[];
  totals: Totals;
  pdf: PdfColumn<Row>[];
  csv: CsvColumn<Row>[];
}

export const sum = <Row>(rows: Row[], of: (row: Row) => number | boolean | null) =>
  rows.reduce((total, row) => total + Number(of(row)), 0);
