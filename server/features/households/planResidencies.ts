// Works out all that one call or one import does to residencies and departures. Nothing is stored here.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type Day, dayOf } from '@concierge/rules';
import { findHandover, settleDeparture } from './handover.ts';
import { type AskedResidency, lastDeparture, type Move, planMove, type Setting } from './planMove.ts';
import {
  type DepartureRow,
  firstDayStart,
  historyStartOf,
  isHandover,
  isOpen,
  type Residency,
  type Timeline,
} from './timeline.ts';

/** Where a resident stands once the plan is stored. */
export interface ResidencyOutcome extends Pick<Move, 'refused_date' | 'undo_refused'> {
  id: string;
  moved_in_on: Day;
  moved_out: boolean;
  leaves_on: Day | null;
  /** The day on which their history starts, when the last household's end holds it back. */
  history_cut_to?: Day;
  /** Whether their departure is a handover, when the call was about one, or whether staff said that it will be. */
  handover?: boolean;
  changed: boolean;
}

export interface PlanInput extends Timeline {
  /** By resident, the residencies of all of that person's records in the condominium. */
  personal: Map<string, { id: number; moved_in_on: Day }[]>;
  timeZone: string;
  now: Date;
}

type Leaver = { asked: AskedResidency; ends: Residency };

function planDeparture(unit_id: string, leavers: Leaver[], setting: Setting) {
  const timeline = setting.timelineOf(unit_id);
  const departure: DepartureRow = {
    id: randomUUID(),
    unit_id,
    recorded_at: setting.now.toISOString(),
    household_ended_at: null,
    last_residency_id: timeline.residencies.findLast(({ id }) => id)?.id ?? 0,
  };
  timeline.departures.push(departure);
  for (const { asked, ends } of leavers) {
    const lastDay = asked.left_on ?? ends.leaves_on;
    ends.leaves_on = lastDay && lastDay <= setting.today ? lastDay : null;
    ends.left_at = departure.recorded_at;
    ends.departure_id = departure.id;
  }
  const [said] = leavers.flatMap(({ asked, ends }) => asked.handover ?? ends.hands_over ?? []);
  return settleDeparture(departure, timeline, findHandover(departure, timeline, said));
}

function timelinesOf({ residencies, departures }: Timeline) {
  const timelines = new Map<string, Timeline>();
  function timelineOf(unitId: string) {
    const timeline = timelines.get(unitId) ?? { residencies: [], departures: [] };
    timelines.set(unitId, timeline);
    return timeline;
  }
  for (const residency of residencies) timelineOf(residency.unit_id).residencies.push(residency);
  for (const departure of departures) timelineOf(departure.unit_id).departures.push(departure);
  return { timelines, timelineOf };
}

/** `input` has the timeline of every unit that these residents were in, are in or are going to. It is changed. */
export function planResidencies(allAsked: AskedResidency[], input: PlanInput) {
  const { timeZone, now } = input;
  const asStored = new Map(input.residencies.map((residency) => [residency, { ...residency }]));
  const byResident = Map.groupBy(input.residencies, ({ resident_id }) => resident_id);
  const { timelines, timelineOf } = timelinesOf(input);
  const setting = { timelineOf, timeZone, today: dayOf(now, timeZone), now };

  const moves = allAsked.map((asked) => {
    const own = byResident.get(asked.id) ?? [];
    return { asked, own, ...planMove(asked, own, input.personal.get(asked.id) ?? [], setting) };
  });
  const leavers = moves.flatMap(({ asked, ends }) => (ends ? { asked, ends } : []));
  const departures = [...Map.groupBy(leavers, ({ ends }) => ends.unit_id)].map(([unitId, unitLeavers]) =>
    planDeparture(unitId, unitLeavers, setting),
  );

  const outcomes = moves.map(
    ({ asked, own, residency, ends, refused_date, undo_refused }): ResidencyOutcome => {
      const { moved_in_on, leaves_on, left_at } = residency;
      const before = asStored.get(residency);
      const moved_out = !isOpen(residency);
      const isCut =
        !moved_out && residency.closed_until && historyStartOf(residency) > firstDayStart(residency);
      const isAboutDeparture = ends || asked.moved_out || typeof asked.handover === 'boolean';
      const left = isAboutDeparture ? lastDeparture(ends ? [ends] : own, setting) : undefined;
      const saidAhead = ends || moved_out ? null : residency.hands_over;
      return {
        id: asked.id,
        moved_in_on,
        moved_out,
        leaves_on: moved_out ? null : leaves_on,
        history_cut_to: isCut ? dayOf(historyStartOf(residency), timeZone) : undefined,
        handover: saidAhead ?? (left && isHandover(left.departure)),
        refused_date,
        undo_refused,
        changed:
          ends !== undefined ||
          before?.moved_in_on !== moved_in_on ||
          before.leaves_on !== leaves_on ||
          before.left_at !== left_at,
      };
    },
  );

  const toStore = [...timelines.values()]
    .flatMap(({ residencies }) => residencies)
    .filter((residency) => !isDeepStrictEqual(residency, asStored.get(residency)));
  const historyStarts = new Map<string, string | null>([
    ...leavers.map(({ asked }) => [asked.id, null] as const),
    ...toStore.filter(isOpen).map((residency) => [residency.resident_id, historyStartOf(residency)] as const),
  ]);
  return {
    outcomes,
    toStore,
    toDelete: moves.flatMap(({ dropped }) => dropped?.id ?? []),
    departures,
    redone: moves.flatMap(({ redone }) => redone ?? []),
    historyStarts,
  };
}

export type ResidencyPlan = ReturnType<typeof planResidencies>;
