import { beforeEach } from 'vitest';
import { ok } from './index.ts';
import { runJobWith, startPostOffice } from './postOffice.ts';
import { serverForFile } from './suite.ts';

export const noon = Date.parse('2026-03-10T12:00:00-03:00');

/** A server for a file of tests on battery messages. Each starts at noon with an empty outbox and a new `office`. */
export async function batteryMessageSuite(onOffice) {
  const server = await serverForFile();
  let office;
  beforeEach(async () => {
    onOffice((office = await startPostOffice()));
    server.clock.set(noon);
    server.logs.length = 0;
    await server.db.deleteFrom('outbox').execute();
  });

  const report = (home, battery_pct, on = server) =>
    ok(on.reportBattery(home.condominium, [{ serial: home.remote.serial, battery_pct, low: true }]));

  /** A home whose remote has just alerted. With a `level` of null, its receiver reports only a flag. */
  async function lowRemote({ level = 15, ...fields } = {}, on = server) {
    const home = await on.addHome(fields);
    const usual = { serial: 'AB-123', label: 'Carro', battery_type: 'CR2032' };
    home.remote = await on.addRemote(home.unit, { ...usual, ...fields.remote });
    await report(home, level, on);
    return home;
  }

  /** Moves the clock, runs the job, and returns what has arrived at the post office. */
  async function after(ms, { on = server, senders = office.senders } = {}) {
    on.clock.advance(ms);
    await runJobWith(senders, on, 'battery-messages');
    return office.received.splice(0);
  }

  return { server, report, lowRemote, after };
}
