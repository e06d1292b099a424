// Works out all that an import does, from the file and what is stored. Nothing is saved here.
import { randomUUID } from 'node:crypto';
import { serialSpelling, unitSpelling } from '../buildings/spellings.ts';
import type { Building, StoredRemote } from './building.ts';
import { matchSpellings } from './matchSpellings.ts';
import { type PeoplePlan, type PlanOptions, planPeople } from './planPeople.ts';
import type { RemoteRow, Roster } from './readRoster.ts';
import { refuseSecondUnits } from './secondUnits.ts';
import { refuseRoster } from './sheet.ts';

export interface UnitPlan extends PeoplePlan {
  id: string;
  /** As it is stored, if the unit is. */
  label: string;
  isNew: boolean;
  remotes: { row: RemoteRow; record: StoredRemote | undefined }[];
  /** The remotes in use that the file leaves out, although it lists others of the unit. */
  missingRemotes: StoredRemote[];
}

/** Gives the plan, or a 422 that lists every bad row by its line. */
export function planImport(roster: Roster, building: Building, options: PlanOptions) {
  const { problems } = roster;
  const unitMatch = matchSpellings(
    { what: 'units', field: 'label', spelling: unitSpelling },
    roster.units,
    building.units,
    problems,
  );
  const remoteMatch = matchSpellings(
    { what: 'remotes', field: 'serial', spelling: serialSpelling },
    roster.remotes,
    building.remotes,
    problems,
  );
  const listedRemotes = new Set(remoteMatch.recordOf.values());
  const unlistedRemotes = Map.groupBy(
    building.remotes.filter((remote) => !remote.retired && !listedRemotes.has(remote)),
    ({ unit_id }) => unit_id,
  );
  // A file with no name column says nothing about who lives anywhere.
  const residents = Map.groupBy(
    roster.columns.has('name') ? building.residents : [],
    ({ unit_id }) => unit_id,
  );
  const personRows = Map.groupBy(roster.people, ({ unit }) => unit);
  const remoteRows = Map.groupBy(roster.remotes, ({ unit }) => unit);

  const units = roster.units.map((listed): UnitPlan => {
    const stored = unitMatch.recordOf.get(listed);
    const { id, label } = stored ?? { id: randomUUID(), label: listed.label };
    const remotes = (remoteRows.get(listed.unit) ?? []).map((row) => ({
      row,
      record: remoteMatch.recordOf.get(row),
    }));
    return {
      id,
      label,
      isNew: !stored,
      remotes,
      missingRemotes: remotes.length > 0 ? (unlistedRemotes.get(id) ?? []) : [],
      ...planPeople(personRows.get(listed.unit) ?? [], residents.get(id) ?? [], options, problems),
    };
  });
  const listedIds = new Set(units.map(({ id }) => id));
  const unlistedUnits = building.units.filter(({ id }) => !listedIds.has(id));
  const newUnits = roster.units.filter((listed) => !unitMatch.recordOf.has(listed));
  refuseSecondUnits(newUnits, unlistedUnits, problems);
  if (problems.size > 0) throw refuseRoster(problems.byLine());

  return {
    ...options,
    units,
    isFirstImport: building.units.length === 0,
    /** The units that the file does not list, which stay as they are. */
    unlistedUnits: unlistedUnits.map(({ id, label }) => ({
      label,
      residents: residents.get(id)?.filter(({ moved_out }) => !moved_out) ?? [],
    })),
    lookalikes: { units: unitMatch.lookalikes, remotes: remoteMatch.lookalikes },
    hasLeavingDates: roster.columns.has('left_on'),
    ignoredHeadings: roster.ignoredHeadings,
  };
}

export type Plan = ReturnType<typeof planImport>;
