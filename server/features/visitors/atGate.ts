// Finds the registration that a gate event is about.
import {
  believableStayMs,
  type Direction,
  isPlaceholderDocument,
  isSamePerson,
  mayBeOneName,
} from '@concierge/rules';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { inSlices } from '../../time/turns.ts';

export interface Registration {
  visitor_id: string;
  unit_id: string;
  person_id: string;
  name: string;
}

/** A registration that a read may be about. */
export interface Candidate extends Registration {
  /** False when its dates had ended, so that the read is its own only if it ends a visit. */
  covers: boolean;
  /** The read named no unit, and several know its document, so dates chose among them. */
  is_shared?: true;
}

/**
 * One candidate for each unit. `unknown` is set when no registration fits. Without it, the problem is a wrong id or that
 * several fit.
 */
export type Found = Candidate[] | { problem: string; unknown?: true };

interface Read {
  /** ISO 8601 in UTC. */
  at: string;
  direction: Direction;
  person_name?: string | null;
}

/** A visitor's record as it stands, or as it stood before an edit. */
interface Holder extends Registration {
  document: string;
  valid_from: string;
  /** Cut short by a cancellation or an edit. */
  valid_until: string;
  replaced: boolean;
  /** When this document was corrected to another. */
  corrected_at: string | null;
}

/** Who a visitor's record was for until `replaced_at`, which is null for the record as it stands. */
interface Version extends Registration {
  created_at: string;
  replaced_at: string | null;
}

/** The oldest first. */
async function versionsOf(db: Db, condominiumId: string, ids: string[]) {
  const { rows } = await sql<Version>`
    select visitors.id as visitor_id, unit_id, version.person_id, version.name, visitors.created_at, replaced_at
    from visitors
    join units on units.id = visitors.unit_id and units.condominium_id = ${condominiumId}
    cross join lateral (
      select visitors.person_id, visitors.name, null::timestamptz as replaced_at, null::bigint as serial
      union all
      select person_id, name, replaced_at, serial from earlier_registrations where visitor_id = visitors.id
    ) as version
    where visitors.id = any(${ids}::uuid[])
    order by version.serial nulls last
  `.execute(db);
  return rows;
}

/** The latest first. A registration that was loaded after it had expired counts as made back then. */
async function holdersOf(db: Db, condominiumId: string, documents: string[]) {
  const { rows } = await sql<Holder>`
    select visitor_id, people.unit_id, person_id, held.name, document, valid_from, valid_until, corrected_at,
      (version is not null or corrected_at is not null) as replaced
    from people
    join units on units.id = people.unit_id and units.condominium_id = ${condominiumId}
    cross join lateral (
      select id as visitor_id, person_id, name, valid_from, least(valid_until, cancelled_at) as valid_until,
        least(created_at, valid_until) as made_at, serial, null::bigint as version
      from visitors where person_id = coalesce(corrected_to, people.id)
      union all
      select visitor_id, earlier.person_id, earlier.name, earlier.valid_from, least(earlier.valid_until, replaced_at),
        least(created_at, earlier.valid_until), visitors.serial, earlier.serial
      from earlier_registrations as earlier join visitors on visitors.id = visitor_id
      where earlier.person_id = coalesce(corrected_to, people.id)
    ) as held
    where document = any(${documents}::text[])
    order by made_at desc, serial desc, version desc nulls first
  `.execute(db);
  return rows;
}

type Named = Pick<Holder, 'name' | 'corrected_at'>;

/** A gate may go on knowing someone by a document that was corrected. It stays theirs, unless it is someone else's. */
export const keepsDocument = ({ name, corrected_at }: Named, registered: Named[]) =>
  !corrected_at || registered.every((other) => mayBeOneName(name, other.name));

const differIn = (field: 'unit_id' | 'person_id', holders: Holder[]) =>
  holders.some((holder) => holder[field] !== holders[0]?.[field]);

const validAt = (at: string, holders: Holder[]) =>
  holders.filter(({ valid_from, valid_until }) => valid_from <= at && at < valid_until);

/** In each unit, the newest registration that covers the read, or else one that had ended within a day of it. */
function candidatesAmong(possible: Holder[], at: string): Candidate[] {
  const dayBefore = new Date(Date.parse(at) - believableStayMs).toISOString();
  const justEnded = possible.filter(
    ({ valid_from, valid_until }) =>
      valid_from < valid_until && dayBefore <= valid_until && valid_until <= at,
  );
  return [...Map.groupBy([...validAt(at, possible), ...justEnded], ({ unit_id }) => unit_id).values()]
    .flatMap((ofUnit) => ofUnit.slice(0, 1))
    .map((holder) => ({ ...holder, covers: at < holder.valid_until, is_shared: true }));
}

function chooseHolders(all: Holder[], document: string, { at, direction, person_name: name }: Read): Found {
  const isPlaceholder = isPlaceholderDocument(document);
  const registered = all.filter(({ replaced }) => !replaced);
  const holders = all.filter(
    (holder) =>
      !holder.corrected_at ||
      at < holder.corrected_at ||
      (!isPlaceholder && keepsDocument(holder, registered)),
  );
  const named = name ? holders.filter((holder) => isSamePerson(holder, { name, document })) : holders;
  // Readers spell names their own way, so with a real document a name that matches nobody is ignored.
  const possible = named.length > 0 || isPlaceholder ? named : holders;
  const valid = validAt(at, possible);
  const fitting = valid.length > 0 ? valid : possible;
  const [newest] = fitting;
  if (!newest) return { problem: 'document: No visitor is registered with this document.', unknown: true };
  // A record's earlier name, such as a corrected typo, counts as another holder only while it was valid.
  const counted = [...valid, ...possible.filter(({ replaced }) => !replaced)];
  if (isPlaceholder && !name && differIn('person_id', counted))
    return { problem: 'document: Several people hold this placeholder. Give `person_name` or `visitor_id`.' };
  const isShared = !isPlaceholder && differIn('unit_id', possible);
  const candidates =
    isShared && (valid.length > 0 || direction === 'out') ? candidatesAmong(possible, at) : [];
  if (candidates.length > 0) return candidates;
  if (differIn('unit_id', fitting))
    return { problem: 'document: This document is registered in several units. Give `unit` or `unit_id`.' };
  return [{ ...newest, covers: true }];
}

/** Gives a function that finds a shared read's candidates among some of the visitors who have these documents. */
export async function candidateFinder(db: Db, condominiumId: string, documents: string[]) {
  const holders = await holdersOf(db, condominiumId, documents);
  return (visitors: Pick<Registration, 'visitor_id' | 'person_id'>[], at: string) => {
    const isGiven = (holder: Holder) =>
      visitors.some(
        ({ visitor_id, person_id }) => visitor_id === holder.visitor_id && person_id === holder.person_id,
      );
    return candidatesAmong(holders.filter(isGiven), at);
  };
}

/** Looks up all of a batch's visitor ids and cleaned documents at once. */
export async function findRegistrations(
  db: Db,
  condominiumId: string,
  wanted: { ids: Iterable<string>; documents: Iterable<string> },
) {
  const versions: Version[][] = [];
  for await (const ids of inSlices([...new Set(wanted.ids)]))
    versions.push(await versionsOf(db, condominiumId, ids));
  const ofId = Map.groupBy(versions.flat(), ({ visitor_id }) => visitor_id);
  const holders: Holder[][] = [];
  for await (const documents of inSlices([...new Set(wanted.documents)]))
    holders.push(await holdersOf(db, condominiumId, documents));
  const ofDocument = Map.groupBy(holders.flat(), ({ document }) => document);

  return {
    /** The record as it stood at that time. It may have been edited into someone else before a late event arrives. */
    byId(visitorId: string, at: string): Found {
      const version = ofId
        .get(visitorId)
        ?.find(({ created_at, replaced_at }) => !replaced_at || (created_at <= at && at < replaced_at));
      return version
        ? [{ ...version, covers: true }]
        : { problem: 'visitor_id: No such visitor in this condominium.' };
    },

    /** The newest registration that was valid at that time, or else the latest. */
    byDocument(document: string, read: Read, unitId?: string | null): Found {
      const inReach = (ofDocument.get(document) ?? []).filter(({ unit_id }) => !unitId || unit_id === unitId);
      return chooseHolders(inReach, document, read);
    },
  };
}
