import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

// The nearest package.json maps `#inter`: to the font package in a checkout, and to a folder beside a bundled server.
const { resolve } = createRequire(import.meta.url);

/** pdfkit takes an open font wherever it takes a path, though its types do not say so. */
const open = (weight: string) =>
  create(readFileSync(resolve(`#inter/${weight}/Inter_${weight}.ttf`))) as unknown as string;

/** Opened once, because reading their layout tables takes longer than writing a month's report. */
export const fonts = { regular: open('400Regular'), strong: open('600SemiBold') };
