// Turns what the provider says of a resident (this unit, this date, moved out or not) into stays. Nothing is stored here.
import { type Day, dayOf } from '@concierge/rules';
import { type AskedDate, chooseMoveInDate, type MoveInDate } from './moveInDate.ts';
import { arrivalOf, findHandover, historyStarts, isOpen, type Stay, type UnitStay } from './timeline.ts';

export interface AskedStay extends AskedDate {
  /** The resident's. */
  id: string;
  unit_id: string;
  document: string;
  moved_out?: boolean | null;
  /** A roster's leaving date. When it is before the present stay began, the move-out is ignored. */
  left_on?: Day | null;
  /** It comes from a roster. */
  imported?: boolean;
}

/** A resident's move-in date and state once the plan is stored. */
export interface StayOutcome extends MoveInDate {
  id: string;
  moved_out: boolean;
  changed: boolean;
}

export interface PlanInput {
  /** Every stay of the residents, and of the units that they are in or are going to, in the order of recording. */
  stays: Stay[];
  /** The condominium's stays under each document. */
  byDocument: Map<string, { id: number; moved_in_on: Day }[]>;
  timeZone: string;
  now: Date;
}

/** Gives the stay that the call is about (the latest, or a new one), and in `ends` the open stay that it closes. */
function findStay(asked: AskedStay, latest: Stay | undefined, { timeZone, now }: PlanInput, today: Day) {
  const open = latest && isOpen(latest) ? latest : undefined;
  const isAboutEarlierStay = open && asked.left_on && asked.left_on < open.moved_in_on;
  const moved_out = !isAboutEarlierStay && (asked.moved_out ?? (latest !== undefined && !open));
  if (latest?.unit_id === asked.unit_id && (open || moved_out))
    return { stay: latest, moved_out, ends: moved_out ? open : undefined };
  const stay: Stay = {
    resident_id: asked.id,
    unit_id: asked.unit_id,
    time_zone: timeZone,
    moved_in_on: today,
    // Today is the real date of a move or a return. For a first stay it is only the day of entering the record.
    date_given: latest !== undefined,
    imported: asked.imported ?? false,
    added_at: now.toISOString(),
    left_at: moved_out ? now.toISOString() : null,
    handover: false,
  };
  return { stay, moved_out, ends: open };
}

/** A roster gives a new record to someone listed under a new unit, so their stays from before it are found by document. */
function earlierMoveIns(stay: Stay, own: Stay[], underDocument: { id: number; moved_in_on: Day }[] = []) {
  const first = own[0] ?? stay;
  const underOtherIds = underDocument.filter(({ id }) => first.imported && id < (first.id ?? Infinity));
  return [...own.filter((other) => other !== stay), ...underOtherIds].map(({ moved_in_on }) => moved_in_on);
}

/** The day of the unit's last departure, leaving out housemates who came with this resident or after them. */
function lastDeparture(stay: Stay, unitStays: Stay[] = []) {
  const cameEarlier = (other: Stay) =>
    stay.id === undefined || other.handover || arrivalOf(other) < arrivalOf(stay);
  const departures = unitStays.flatMap((other) =>
    other !== stay && other.left_at && cameEarlier(other) ? other.left_at : [],
  );
  const last = departures.sort().at(-1);
  return last && dayOf(last, stay.time_zone);
}

/** Works out the stays to store and who leaves. It changes the stays in `input` as it goes. */
export function planStays(askedStays: AskedStay[], input: PlanInput) {
  const { stays, byDocument, timeZone, now } = input;
  const byResident = Map.groupBy(stays, ({ resident_id }) => resident_id);
  const storedByUnit = Map.groupBy(stays, ({ unit_id }) => unit_id);
  const today = dayOf(now, timeZone);
  const steps = askedStays.map((asked) => {
    const own = byResident.get(asked.id) ?? [];
    return { asked, own, ...findStay(asked, own.at(-1), input, today) };
  });

  // Departures come first, since a newcomer's date depends on them.
  const leavers: UnitStay[] = steps.flatMap(({ ends }) => ends ?? []);
  for (const stay of leavers) stay.left_at = now.toISOString();

  const toStore = new Set<Stay>(leavers);
  const outcomes = steps.map(({ asked, own, stay, moved_out, ends }): StayOutcome => {
    const { moved_in_on, date_given } = stay;
    const past = {
      earlierMoveIns: earlierMoveIns(stay, own, byDocument.get(asked.document)),
      lastDeparture: lastDeparture(stay, storedByUnit.get(asked.unit_id)),
    };
    const date = chooseMoveInDate(asked, { moved_in_on, date_given }, past);
    const isNew = stay.id === undefined;
    const redated = date.moved_in_on !== moved_in_on;
    if (isNew || redated || date.date_given !== date_given) toStore.add(stay);
    // Someone whose date is changed to today arrives now, like someone who is added today.
    if (redated && date.moved_in_on === today) stay.added_at = now.toISOString();
    stay.moved_in_on = date.moved_in_on;
    stay.date_given = date.date_given;
    return { id: asked.id, ...date, moved_out, changed: isNew || redated || ends !== undefined };
  });

  const byUnit = Map.groupBy(new Set([...stays, ...toStore]), ({ unit_id }) => unit_id);
  const handovers = [...Map.groupBy(leavers, ({ unit_id }) => unit_id)].flatMap(([unitId, unitLeavers]) => {
    const handover = findHandover(unitLeavers, byUnit.get(unitId) ?? [], now);
    for (const stay of unitLeavers) stay.handover = handover !== undefined;
    return handover ?? [];
  });

  const changedUnits = new Set([...toStore].map(({ unit_id }) => unit_id));
  const starts = new Map<string, string | null>([
    ...leavers.map(({ resident_id }) => [resident_id, null] as const),
    ...[...changedUnits].flatMap((unitId) => historyStarts(byUnit.get(unitId) ?? [])),
  ]);
  return { outcomes, toStore: [...toStore], leavers, handovers, historyStarts: starts };
}

export type StayPlan = ReturnType<typeof planStays>;
