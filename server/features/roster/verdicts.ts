// What each row of a unit says about whether its person lives there.
import type { Day } from '@concierge/rules';
import type { StoredResident } from './building.ts';
import type { Problems } from './entries.ts';
import { hasLeft } from './readPeople.ts';
import type { PersonRow } from './readRoster.ts';

/** Why a row may be the landlord's side of a let unit, or what is left of the last household. */
export const doubts = [
  'owner_beside_tenant',
  'owner_after_tenant',
  'owner_beside_unlisted',
  'relative',
  'left_behind',
] as const;
export type Doubt = (typeof doubts)[number];

/** Of one person's rows, the one with the earliest of these counts. */
export const verdicts = ['resides', 'elsewhere', ...doubts, 'former'] as const;
export type Verdict = (typeof verdicts)[number];

export const isDoubt = (verdict: Verdict): verdict is Doubt => doubts.some((doubt) => doubt === verdict);

export interface MatchedRow {
  row: PersonRow;
  record: StoredResident | undefined;
}

export interface JudgedRow extends MatchedRow {
  verdict: Verdict;
}

/** What is stored about the unit's people whom the file does not list. */
export interface Unlisted {
  someRemain: boolean;
  /** A deleted row no longer shows that the unit was let, but the tenant's record does. */
  formerTenants: StoredResident[];
}

const isResident = ({ record }: MatchedRow) => record?.moved_out === false;

/** Undefined when the row leaves it to the rest of the unit. */
function ownVerdict(row: PersonRow, today: Day): Verdict | undefined {
  const { facts } = row;
  if (hasLeft(row, today)) return 'former';
  if (facts.has('elsewhere') || facts.has('landlord')) return 'elsewhere';
  if (facts.has('resides')) return 'resides';
  return facts.has('owner') && facts.has('rented') ? 'elsewhere' : undefined;
}

/** Returns how to judge an owner whose row does not say where they live. */
function ownerJudge(tenants: MatchedRow[], unlisted: Unlisted, today: Day) {
  const isLet = tenants.some(({ row }) => !hasLeft(row, today));
  const lastLetOn = tenants
    .map(({ row, record }) => row.left_on ?? record?.left_on ?? today)
    .concat(unlisted.formerTenants.map(({ left_on }) => left_on ?? today))
    .sort()
    .at(-1);
  return (owner: MatchedRow): Verdict => {
    if (isLet) return 'owner_beside_tenant';
    if (isResident(owner)) return 'resides';
    if (lastLetOn && lastLetOn >= (owner.row.moved_in_on ?? '')) return 'owner_after_tenant';
    return unlisted.someRemain ? 'owner_beside_unlisted' : 'resides';
  };
}

const ownsOrRents = (facts: PersonRow['facts']) => facts.has('owner') || facts.has('tenant');

/** When a unit changes hands, offices mark the owner or tenant who left, and forget the rows of the family. */
function doubtThoseLeftBehind(judged: JudgedRow[]): void {
  const { staying = [], coming = [] } = Object.groupBy(
    judged.filter(({ verdict }) => verdict === 'resides'),
    (one) => (isResident(one) ? 'staying' : 'coming'),
  );
  const isHead = ({ row: { facts, document } }: JudgedRow) => document && ownsOrRents(facts);
  const mayBeForgotten = ({ row: { facts } }: JudgedRow) =>
    !facts.has('resides') && (facts.has('relative') || !ownsOrRents(facts));
  if (coming.some(isHead) && staying.every(mayBeForgotten))
    for (const one of staying) one.verdict = 'left_behind';
}

/** Where the unit's cells are merged, a blank status may be merged too, or may mean that there is nothing to say. */
function followMergedCells(judged: JudgedRow[], problems: Problems): void {
  judged.forEach((one, index) => {
    const [{ row }, above] = [one, judged[index - 1]];
    if (!above || !row.merged || row.facts.size > 0 || one.verdict !== 'resides') return;
    if (isDoubt(above.verdict)) one.verdict = 'relative';
    else if (above.verdict !== 'resides' && row.document)
      problems.add(row.line, [
        `Line ${above.row.line} gives no access, and its cells may be merged with these. Fill in this row's status or role.`,
      ]);
  });
}

/** Judges the rows of one unit, given in the file's order. */
export function judgeRows(
  rows: MatchedRow[],
  unlisted: Unlisted,
  today: Day,
  problems: Problems,
): JudgedRow[] {
  const tenants = rows.filter(({ row }) => row.facts.has('tenant') && ownVerdict(row, today) !== 'elsewhere');
  const tenantsDates = new Set(tenants.flatMap(({ row }) => row.moved_in_on ?? []));
  const isTenants = ({ facts, moved_in_on }: PersonRow) =>
    facts.has('tenant') || (facts.has('relative') && tenantsDates.has(moved_in_on ?? ''));

  const judgeOwner = ownerJudge(tenants, unlisted, today);
  const owners = rows
    .filter(({ row: { facts } }) => (facts.has('owner') || facts.has('landlord')) && !facts.has('relative'))
    .map((owner) => ownVerdict(owner.row, today) ?? judgeOwner(owner));
  const ownerMayBeAway = owners.some((verdict) => verdict === 'elsewhere' || isDoubt(verdict));

  function judgeByOthers(matched: MatchedRow): Verdict {
    const { facts, line } = matched.row;
    if (facts.has('owner')) return facts.has('relative') && ownerMayBeAway ? 'relative' : judgeOwner(matched);
    if (isTenants(matched.row)) return 'resides';
    if (facts.has('relative') && ownerMayBeAway) return 'relative';
    if (facts.has('rented') && matched.row.document)
      problems.add(line, [
        'The unit is rented, and the row does not say whether this is the owner or the tenant. Say so under Tipo.',
      ]);
    return 'resides';
  }
  const judged = rows.map((one) => ({ ...one, verdict: ownVerdict(one.row, today) ?? judgeByOthers(one) }));
  doubtThoseLeftBehind(judged);
  followMergedCells(judged, problems);
  return judged;
}
