import { gateOf } from '@concierge/server/testing';
import { readFile } from 'node:fs/promises';
import { test as base } from './fixtures.ts';

/** Wednesday 8 July at 06:30 in the condominium, while it is still Tuesday in the browser. */
const now = '2026-07-08T06:30:00-03:00';

const in2026 = (time) => `2026-${time.replace(' ', 'T')}`;

export const test = base.extend({
  /** Sets the server's and the browser's clocks at `now`, before anyone signs in. */
  home: async ({ server, context }, provide) => {
    server.clock.set(now);
    await context.clock.setSystemTime(now);
    await provide(await server.addHome());
  },

  /** The gate's side. Times are the condominium's, in 2026: `06-19 08:00`. */
  gate: ({ server, home }, provide) => {
    const gate = gateOf(server, home);
    return provide({
      ...gate,
      /** Registers a visitor for these days, and records each `[arrival, departure]`. */
      async visitor(name, stays = [], [first, last] = ['01-01', '12-31']) {
        const visitor = await gate.addVisitor({
          name,
          valid_from: in2026(`${first} 00:00`),
          valid_until: in2026(`${last} 23:59`),
        });
        for (const stay of stays) await gate.stay(visitor, ...stay.map(in2026));
        return visitor;
      },
    });
  },
});

/** A cleaner, an overnight guest, a missed exit, someone inside, a no-show and a guest still to come. */
export async function addHousehold(gate) {
  await gate.visitor('Maria Conceição', [
    ['05-29 08:00', '05-29 16:00'],
    ['06-05 08:02', '06-05 16:10'],
    ['06-19 08:00', '06-19 12:00'],
    ['06-19 13:00', '06-19 16:30'],
    ['06-26 08:15'],
    ['07-03 08:00', '07-03 16:00'],
  ]);
  await gate.visitor('João Prado', [['07-04 22:00', '07-05 02:00']]);
  await gate.visitor('Lia Campos', [['07-05 00:00', '07-05 00:45']]);
  await gate.visitor('Téo Técnico', [['07-08 06:10']]);
  await gate.visitor('Nuno Faltou', [], ['07-01', '07-02']);
  await gate.visitor('Eva Futura', [], ['07-08', '07-10']);
}

/** A cleaner's June: six full days, one with only an exit, and one on which an operator let her in by name. */
export async function addCleaner(gate) {
  const shifts = ['02', '05', '12', '16', '23', '26'].map((day) => [`06-${day} 08:00`, `06-${day} 16:05`]);
  const cleaner = await gate.visitor('Maria das Graças Silva', shifts);
  await gate.report([
    gate.event(cleaner, 'out', '2026-06-08T16:00'),
    gate.event('Maria das Graças', 'in', '2026-06-18T08:10', { method: 'operator' }),
  ]);
  return cleaner;
}

export const periodHeading = (page) => page.getByRole('button', { name: /^Choose dates:/ });
export const chip = (page, name) => page.getByRole('button', { name, exact: true });
export const total = (page, name) => page.getByRole('group', { name, exact: true });

/** Taps a format in the open share sheet, and gives the file's name and text. */
export async function sharedFile(page, format) {
  const saved = page.waitForEvent('download');
  await page.getByRole('button', { name: format }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  const file = await saved;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}
