import { identityOf, type Named } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { hasAccess } from '../households/access.ts';

/** Keeps the current `residents` who have this e-mail or phone. A new sign-in with it would reach them. */
export const holdsContact = (identifier: string | Expression<string>) =>
  sql<boolean>`(residents.email = ${identifier} or residents.phone = ${identifier}) and ${hasAccess}`;

/** Keeps the current `residents` that a sign-in belongs to. */
export const reachedBy = (sessionId: string) =>
  sql<boolean>`residents.id in (select unnest(resident_ids) from sessions where id = ${sessionId}) and ${hasAccess}`;

/** Keeps the `sessions` that have reached nobody yet. */
export const isWaiting = sql<boolean>`cardinality(sessions.resident_ids) = 0`;

/** Resident records with the fields that identify a person. The name is the provider's, as residents can edit theirs. */
export const personRecords = (db: Db) =>
  db
    .selectFrom('residents')
    .select(['residents.id', 'residents.document', 'residents.email', 'residents.phone'])
    .select(sql<string>`coalesce(residents.provided ->> 'name', residents.name)`.as('name'))
    .select(hasAccess.as('current'));

export type PersonRecord = Awaited<ReturnType<ReturnType<typeof personRecords>['execute']>>[number];

/**
 * Records are one person when they have the same document and first name, as visitors are. The document alone is not
 * enough, since an office may type one person's document for a whole family.
 */
export const personKey = (record: Named) => `${record.document} ${identityOf(record)}`;

export const samePerson = (one: Named, other: Named) => personKey(one) === personKey(other);

export const peopleIn = (records: Named[]) => new Set(records.map(personKey));
