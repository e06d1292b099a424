import PDFDocument from 'pdfkit';
import { fonts } from './fonts.ts';
import type { Heading } from './heading.ts';

export type Pdf = PDFKit.PDFDocument;

export const colors = {
  text: '#17171A',
  muted: '#5B5B64',
  accent: '#066D66',
  good: '#17703A',
  warning: '#8F4E00',
  fill: '#F2F2F5',
  hairline: '#D9D9DE',
};

/** The printed part of an A4 page, in points. */
export const frame = { left: 42, top: 42, width: 511, bottom: 786 };

export function openPdf({ title, place }: Heading, language: string): Pdf {
  const { regular, strong } = fonts;
  const info = { Title: `${title} · ${place}`, Creator: 'Condominium Concierge' };
  return new PDFDocument({ size: 'A4', margin: 0, font: regular, lang: language, displayTitle: true, info })
    .registerFont('regular', regular)
    .registerFont('strong', strong);
}

export const pen = (pdf: Pdf, font: 'regular' | 'strong', size: number, color: keyof typeof colors) =>
  pdf.font(font).fontSize(size).fillColor(colors[color]);

/** A strong pen of this size, or as much smaller as keeps the text on one line, down to half. */
function penToFit(pdf: Pdf, text: string, size: number, width: number) {
  const fit = (width - 2) / pen(pdf, 'strong', size, 'text').widthOfString(text);
  return pdf.fontSize(size * Math.max(0.5, Math.min(1, fit)));
}

/** Draws the top of the first page, and returns where the table may start. */
export function drawHeading(pdf: Pdf, { title, place, period, figures, notes }: Heading): number {
  const { left, top, width } = frame;
  pen(pdf, 'strong', 10, 'accent').text(place, left, top, { width });
  penToFit(pdf, title, 22, width).text(title, left, pdf.y + 4, { width });
  pen(pdf, 'regular', 11, 'muted').text(period, left, pdf.y + 2, { width });

  const [y, gap, height, padding] = [pdf.y + 16, 8, 52, 10];
  const step = (width + gap) / figures.length;
  figures.forEach(({ label, value }, index) => {
    const x = left + index * step;
    pdf.roundedRect(x, y, step - gap, height, 8).fill(colors.fill);
    pen(pdf, 'regular', 8.5, 'muted').text(label, x + padding, y + padding, { lineBreak: false });
    penToFit(pdf, value, 15, step - gap - 2 * padding).text(value, x + padding, y + 24, { lineBreak: false });
  });

  pdf.y = y + height + 8;
  for (const note of notes) pen(pdf, 'regular', 8.5, 'muted').text(note, left, pdf.y + 2, { width });
  return pdf.y + 10;
}

export const signaturesHeight = 54;

/** A line for each to sign on, side by side at the foot of the page. */
export function drawSignatures(pdf: Pdf, names: string[]): void {
  const [gap, y] = [32, frame.bottom - 20];
  const width = (frame.width + gap) / names.length - gap;
  names.forEach((name, index) => {
    const x = frame.left + index * (width + gap);
    pdf.rect(x, y, width, 0.5).fill(colors.text);
    pen(pdf, 'regular', 8.5, 'muted').text(name, x, y + 4, {
      width,
      height: 24,
      align: 'center',
      ellipsis: true,
    });
  });
}

export function drawFooter(pdf: Pdf, { title, place, issued }: Heading, pageNumber: string): void {
  const { left, width, bottom } = frame;
  pen(pdf, 'regular', 7.5, 'muted')
    .text(`${title} · ${place}`, left, bottom + 10, { width, height: 10, ellipsis: true })
    .text(issued, left, bottom + 20, { lineBreak: false })
    .text(pageNumber, left, bottom + 20, { width, align: 'right' });
}
