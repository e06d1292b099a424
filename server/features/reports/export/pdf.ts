import type { Language } from '@concierge/rules';
import { letRequestsRun, inSlices } from '../../../time/turns.ts';
import { sum } from '../sums.ts';
import type { Heading } from './heading.ts';
import {
  colors,
  drawFooter,
  drawHeading,
  drawSignatures,
  frame,
  openPdf,
  type Pdf,
  pen,
  signaturesHeight,
} from './pdfPage.ts';
import type { Table } from './table.ts';
import { speaker } from './wording.ts';

const [textSize, detailSize, headPadding, gutter, headHeight] = [9, 7, 5, 8, 20];

/** Lays the columns across the page, and measures and draws their rows. */
function tableOn<Row>(pdf: Pdf, { pdf: columns, note = () => '' }: Table<Row>, padding: number) {
  let edge = frame.left;
  const boxes = columns.map((column) => {
    const x = column.align ? edge + gutter : edge;
    edge += column.share * frame.width;
    return { ...column, x, width: column.share * frame.width - gutter };
  });
  type Box = (typeof boxes)[number];

  const fontOf = (box: Box) => (box === boxes[0] ? 'strong' : 'regular');

  /** Wrapping is most of pdfkit's work, and few cells need it. */
  const fits = (text: string, { width }: Box) => pdf.widthOfString(text) <= width;
  const heightOf = (text: string, box: Box) =>
    fits(text, box) ? pdf.currentLineHeight(true) : pdf.heightOfString(text, { width: box.width });
  const write = (text: string, box: Box, y: number) => {
    const { x, width, align } = box;
    if (!fits(text, box)) return pdf.text(text, x, y, { width, align }).y;
    pdf.text(text, align ? x + width - pdf.widthOfString(text) : x, y, { lineBreak: false });
    return y + pdf.currentLineHeight(true);
  };
  const rule = (y: number, color: string, thickness: number) =>
    pdf
      .moveTo(frame.left, y)
      .lineTo(frame.left + frame.width, y)
      .lineWidth(thickness)
      .stroke(color);

  const noteHeight = (text: string) =>
    text ? pdf.font('regular', detailSize).heightOfString(text, { width: frame.width }) : 0;

  return {
    measure(row: Row): number {
      const heights = boxes.map((box) => {
        const { text, detail } = box.cell(row);
        pdf.font(fontOf(box), textSize);
        const height = heightOf(text, box);
        pdf.font('regular', detailSize);
        return detail ? height + heightOf(detail, box) : height;
      });
      return Math.max(...heights) + noteHeight(note(row)) + 2 * padding;
    },

    drawHead(y: number): void {
      pen(pdf, 'strong', 8, 'accent');
      for (const box of boxes) write(box.title, box, y + headPadding);
      rule(y + headHeight, colors.accent, 1);
    },

    drawRow(row: Row, y: number, height: number): void {
      for (const box of boxes) {
        const { text, detail, tone = 'text' } = box.cell(row);
        pen(pdf, fontOf(box), textSize, tone);
        const below = write(text, box, y + padding);
        if (!detail) continue;
        pen(pdf, 'regular', detailSize, 'muted');
        write(detail, box, below);
      }
      const noted = note(row);
      if (noted) {
        const top = y + height - padding - noteHeight(noted);
        pen(pdf, 'regular', detailSize, 'warning').text(noted, frame.left, top, { width: frame.width });
      }
      rule(y + height, colors.hairline, 0.5);
    },
  };
}

const paddings = { least: 1.5, usual: 5, most: 7 };

/** The points above and below each row, when the first page has this much room for them. */
function rowPadding<Row>(pdf: Pdf, table: Table<Row>, room: number): number {
  const { rows, fillsOnePage } = table;
  if (!fillsOnePage || rows.length * textSize > room) return paddings.usual;
  const spare = (room - sum(rows, tableOn(pdf, table, 0).measure) - 1) / (2 * rows.length);
  return spare < paddings.least ? paddings.usual : Math.min(spare, paddings.most);
}

/** Rows are split into pages before drawing, so that each page can print the number of pages. */
export async function* writePdf<Row>(
  table: Table<Row>,
  heading: Heading,
  language: Language,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const say = speaker(language);
  const pdf = openPdf(heading, language);
  // A font's first use is slow and blocks other requests, so they get a turn between fonts.
  for (const font of ['regular', 'strong']) {
    await letRequestsRun();
    pdf.font(font).widthOfString(heading.title);
  }
  await letRequestsRun();
  const firstTop = drawHeading(pdf, heading);
  const roomToSign = heading.signatures ? signaturesHeight : 0;
  const padding = rowPadding(pdf, table, frame.bottom - roomToSign - firstTop - headHeight);
  const { measure, drawHead, drawRow } = tableOn(pdf, table, padding);

  let page = { top: firstTop, lines: [] as { row: Row; y: number; height: number }[] };
  const pages = [page];
  let y = page.top + headHeight;
  await letRequestsRun();
  // The first rows are slow to measure, while their words are new to the font.
  for await (const slice of inSlices(table.rows, 25))
    for (const row of slice) {
      signal.throwIfAborted();
      const height = measure(row);
      // Signatures share a page with the last row, so that nobody signs a blank sheet.
      const below = row === table.rows.at(-1) ? roomToSign : 0;
      if (y + height + below > frame.bottom) {
        pages.push((page = { top: frame.top, lines: [] }));
        y = page.top + headHeight;
      }
      page.lines.push({ row, y, height });
      y += height;
    }

  for (const [index, { top, lines }] of pages.entries()) {
    await letRequestsRun();
    if (index > 0) pdf.addPage();
    drawHead(top);
    for (const line of lines) drawRow(line.row, line.y, line.height);
    if (table.rows.length === 0) pen(pdf, 'regular', 10, 'muted').text(say('empty'), frame.left, y + 12);
    if (heading.signatures && index === pages.length - 1) drawSignatures(pdf, heading.signatures);
    drawFooter(pdf, heading, say('page', index + 1, pages.length));
    const drawn = pdf.read() as Buffer | null;
    if (drawn) yield drawn;
  }
  await letRequestsRun();
  pdf.end();
  for (let rest: Buffer | null; (rest = pdf.read() as Buffer | null);) yield rest;
}
