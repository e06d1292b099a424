// A sheet that gains or loses its block column would load every unit a second time, and split its history.
import { unitEndings, unitSpelling } from '../buildings/spellings.ts';
import type { Building } from './building.ts';
import type { Problems } from './entries.ts';
import type { Roster } from './readRoster.ts';
import { quoted } from './rowReader.ts';

/** Refuses a new unit whose label is that of an unlisted one with its beginning added or dropped. */
export function refuseSecondUnits(
  added: Roster['units'],
  unlisted: Building['units'],
  problems: Problems,
): void {
  if (added.length === 0 || unlisted.length === 0) return;
  const byKey = new Map(unlisted.map(({ label }) => [unitSpelling.loose(label), label]));
  const byEnding = new Map(
    unlisted.flatMap(({ label }) => unitEndings(label).map((key) => [key, label] as const)),
  );
  const [first, ...more] = added.flatMap(({ label, line }) => {
    const stored =
      byEnding.get(unitSpelling.loose(label)) ??
      unitEndings(label)
        .map((key) => byKey.get(key))
        .find(Boolean);
    return stored ? { label, line, stored } : [];
  });
  if (!first) return;
  // One column is the cause, so it is said once.
  const others = more.length > 0 ? ` The file has ${more.length} more like it.` : '';
  problems.add(first.line, [
    `${quoted(first.label)} may be the stored unit ${quoted(first.stored)}, with its block added or dropped.${others}`,
    'Write units as they are stored, or first rename or create them with PUT /provider/units/{id}.',
  ]);
}
