// What the provider's word about one resident (this unit, these dates, moved out or not) does to their residencies.
import { type Day, dayMs } from '@concierge/rules';
import { findHandover, type PlannedDeparture, settleDeparture } from './handover.ts';
import { type AskedDate, type DateRefusal, takeMoveInDate } from './moveInDate.ts';
import { isHandover, isOpen, lastHouseholdEnd, type Residency, type Timeline } from './timeline.ts';
import { reopenHousehold, type UndoRefusal, whyNotUndone } from './undo.ts';

export interface AskedResidency extends AskedDate {
  /** The resident's. */
  id: string;
  unit_id: string;
  moved_out?: boolean | null;
  /** The leaving date that goes with `moved_out`. When it is before a move-in that was given, both are ignored. */
  left_on?: Day | null;
  /** A leaving date still to come. Null withdraws it. */
  leaves_on?: Day | null;
  /** Whether their departure is a handover: this one, the one on their leaving date, or else their last. */
  handover?: boolean | null;
  /** It comes from a roster. */
  imported?: boolean;
}

export interface Setting {
  timelineOf: (unitId: string) => Timeline;
  timeZone: string;
  today: Day;
  now: Date;
}

export interface Move {
  /** The one that the call is about. */
  residency: Residency;
  /** The open one that the call ends. */
  ends?: Residency;
  /** One that an undo makes needless. */
  dropped?: Residency;
  /** Earlier departures to take back and carry out anew. */
  redone?: PlannedDeparture[];
  undo_refused?: UndoRefusal;
  refused_date?: DateRefusal;
}

/** The last of these residencies' departures, with its unit's timeline. */
export function lastDeparture(residencies: Residency[], setting: Setting) {
  const residency = residencies
    .filter(({ departure_id }) => departure_id)
    .toSorted((one, other) => Date.parse(one.left_at ?? '') - Date.parse(other.left_at ?? ''))
    .at(-1);
  if (!residency) return undefined;
  const timeline = setting.timelineOf(residency.unit_id);
  const departure = timeline.departures.find(({ id }) => id === residency.departure_id);
  return departure && { residency, departure, timeline };
}

function addResidency(asked: AskedResidency, own: Residency[], isOver: boolean, setting: Setting) {
  const timeline = setting.timelineOf(asked.unit_id);
  const added_at = setting.now.toISOString();
  const residency: Residency = {
    resident_id: asked.id,
    unit_id: asked.unit_id,
    time_zone: setting.timeZone,
    moved_in_on: setting.today,
    // Today is the real date of a move or a return. For a first residency it is only the day of entering the record.
    date_source: own.length > 0 ? 'given' : 'none',
    imported: asked.imported ?? false,
    added_at,
    closed_until: lastHouseholdEnd(timeline),
    backdated: false,
    leaves_on: null,
    hands_over: null,
    left_at: isOver ? added_at : null,
    departure_id: null,
    undone_at: null,
    mistaken: false,
  };
  timeline.residencies.push(residency);
  return residency;
}

/** Whoever never left was never in the units that they were moved to, nor did anyone from those take their place. */
function markMistakes(left: Residency, own: Residency[], { timelineOf }: Setting) {
  const detours = own.slice(own.indexOf(left)).filter(({ unit_id }) => unit_id !== left.unit_id);
  const there = detours.flatMap(({ unit_id }) => timelineOf(unit_id).residencies);
  const here = timelineOf(left.unit_id).residencies;
  const swapped = here
    .slice(here.indexOf(left) + 1)
    .filter(({ resident_id }) => resident_id !== left.resident_id)
    .filter((next) =>
      there.some(({ resident_id, left_at }) => resident_id === next.resident_id && left_at === next.added_at),
    );
  for (const residency of [...detours, ...swapped]) residency.mistaken = true;
}

/** Someone who is put back in a unit with `backdate` and the date that they had there never left it. */
function undoMove(asked: AskedResidency, own: Residency[], setting: Setting): Partial<Move> {
  const here = own.filter(({ unit_id }) => unit_id === asked.unit_id);
  const left = lastDeparture(here, setting);
  const dropped = here.find(isOpen);
  const day = asked.moved_in_on ?? dropped?.moved_in_on;
  if (!left || (day && day > left.residency.moved_in_on)) return {};
  const { residency, departure, timeline } = left;
  markMistakes(residency, own, setting);
  const undo_refused = whyNotUndone(departure, timeline, setting.now);
  if (undo_refused) return { undo_refused };

  const undone_at = setting.now.toISOString();
  Object.assign(residency, {
    left_at: null,
    departure_id: null,
    leaves_on: null,
    undone_at,
    mistaken: false,
  });
  timeline.residencies = timeline.residencies.filter((other) => other !== dropped);
  return { residency, dropped, redone: reopenHousehold(departure, timeline) };
}

/** An undo gives back the history that they had and no more, so its `backdate` opens nothing, also when it is retried. */
const isPlainUndo = (asked: AskedResidency, { moved_in_on, undone_at }: Residency, now: Date) =>
  undone_at !== null &&
  now.getTime() - Date.parse(undone_at) < dayMs &&
  (asked.moved_in_on ?? moved_in_on) === moved_in_on;

/** Follows the staff's word about a departure that is already recorded. */
function correctHandover(said: boolean, own: Residency[], setting: Setting): Partial<Move> {
  const left = lastDeparture(own, setting);
  if (!left || isHandover(left.departure) === said) return {};
  const { departure, timeline } = left;
  const remaining = timeline.residencies.filter(isOpen);
  if (remaining.length === 0) return {};
  const undo_refused = whyNotUndone(departure, timeline, setting.now);
  if (undo_refused) return { undo_refused };
  const hadEmptied = remaining.every(({ id = Infinity }) => id > departure.last_residency_id);
  if (!said && hadEmptied) return { undo_refused: 'another_household' };
  if (!said) return { redone: reopenHousehold(departure, timeline) };

  const wasLastToLeave =
    departure === timeline.departures.at(-1) && !remaining.some((one) => own.includes(one));
  return wasLastToLeave
    ? { redone: [settleDeparture(departure, timeline, findHandover(departure, timeline, true))] }
    : {};
}

/** A sheet may keep the leaving date of someone's earlier time in the unit. */
const isBeforeMoveIn = (day: Day | null | undefined, { moved_in_on, date_source }: Residency) =>
  Boolean(day && date_source === 'given' && day < moved_in_on);

function takeLeavingDate(asked: AskedResidency, residency: Residency, today: Day) {
  const { leaves_on = asked.moved_out === false ? null : undefined } = asked;
  if (leaves_on === null || (leaves_on && leaves_on >= today && !isBeforeMoveIn(leaves_on, residency)))
    residency.leaves_on = leaves_on;
  if (isBeforeMoveIn(residency.leaves_on, residency)) residency.leaves_on = null;
  residency.hands_over = residency.leaves_on ? (asked.handover ?? residency.hands_over) : null;
}

/**
 * Changes the timelines in `setting`, short of the departure that `ends` calls for. `own` are the record's residencies,
 * and `personal` those of all the person's records.
 */
export function planMove(
  asked: AskedResidency,
  own: Residency[],
  personal: { id: number; moved_in_on: Day }[],
  setting: Setting,
): Move {
  const open = own.find(isOpen);
  const isOut = open
    ? asked.moved_out === true && !isBeforeMoveIn(asked.left_on, open)
    : (asked.moved_out ?? own.length > 0);
  const undo = asked.backdate && !isOut ? undoMove(asked, own, setting) : {};
  const residency =
    undo.residency ??
    own.findLast((each) => each.unit_id === asked.unit_id && (isOut || each === open)) ??
    addResidency(asked, own, isOut, setting);
  const ends = isOut || open?.unit_id !== asked.unit_id ? open : undefined;

  // A roster gives a new record to someone who is listed under a new unit.
  const first = own[0] ?? residency;
  const earlier = [
    ...own.filter((each) => each !== residency),
    ...personal.filter(({ id }) => first.imported && id < (first.id ?? Infinity)),
  ];
  const dayBefore = residency.moved_in_on;
  const timeline = setting.timelineOf(asked.unit_id);
  const refused_date = isPlainUndo(asked, residency, setting.now)
    ? undefined
    : takeMoveInDate(
        asked,
        residency,
        timeline,
        earlier.map(({ moved_in_on }) => moved_in_on),
      );
  // Someone whose date is changed to today arrives now, like someone who is added today.
  if (dayBefore !== setting.today && residency.moved_in_on === setting.today)
    residency.added_at = setting.now.toISOString();
  if (!isOut) takeLeavingDate(asked, residency, setting.today);

  const isAboutLastDeparture = !ends && !undo.residency && (isOut || !residency.leaves_on);
  const correction =
    isAboutLastDeparture &&
    typeof asked.handover === 'boolean' &&
    correctHandover(asked.handover, own, setting);
  return { ...undo, ...correction, residency, ends, refused_date };
}
