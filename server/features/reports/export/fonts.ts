import { createRequire } from 'node:module';

// The nearest package.json maps `#inter`: to the font package in a checkout, and to a folder beside a bundled server.
const { resolve } = createRequire(import.meta.url);

export const fontFile = (weight: '400Regular' | '600SemiBold') =>
  resolve(`#inter/${weight}/Inter_${weight}.ttf`);
