import { randomUUID } from 'node:crypto';
import { serialKey } from '@concierge/rules';
import { sql } from 'kysely';
import { jsonb } from '../../database/sqlParts.ts';
import type { Tx } from '../../database/tables.ts';
import { lockRoster } from '../buildings/locks.ts';
import { saveRemotes } from '../remotes/saveRemotes.ts';
import { holdsContact } from '../signIn/reach.ts';
import { unitKey } from './cells.ts';
import { loadResidents, type Target } from './loadResidents.ts';
import { onLines, tally } from './output.ts';
import type { Roster } from './readRoster.ts';

async function loadUnits(tx: Tx, { units }: Roster, { condominiumId, now }: Target) {
  const stored = await tx
    .selectFrom('units')
    .select(['id', 'label'])
    .where('condominium_id', '=', condominiumId)
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .execute();
  const ids = new Map(stored.map(({ id, label }) => [unitKey(label), id]));
  const added = [...units].flatMap(([key, label]) => (ids.has(key) ? [] : { id: randomUUID(), label }));
  await sql`
    insert into units (id, condominium_id, label, created_at)
    select id, ${condominiumId}, label, ${now} from jsonb_to_recordset(${jsonb(added)}) as (id uuid, label text)`.execute(
    tx,
  );
  for (const { id, label } of added) ids.set(unitKey(label), id);
  return { idOf: (key: string) => ids.get(key) ?? '', counts: tally(units.size, added.length, added.length) };
}

async function loadRemotes(tx: Tx, roster: Roster, target: Target, unitIdOf: (key: string) => string) {
  const stored = await tx
    .selectFrom('remotes')
    .select(['id', 'serial_key', 'label', 'unit_id'])
    .where('condominium_id', '=', target.condominiumId)
    .execute();
  const known = new Map(stored.map((remote) => [remote.serial_key, remote]));
  const rows = roster.remotes.map((row) => ({ ...row, before: known.get(serialKey(row.serial)) }));
  const given = rows.map(({ before, unit, serial, label, battery_type }) => ({
    id: before?.id ?? randomUUID(),
    unit_id: unitIdOf(unit),
    serial,
    label: label ?? before?.label ?? null,
    battery_type: battery_type ?? undefined,
  }));
  const written = await saveRemotes(tx, given, target.condominiumId, target.now);
  return {
    counts: tally(rows.length, rows.filter(({ before }) => !before).length, written),
    reassigned: rows.filter(({ before, unit }) => before && before.unit_id !== unitIdOf(unit)),
  };
}

/** E-mails and phones of this condominium that reach more than one unit, here or elsewhere. */
async function sharedIdentifiers(tx: Tx, condominiumId: string) {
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

/** Applies what a roster lists, and leaves alone what it does not. */
export async function loadRoster(tx: Tx, roster: Roster, target: Target) {
  await lockRoster(tx, target.condominiumId);
  const units = await loadUnits(tx, roster, target);
  const residents = await loadResidents(tx, roster, target, units.idOf);
  const remotes = await loadRemotes(tx, roster, target, units.idOf);
  const shared = await sharedIdentifiers(tx, target.condominiumId);
  return {
    units: units.counts,
    residents: residents.counts,
    remotes: remotes.counts,
    notes: [
      ...roster.ignoredHeadings.map(
        (heading) => `The column ${JSON.stringify(heading)} is not one that is read.`,
      ),
      ...shared.map(({ identifier, units }) => `${identifier} signs in to several units: ${units}.`),
      ...residents.notes,
      ...onLines(remotes.reassigned, 'the remote moves here from another unit.'),
    ],
  };
}
