// Decides whose business a read was, when it names no unit and the person is registered in several. Nobody is in two
// places at once, so their reads in all units are paired as one history of trips through the gate.
import { believableStayMs, secondGateMs } from '@concierge/rules';
import { msBetween, pairReads, type Read } from './pairing.ts';

/** A passage was its unit's business, or may have been, or another read accounts for it. */
export const standings = ['sure', 'unsure', 'explained'] as const;
export type Standing = (typeof standings)[number];

export interface UnitsRead extends Read {
  /** Each unit knows the person by an id of its own. */
  person_id: string;
  /** Null when the gate's event left no doubt about the unit. */
  standing_by_dates: Standing | null;
}

/** A stay or a lone exit, with the reads of second gates and the stray ones that go with it. */
interface Trip<Passage> {
  first: Read;
  exit?: Read;
  passages: Passage[];
}

const keyOf = ({ at, direction }: Read) => `${at} ${direction}`;
const namesUnit = ({ standing_by_dates }: UnitsRead) => standing_by_dates === null;

function toTrips<Passage extends Read>(passages: Passage[]): Trip<Passage>[] {
  const { stays, loneExits } = pairReads(passages);
  const trips = [
    ...stays.map(({ entry, exit }) => ({ first: entry, exit })),
    ...loneExits.map((exit) => ({ first: exit, exit })),
  ].map((ends): Trip<Passage> => ({ ...ends, passages: [] }));
  const tripWithEnd = new Map(
    trips.flatMap((trip) => [trip.first, trip.exit ?? trip.first].map((end) => [keyOf(end), trip])),
  );
  let latest: Trip<Passage> | undefined;
  for (const [at, tied] of Map.groupBy(passages, (passage) => passage.at)) {
    const own = tied.map((passage) => tripWithEnd.get(keyOf(passage)));
    latest = own.find((trip) => trip?.first.at === at) ?? latest;
    tied.forEach((passage, index) => (own[index] ?? latest)?.passages.push(passage));
  }
  return trips;
}

/** Who the trip was for: the units that the gate named as it began, or else the only one whose dates covered that. */
function hostsOf({ first, passages }: Trip<UnitsRead>) {
  const named = passages.filter(
    (passage) =>
      namesUnit(passage) &&
      passage.direction === first.direction &&
      msBetween(first, passage) <= secondGateMs,
  );
  const byDates = passages.filter(
    (copy) => keyOf(copy) === keyOf(first) && copy.standing_by_dates === 'sure',
  );
  return new Set((named.length > 0 ? named : byDates).map(({ person_id }) => person_id));
}

function standingsIn<Passage extends UnitsRead>(trip: Trip<Passage>): [Passage, Standing][] {
  const { first, exit, passages } = trip;
  const hosts = hostsOf(trip);
  const sentWithUnit = new Set(passages.filter(namesUnit).map(keyOf));
  // So long a stay may be a lost exit and a lost entry, and then its exit ended a visit to any of the units.
  const mayBeTwoTrips = exit !== undefined && msBetween(first, exit) > believableStayMs;

  function standingOf(copy: Passage): Standing {
    const key = keyOf(copy);
    const isExit = exit !== undefined && key === keyOf(exit);
    if (sentWithUnit.has(key)) return 'explained';
    if (hosts.has(copy.person_id)) return isExit || copy.standing_by_dates === 'sure' ? 'sure' : 'explained';
    const leavesDoubt = (key === keyOf(first) && hosts.size === 0) || (isExit && mayBeTwoTrips);
    return leavesDoubt && copy.standing_by_dates !== 'explained' ? 'unsure' : 'explained';
  }

  return passages.filter((passage) => !namesUnit(passage)).map((copy) => [copy, standingOf(copy)]);
}

/** Takes one person's passages in all units, in time order, and gives each copy of a shared read with its standing. */
export const standingsOf = <Passage extends UnitsRead>(passages: Passage[]) =>
  toTrips(passages).flatMap(standingsIn);
