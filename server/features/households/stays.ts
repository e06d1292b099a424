// Turns what the provider says of a resident (this unit, this date, moved out or not) into stays.
import { type Day, dayOf, type Topic } from '@concierge/rules';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { tellUnits } from '../../realtime/events.ts';
import { type Leaver, recordDepartures } from './departure.ts';
import { type AskedDate, chooseMoveInDate, type MoveInDate } from './moveInDate.ts';
import { allStays, saveHistoryStarts, saveStays } from './records.ts';
import { findHandover, isOpen, type Stay } from './timeline.ts';

export interface AskedStay extends AskedDate {
  id: string;
  unit_id: string;
  document: string;
  moved_out?: boolean | null;
  /** A move-out from before the present stay is about an earlier one, and is ignored. */
  left_on?: Day | null;
  /** It comes from a roster. */
  imported?: boolean;
}

export interface SavedStay extends MoveInDate {
  id: string;
  moved_out: boolean;
  /** The unit, the date or the move-out is not what it was. */
  changed: boolean;
}

/** What a resident must fetch again when their history starts at another instant. */
const topicsOfHistory: Topic[] = [
  'alerts',
  'messages',
  'packages',
  'passages',
  'remotes',
  'vehicles',
  'visitors',
];

/** Every stay of these residents, and of the units that they are in or are going to. */
async function loadStays(tx: Db, asked: AskedStay[]): Promise<Stay[]> {
  const ids = sql`${asked.map(({ id }) => id)}::uuid[]`;
  const unitIds = sql`${asked.map(({ unit_id }) => unit_id)}::uuid[]
    || array(select unit_id from stays where resident_id = any(${ids}) and left_at is null)`;
  return allStays(tx)
    .where(sql<boolean>`(stays.resident_id = any(${ids}) or stays.unit_id = any(${unitIds}))`)
    .execute();
}

/** A roster gives a new record to someone listed under a new unit, so their earlier stays are found by document. */
async function loadStaysByDocument(tx: Db, asked: AskedStay[]) {
  const { rows } = await sql<{ document: string; id: number; moved_in_on: Day }>`
    select document, stays.id, moved_in_on
    from residents join stays on stays.resident_id = residents.id join units on units.id = residents.unit_id
    where document = any(${asked.map(({ document }) => document)}::text[])
      and condominium_id = (select condominium_id from units where id = ${asked[0]?.unit_id})`.execute(tx);
  return Map.groupBy(rows, ({ document }) => document);
}

/**
 * Opens, corrects and ends the stays of residents of one condominium, and carries out each departure. Call it under
 * `lockHouseholds`, once the residents are stored. Gives what holds for each, in the order asked.
 */
export async function recordStays(tx: Db, asked: AskedStay[], timeZone: string, now: Date) {
  const stays = await loadStays(tx, asked);
  const byDocument = await loadStaysByDocument(tx, asked);
  const byResident = Map.groupBy(stays, ({ resident_id }) => resident_id);
  const [instant, today] = [now.toISOString(), dayOf(now, timeZone)];
  const touched = new Set<Stay>();
  const leavers: (Stay & Leaver)[] = [];

  // Departures come first, since a newcomer's date depends on them.
  const steps = asked.map((given) => {
    const own = byResident.get(given.id) ?? [];
    const latest = own.at(-1);
    const wasIn = latest !== undefined && isOpen(latest);
    const isOldNews = wasIn && given.left_on != null && given.left_on < latest.moved_in_on;
    const moved_out = !isOldNews && (given.moved_out ?? (latest !== undefined && !wasIn));
    const goesOn = latest?.unit_id === given.unit_id && (wasIn || moved_out);
    const leaves = wasIn && (moved_out || !goesOn);
    if (leaves) {
      latest.left_at = instant;
      leavers.push(latest);
      touched.add(latest);
    }
    return { given, own, moved_out, present: goesOn ? latest : undefined, leaves };
  });
  const storedByUnit = Map.groupBy(stays, ({ unit_id }) => unit_id);

  const saved = steps.map(({ given, own, moved_out, present, leaves }): SavedStay => {
    const stay = present ?? {
      resident_id: given.id,
      unit_id: given.unit_id,
      time_zone: timeZone,
      moved_in_on: today,
      // The day of a move or a return is known, unlike that of someone who is only now entered in the system.
      date_given: own.length > 0,
      imported: given.imported ?? false,
      added_at: instant,
      left_at: moved_out ? instant : null,
      handover: false,
    };
    const first = own[0] ?? stay;
    const underOtherIds = first.imported ? (byDocument.get(given.document) ?? []) : [];
    const earlier = [
      ...own.filter((other) => other !== stay),
      ...underOtherIds.filter(({ id }) => id < (first.id ?? Infinity)),
    ];
    const others = (storedByUnit.get(given.unit_id) ?? []).filter((other) => other !== stay);
    const lastLeftAt = others
      .flatMap(({ left_at }) => left_at ?? [])
      .sort()
      .at(-1);
    const date = chooseMoveInDate(
      given,
      { moved_in_on: stay.moved_in_on, date_given: stay.date_given },
      {
        earlierMoveIns: earlier.map(({ moved_in_on }) => moved_in_on),
        lastDeparture: lastLeftAt && dayOf(lastLeftAt, timeZone),
      },
    );

    const redated = date.moved_in_on !== stay.moved_in_on;
    if (!present) stays.push(stay);
    if (!present || redated || date.date_given !== stay.date_given) touched.add(stay);
    // Someone whose date is changed to today arrives now, like someone who is added today.
    if (redated && date.moved_in_on === today) stay.added_at = instant;
    stay.moved_in_on = date.moved_in_on;
    stay.date_given = date.date_given;
    return { id: given.id, ...date, moved_out, changed: !present || redated || leaves };
  });
  if (touched.size === 0) return saved;

  const byUnit = Map.groupBy(stays, ({ unit_id }) => unit_id);
  const handovers = [...Map.groupBy(leavers, ({ unit_id }) => unit_id)].flatMap(([unitId, unitLeavers]) => {
    const handover = findHandover(unitLeavers, byUnit.get(unitId) ?? [], now);
    for (const stay of unitLeavers) stay.handover = handover !== undefined;
    return handover ?? [];
  });
  await saveStays(tx, [...touched]);
  const leaverIds = leavers.map(({ resident_id }) => resident_id);
  const moved = await saveHistoryStarts(tx, stays, leaverIds);
  await recordDepartures(tx, leavers, handovers, now);

  const newOrGone = new Set([
    ...leaverIds,
    ...steps.flatMap(({ given, own }) => (own.length ? [] : given.id)),
  ]);
  const redatedUnits = moved.flatMap(({ id, unit_id }) => (newOrGone.has(id) ? [] : unit_id));
  await tellUnits(tx, topicsOfHistory, [...redatedUnits, ...handovers.map(({ unit_id }) => unit_id)]);
  return saved;
}
