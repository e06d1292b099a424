import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { hasAccess } from '../households/access.ts';

/** Sessions joined to the records they reach, a row for each; a session that reaches none has one row of nulls. */
export const sessionRecords = (db: Db) =>
  db
    .selectFrom('sessions')
    .leftJoin('residents', (join) =>
      join.on(sql<boolean>`residents.id = any(sessions.resident_ids) and ${hasAccess}`),
    )
    .leftJoin('units', 'units.id', 'residents.unit_id')
    .leftJoin('condominiums', 'condominiums.id', 'units.condominium_id')
    .select(['sessions.id as session_id', 'sessions.identifier', 'condominiums.status']);
