import { randomUUID } from 'node:crypto';
import { ok } from './caller.ts';

let documents = 10_000;

/** Registers visitors of a home at the gate, and reports their comings and goings. Times without an offset are local. */
export function gateOf(server, { condominium, unit }) {
  const event = (who, direction, at, fields = {}) => ({
    id: randomUUID(),
    unit_id: unit.id,
    ...(typeof who === 'string' ? { person_name: who } : { visitor_id: who.id }),
    direction,
    at,
    gate: 'Portaria social',
    method: 'qr',
    ...fields,
  });
  const report = (events) =>
    ok(server.provider.post(`/condominiums/${condominium.id}/access-events`, { events }));

  return {
    event,
    report,
    /** By default the visitor expired long ago, so that only their visits show in a report. */
    addVisitor: (fields = {}) =>
      server.put('visitors', {
        unit_id: unit.id,
        name: 'João Pereira',
        document: `RG${documents++}`,
        valid_from: '2015-01-01T00:00',
        valid_until: '2015-01-02T00:00',
        recurring: true,
        ...fields,
      }),
    stay: (visitor, arrival, exit?) =>
      report([event(visitor, 'in', arrival), ...(exit ? [event(visitor, 'out', exit)] : [])]),
    scan: (code, area?) =>
      ok(server.provider.post(`/condominiums/${condominium.id}/passes/validate`, { code, area })),
  };
}

/** A new home with its gate, on a clock set to noon of 20 March 2026 in São Paulo. */
export async function homeWithGate(server, fields?) {
  server.clock.set('2026-03-20T12:00-03:00');
  const home = await server.addHome(fields);
  return { ...home, ...gateOf(server, home), get: (path, headers?) => ok(home.api.get(path, headers)) };
}
