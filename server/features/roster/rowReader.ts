import { explainIssue } from '@concierge/rules';
import type { z } from 'zod';
import { isSpreadsheetError, saysNone } from './cells.ts';
import type { Column, ColumnKind } from './columns.ts';

export interface Cell extends Partial<Column> {
  heading: string;
  /** Empty where the office wrote that there is none. */
  text: string;
  /** As it stands in the file. */
  written: string;
}

const longestCell = 1_000;

export const quoted = (text: string) => JSON.stringify(text.slice(0, 60));

/** The first cell that is filled, or else the first. */
export const firstFilled = (cells: Cell[], kind: ColumnKind): Cell =>
  cells.find(({ text }) => text) ?? cells[0] ?? { heading: `No ${kind} column`, text: '', written: '' };

function whyBlank({ position, written }: Cell): string {
  if (position === undefined) return 'Add one, as this row needs it.';
  return written ? 'This counts as blank. Fill it in.' : 'Missing.';
}

/** Reads cells, collecting what is wrong with them. */
export class CellReader {
  readonly problems: string[] = [];

  complain({ heading, written }: Cell, problem: string): undefined {
    this.problems.push(`${heading}${written && ` ${quoted(written)}`}: ${problem}`);
  }

  read<Value>(cell: Cell, field: z.ZodType<Value>, text = cell.text): Value | undefined {
    if (isSpreadsheetError(text)) {
      this.problems.push(`${cell.heading}: The spreadsheet left the error ${text} here.`);
      return undefined;
    }
    const { data, error } = field.safeParse(text, { reportInput: true });
    const [issue] = error?.issues ?? [];
    if (!issue) return data;
    return this.complain(
      { ...cell, written: text || cell.written },
      text ? explainIssue(issue).en : whyBlank(cell),
    );
  }
}

/** One row's cells, by the kind of their column. */
export class RowReader extends CellReader {
  readonly #cells: Map<ColumnKind | undefined, Cell[]>;

  constructor(columns: Column[], values: string[]) {
    super();
    const cells = columns.map((column): Cell => {
      const written = values[column.position]?.slice(0, longestCell + 1) ?? '';
      const cell = { ...column, written, text: saysNone(written, column.kind) ? '' : written };
      if (written.length > longestCell) this.complain(cell, `Over ${longestCell} characters.`);
      return cell;
    });
    this.#cells = Map.groupBy(cells, ({ kind }) => kind);
  }

  /** Every cell of a kind, the preferred one first. */
  cells(kind: ColumnKind): Cell[] {
    return this.#cells.get(kind) ?? [];
  }

  cell(kind: ColumnKind): Cell {
    return firstFilled(this.cells(kind), kind);
  }
}
