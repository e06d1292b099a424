// The one place that decides what a person's gate reads mean. docs/reports.md states these rules for people.
import { believableStayMs, type Direction, longestStayMs, secondGateMs, strayReadMs } from '@concierge/rules';

export interface Read {
  /** ISO 8601 in UTC. */
  at: string;
  direction: Direction;
  /** An entry that may have been for another unit. It begins no stay, and leaves an open one with no exit. */
  unsure?: boolean;
}

export interface Stay<Passage> {
  entry: Passage;
  exit?: Passage;
  /** The entry came within seconds of an exit. Whether it was stray depends on the reads up to its own exit. */
  afterExit: boolean;
}

export const msBetween = (first: Read, second: Read) => Date.parse(second.at) - Date.parse(first.at);

/** Each instant's first entry and first exit. More reads of one instant and direction tell nothing new. */
function byInstant<Passage extends Read>(reads: Passage[]) {
  return [...Map.groupBy(reads, ({ at }) => at)].map(([at, tied]) => ({
    ms: Date.parse(at),
    entry: tied.find(({ direction }) => direction === 'in'),
    exit: tied.find(({ direction }) => direction === 'out'),
  }));
}

/** Whether a read comes within seconds of one in the other direction. */
const turnsBack = (previous: Read | undefined, read: Read) =>
  previous !== undefined && previous.direction !== read.direction && msBetween(previous, read) <= strayReadMs;

/**
 * Judges a read that came seconds after one in the other direction. If the next read is an exit, the person was
 * inside in between: an exit here was stray, and an entry was real.
 */
function isStray(read: Read, next: Read | undefined): boolean {
  const stayedInside = next?.direction === 'out' && msBetween(read, next) <= believableStayMs;
  return read.direction === 'out' ? stayedInside : !stayedInside;
}

/** Pairs one person's reads, given in time order, into stays and the exits that have no entry. */
export function pairReads<Passage extends Read>(reads: Passage[]) {
  const stays: Stay<Passage>[] = [];
  const loneExits: Passage[] = [];
  let open: Stay<Passage> | undefined;
  let lastExit: Read | undefined;
  let lastBelieved: Read | undefined;

  function enter(entry: Passage) {
    const isInnerGate = open && msBetween(open.entry, entry) <= secondGateMs;
    if (!isInnerGate) stays.push((open = { entry, afterExit: turnsBack(lastBelieved, entry) }));
  }

  function leave(exit: Passage) {
    const isOuterGate = !open && lastExit && msBetween(lastExit, exit) <= secondGateMs;
    if (isOuterGate) return;
    if (open) open.exit = exit;
    else loneExits.push(exit);
    open = undefined;
    lastExit = exit;
  }

  const instants = byInstant(reads);
  for (const [index, { ms, entry, exit }] of instants.entries()) {
    if (open && ms - Date.parse(open.entry.at) > longestStayMs) open = undefined;
    const inOrder = (open ? [exit, entry] : [entry, exit]).filter((read) => read !== undefined);
    const later = instants[index + 1];
    for (const [position, read] of inOrder.entries()) {
      if (read.unsure) {
        open = lastBelieved = undefined;
        continue;
      }
      const next = inOrder[position + 1] ?? later?.entry ?? later?.exit;
      if (turnsBack(lastBelieved, read) && isStray(read, next)) continue;
      if (read.direction === 'in') enter(read);
      else leave(read);
      lastBelieved = read;
    }
  }
  return { stays, loneExits };
}

/**
 * An exit that an entry follows is never stray, so the person was outside then. Gives the times at which stays began
 * after the first such exit, which no earlier read can change.
 */
function arrivalsOnceOutside(reads: Read[]): Set<string> {
  const outside = byInstant(reads).find(({ entry }, index, all) => !entry && all[index + 1]?.entry)?.exit;
  const { stays } = pairReads(outside ? reads.filter(({ at }) => at >= outside.at) : []);
  return new Set(stays.map(({ entry }) => entry.at));
}

/**
 * The instants among these reads that begin a stay or are a lone exit, whatever was read earlier or later. A history can
 * be cut there, and each part paired alone.
 */
export function freshStarts(reads: Read[]): string[] {
  const arrivals = arrivalsOnceOutside(reads);
  const instants = byInstant(reads).map(({ ms, ...ends }, index, all) => ({
    ...ends,
    quietMs: ms - (all[index - 1]?.ms ?? ms),
  }));
  return instants.flatMap(({ entry, exit, quietMs }, index) => {
    const previous = instants[index - 1];
    if (!previous || (entry && exit)) return [];
    const isFresh = entry
      ? arrivals.has(entry.at) || quietMs > (previous.entry ? secondGateMs : strayReadMs)
      : quietMs > secondGateMs && !previous.entry && previous.quietMs > strayReadMs;
    return isFresh ? ((entry ?? exit)?.at ?? []) : [];
  });
}
