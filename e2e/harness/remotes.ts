import { ok } from '@concierge/server/testing';
import { expect } from '@playwright/test';
import { test as base } from './fixtures.ts';
import { button } from './screen.ts';

export const test = base.extend({
  /** Sends one reading, stamped with the server's present. A boolean is a receiver's low flag. */
  report: ({ server, home }, provide) =>
    provide(async ({ serial }, level) => {
      const reading = typeof level === 'boolean' ? { low: level } : { battery_pct: level };
      const at = server.clock.now().toISOString();
      const reply = await ok(server.reportBattery(home.condominium, [{ serial, at, ...reading }]));
      expect(reply.accepted).toBe(1);
    }),
  /** Adds a remote and has it raise its alert. */
  runLow: ({ server, home, report }, provide) =>
    provide(async (label, unit = home.unit) => report(await server.addRemote(unit, { label }), 15)),
});

export const alerts = (page) => button(page, /Remote battery low/);
