// Turns the terms that a gate knows (a document, a serial, a unit's label) into a unit and a person.
import { documentField, restoreCpfZeros, searchKey, serialKey } from '@concierge/rules';
import { sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { findRemotesBySerial, severalFit, unitFinder } from '../buildings/spellings.ts';
import { remoteLabel } from '../remotes/lookups.ts';
import { type Candidate, findRegistrations } from '../visitors/atGate.ts';
import type { GateEvent } from './shapes.ts';
import type { Standing } from './standings.ts';

/** Who passed, and for which unit. */
export interface Passer {
  unit_id: string;
  visitor_id: string | null;
  person_id: string | null;
  remote_id: string | null;
  person_name: string;
  /** Set when the read may be about several units. */
  standing_by_dates: Standing | null;
  /** See `Candidate.is_shared`. */
  is_shared?: true;
}

interface Problem {
  problem: string;
}

const nobody = { visitor_id: null, person_id: null, remote_id: null, standing_by_dates: null };

const given = (events: GateEvent[], field: 'unit_id' | 'unit' | 'visitor_id' | 'document' | 'serial') =>
  [...new Set(events.map((event) => event[field]))].filter((value) => value !== null);

/** Cleans a document as the visitor form does. One that the form would refuse is left as it is, and finds nobody. */
const cleanDocument = (text: string) => documentField.safeParse(text).data ?? text;

/** Gives a function that finds the unit that an event names, which is null when it names none. */
async function findUnits(db: Db, condominiumId: string, events: GateEvent[]) {
  const [ids, usesLabels] = [given(events, 'unit_id'), given(events, 'unit').length > 0];
  const all = db.selectFrom('units').select(['id', 'label']).where('condominium_id', '=', condominiumId);
  const wanted = usesLabels ? all : all.where(sql<boolean>`id = any(${ids}::uuid[])`);
  const units = usesLabels || ids.length > 0 ? await wanted.execute() : [];
  const known = new Set(units.map(({ id }) => id));
  const unitsLabelled = unitFinder(units);

  return ({ unit_id, unit }: GateEvent): { id: string | null } | Problem => {
    if (unit_id)
      return known.has(unit_id) ? { id: unit_id } : { problem: 'unit_id: No such unit in this condominium.' };
    if (!unit) return { id: null };
    const found = unitsLabelled(unit);
    const labels = found.map(({ label }) => label);
    if (found.length > 1) return { problem: `unit: ${severalFit('units', labels)} Give \`unit_id\`.` };
    return found[0] ?? { problem: 'unit: No unit has this label in this condominium.' };
  };
}

const findRemotes = (db: Db, condominiumId: string, serials: string[]) =>
  findRemotesBySerial(serials, (filter) =>
    db
      .selectFrom('remotes')
      .select(['id', 'unit_id', 'serial', 'reassigned_at', remoteLabel.as('label')])
      .where('condominium_id', '=', condominiumId)
      .where(filter)
      .execute(),
  );

export function toPassers(candidates: Candidate[]): Passer[] {
  const covering = candidates.filter(({ covers }) => covers).length;
  function standingByDates(covers: boolean) {
    if (candidates.length === 1 && covers) return null;
    if (covering > 0 && !covers) return 'explained';
    return covering === 1 ? 'sure' : 'unsure';
  }
  return candidates.map(({ unit_id, visitor_id, person_id, name, covers, is_shared }) => ({
    unit_id,
    visitor_id,
    person_id,
    remote_id: null,
    person_name: name,
    standing_by_dates: standingByDates(covers),
    is_shared,
  }));
}

/** Who and where, as the gate sent them. A passage's id is made from this, so later edits cannot hide a replay. */
function termsSent({ visitor_id, document, serial, person_name }: GateEvent, unitId: string | null) {
  if (visitor_id) return [visitor_id];
  return [
    unitId,
    document && cleanDocument(document),
    serial && serialKey(serial),
    person_name && searchKey(person_name),
  ];
}

/**
 * Looks up everything that a batch mentions, and gives a function that identifies each of its events. The first of
 * `visitor_id`, `document`, `serial` and `person_name` that is known decides who passed.
 */
export async function identifierFor(db: Db, condominiumId: string, events: GateEvent[]) {
  const unitOf = await findUnits(db, condominiumId, events);
  const remotesWith = await findRemotes(db, condominiumId, given(events, 'serial'));
  const registrations = await findRegistrations(db, condominiumId, {
    ids: given(events, 'visitor_id'),
    documents: given(events, 'document')
      .map(cleanDocument)
      .flatMap((document) => [document, restoreCpfZeros(document)]),
  });

  function asVisitor(event: GateEvent, unitId: string | null) {
    const { visitor_id, document, at } = event;
    if (visitor_id) return registrations.byId(visitor_id, at);
    if (!document) return undefined;
    const find = (cleaned: string) => registrations.byDocument(cleaned, event, unitId);
    const found = find(cleanDocument(document));
    // A reader that keeps a CPF as a number drops its leading zeros.
    return 'unknown' in found ? find(restoreCpfZeros(cleanDocument(document))) : found;
  }

  function asRemote(
    { serial, person_name, at }: GateEvent,
    unitId: string | null,
  ): Passer | Problem | undefined {
    const found = serial ? remotesWith(serial) : [];
    const serials = found.map((remote) => remote.serial);
    if (found.length > 1) return { problem: `serial: ${severalFit('remotes', serials)}` };
    const [remote] = found;
    if (!remote) return undefined;
    // A press from before the remote changed unit belongs to the old unit, and does not show the new unit's label.
    const unit_id = remote.reassigned_at && at < remote.reassigned_at ? unitId : remote.unit_id;
    if (!unit_id)
      return { problem: 'unit: This remote was in another unit at that time. Give `unit` or `unit_id`.' };
    const label = unit_id === remote.unit_id ? remote.label : null;
    return { ...nobody, unit_id, remote_id: remote.id, person_name: person_name ?? label ?? remote.serial };
  }

  function whoPassed(event: GateEvent, unitId: string | null): Passer[] | Problem {
    const visitor = asVisitor(event, unitId);
    if (visitor && !('problem' in visitor)) return toPassers(visitor);
    if (visitor && !visitor.unknown) return visitor;
    const remote = asRemote(event, unitId);
    if (remote) return 'problem' in remote ? remote : [remote];
    const { person_name } = event;
    if (!person_name) return visitor ?? { problem: 'serial: No remote has this serial in this condominium.' };
    if (!unitId) return { problem: 'unit: Give `unit` or `unit_id` for someone who is known by name alone.' };
    return [{ ...nobody, unit_id: unitId, person_name }];
  }

  return (event: GateEvent) => {
    const unit = unitOf(event);
    return 'problem' in unit
      ? { who: unit }
      : { who: whoPassed(event, unit.id), terms: termsSent(event, unit.id) };
  };
}
