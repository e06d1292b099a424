// Which resident records a sign-in reaches.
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

/** Resident records with their person and the contacts that can sign in as them. */
export const personRecords = (db: Db) =>
  db
    .selectFrom('residents')
    .select(['residents.id', 'residents.person_id', 'residents.email', 'residents.phone'])
    .select(hasAccess.as('current'));

export type PersonRecord = Awaited<ReturnType<ReturnType<typeof personRecords>['execute']>>[number];

export const peopleIn = (records: PersonRecord[]) => new Set(records.map(({ person_id }) => person_id));
