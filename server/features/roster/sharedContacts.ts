import { sql } from 'kysely';
import type { Tx } from '../../database/tables.ts';
import { holdsContact } from '../signIn/reach.ts';

/** E-mails and phones of this condominium that reach more than one unit, here or elsewhere. */
export async function sharedContacts(tx: Tx, condominiumId: string) {
  const heldElsewhere = (contact: 'email' | 'phone') => sql`
    select ${sql.ref(`own.${contact}`)} as identifier
    from residents as own join units on units.id = own.unit_id
    where condominium_id = ${condominiumId} and exists (
      select from residents where ${sql.ref(`residents.${contact}`)} = ${sql.ref(`own.${contact}`)} and unit_id <> own.unit_id
    )`;
  const { rows } = await sql<{ identifier: string; units: string }>`
    with repeated as (
      ${heldElsewhere('email')} union ${heldElsewhere('phone')}
    )
    select identifier,
      string_agg(distinct label || case when condominium_id = ${condominiumId} then '' else ' (' || condominiums.name || ')' end, ', ') as units
    from repeated
    cross join lateral (select unit_id from residents where ${holdsContact(sql.ref('identifier'))} offset 0) as residents
    join units on units.id = residents.unit_id
    join condominiums on condominiums.id = units.condominium_id
    group by identifier
    having count(distinct units.id) > 1 and bool_or(condominium_id = ${condominiumId})
    order by identifier`.execute(tx);
  return rows;
}
