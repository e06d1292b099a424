import { batteryChartDays, batteryReminderMs, dayMs, relapse, replacementRisePct } from '@concierge/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context, CurrentResident } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { remotesOf } from './lookups.ts';
import type { remoteDetailShape } from './shapes.ts';

const latest = (...instants: (Date | string | number | null)[]) =>
  new Date(Math.max(...instants.map((instant) => new Date(instant ?? 0).getTime()))).toISOString();

/** A remote's readings since an instant. `replaced` marks a rise in level that the next week did not take back. */
const markedReadings = (remoteId: string, since: string) => sql`
  select at, battery_pct, low, case when rose then not exists (
    select from battery_readings as later
    where later.remote_id = ${remoteId} and later.at >= reading.at
      and later.at <= reading.at + ${relapse.withinMs}::int * interval '1 millisecond'
      and (later.low or later.battery_pct <= old_pct + ${relapse.marginPct})
  ) else false end as replaced
  from (
    select at, battery_pct, low, lead(battery_pct) over newest_first as old_pct, coalesce(
      battery_pct - lead(battery_pct) over newest_first >= ${replacementRisePct},
      lead(low) over newest_first and not low
    ) as rose
    from battery_readings
    where remote_id = ${remoteId} and at >= ${since}
    window newest_first as (order by at desc)
  ) as reading`;

export async function describeRemote(
  { db, clock }: Context,
  resident: CurrentResident,
  id: string,
): Promise<z.infer<typeof remoteDetailShape>> {
  const now = clock.now();
  const { held_since: visibleFrom, ...remote } = await remotesOf(db, resident, now)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

  const from = latest(now.getTime() - batteryChartDays * dayMs);
  const chartFrom = latest(from, visibleFrom);

  // The reading just before the chart tells whether the chart's first one is a new battery.
  const before = await db
    .selectFrom('battery_readings')
    .select(({ fn }) => fn.max('at').as('at'))
    .where('remote_id', '=', id)
    .where('at', '<', chartFrom)
    .executeTakeFirst();
  const { rows: readings } = await sql<{
    at: string;
    battery_pct: number | null;
    low: boolean;
    replaced: boolean;
  }>`
    select at, battery_pct, low, replaced from (
      select *,
        lead(replaced) over (order by at) as before_replacement,
        row_number() over (partition by half_day order by at desc) = 1 as last,
        row_number() over (partition by half_day order by low desc, battery_pct, at) = 1 as lowest
      from (${markedReadings(id, latest(before?.at ?? chartFrom, visibleFrom))}) as marked,
        date_bin('12 hours', at, timestamptz '2000-01-01 00:00Z') as half_day
      where at >= ${chartFrom}
    ) as ranked
    where last or lowest or replaced or before_replacement
    order by at`.execute(db);

  const replacement = await sql<{ at: string }>`
    select at from (${markedReadings(id, visibleFrom)}) as marked where replaced order by at desc limit 1`.execute(
    db,
  );

  const alerts = await db
    .selectFrom('alerts')
    .select('created_at')
    .where('resident_id', '=', resident.id)
    .where('ref_id', '=', id)
    .where('created_at', '>=', chartFrom)
    .orderBy('created_at')
    .execute();

  const limitEnds = Date.parse(remote.last_alert_at ?? '') + batteryReminderMs;
  return {
    ...remote,
    next_reminder_at: limitEnds > now.getTime() ? latest(limitEnds) : null,
    replaced_at: replacement.rows[0]?.at ?? null,
    history: {
      from,
      to: latest(now, remote.last_seen),
      readings,
      alerts: alerts.map(({ created_at }) => created_at),
      replacements: readings.filter(({ replaced }) => replaced).map(({ at }) => at),
    },
  };
}
