import { dayMs } from '@concierge/rules';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { storeInSlices } from '../../database/sqlParts.ts';
import { Batch, type BatchReply } from '../../http/batch.ts';
import { tellUnits } from '../../realtime/events.ts';
import { condominiumInPath } from '../buildings/lookups.ts';
import { findRemotesBySerial, severalFit } from '../buildings/spellings.ts';
import { readingRow } from './readingRow.ts';
import { type Reading, recordReadings } from './recordReadings.ts';

const compiledRow = z.compile(readingRow);

type Received = Omit<Reading, 'at'>;

/** Drops each reading that has the same remote and stamp as one before it. */
function withoutRepeats(readings: Received[]): Received[] {
  const seen = new Set<string>();
  return readings.filter(({ remote_id, stamp }) => {
    const repeated = stamp !== null && seen.has(remote_id + stamp);
    seen.add(remote_id + stamp);
    return !repeated;
  });
}

/**
 * Gives each reading the time at which it counts, and puts the newest first. A batch is stored in slices, so with the
 * oldest first, 15% could raise an alert before the 100% that follows it was stored.
 */
function timedNewestFirst(readings: Received[], arrival: Date): Reading[] {
  const ordered = readings
    .map((reading) => ({ reading, ms: reading.stamp ? Date.parse(reading.stamp) : arrival.getTime() }))
    .sort((a, b) => a.ms - b.ms)
    .reverse();
  // Readings of one remote that would all get the arrival time are set a millisecond apart, to keep their order.
  const latestFreeMs = new Map<string, number>();
  return ordered.map(({ reading, ms }) => {
    const at = Math.min(ms, latestFreeMs.get(reading.remote_id) ?? arrival.getTime());
    latestFreeMs.set(reading.remote_id, at - 1);
    return { ...reading, at: new Date(at).toISOString() };
  });
}

export async function ingestReadings(
  { db, clock }: Context,
  condominiumId: string,
  rows: unknown[],
): Promise<BatchReply> {
  const arrival = clock.now();
  const batch = new Batch(rows);
  const { time_zone } = await condominiumInPath(db, condominiumId);
  const wellFormed = await batch.read(compiledRow, { zone: time_zone, now: arrival, maxAheadMs: dayMs });

  const remotesFor = await findRemotesBySerial(
    wellFormed.map(({ serial }) => serial),
    (filter) =>
      db
        .selectFrom('remotes')
        .select(['serial', 'id'])
        .where('condominium_id', '=', condominiumId)
        .where(filter)
        .execute(),
  );
  const received = wellFormed.flatMap(({ index, serial, at, battery_pct, low }) => {
    const fitting = remotesFor(serial);
    const [remote, another] = fitting;
    if (!remote) return batch.reject(index, 'serial: No remote has this serial in this condominium.');
    if (!another) return { remote_id: remote.id, stamp: at, battery_pct, low };
    const serials = fitting.map((each) => each.serial);
    return batch.reject(index, `serial: ${severalFit('remotes', serials)}`);
  });

  const readings = timedNewestFirst(withoutRepeats(received), arrival);
  const changedUnits: string[] = [];
  try {
    const accepted = await storeInSlices(db, readings, async (tx, slice) => {
      const { stored, unitIds } = await recordReadings(tx, slice, clock.now());
      changedUnits.push(...unitIds);
      return stored;
    });
    return batch.reply(accepted);
  } finally {
    await tellUnits(db, ['remotes'], changedUnits);
  }
}

const batteryReport = z.object({
  serial: z.unknown().optional(),
  battery_pct: z.unknown().optional(),
  low: z.unknown().optional(),
});

function holdsReading(event: unknown): boolean {
  const { serial, battery_pct, low } = batteryReport.safeParse(event).data ?? {};
  const given = (value: unknown) => value != null && value !== '';
  return given(serial) && (given(battery_pct) || given(low));
}

/**
 * Records the battery readings inside a batch of gate events, as it was sent. Each is judged on its own, whatever
 * becomes of its event. Returns those that were rejected, by the event's index.
 */
export async function ingestReadingsInEvents(
  context: Context,
  condominiumId: string,
  events: unknown[],
): Promise<BatchReply['rejected']> {
  const indexes = events.flatMap((event, index) => (holdsReading(event) ? index : []));
  if (indexes.length === 0) return [];
  const rows = indexes.map((index) => events[index]);
  const { rejected } = await ingestReadings(context, condominiumId, rows);
  return rejected.map(({ index, reason }) => ({ index: indexes[index] ?? index, reason }));
}
