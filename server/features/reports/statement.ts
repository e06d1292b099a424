// One visitor's days. The screen, the PDF and the CSV all show what `readStatement` gives.
import type { Day } from '@concierge/rules';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../database/tables.ts';
import { invalid } from '../../http/errors.ts';
import { firstDay, historyStart, visitorsSeenBy } from '../households/access.ts';
import { selectVisitors, statusAt } from '../visitors/lookups.ts';
import { daysToCheck, type DoubtfulDay } from './daysToCheck.ts';
import { type Filter, unsureReadsSeenBy } from './filter.ts';
import { readAllRows } from './readAllRows.ts';
import type { Statement, StatementDay } from './shapes.ts';
import { countedMinutes, longStayMinutes, sum } from './sums.ts';
import { localDay, selectListedVisits } from './visits.ts';

/** The registration that lets them in now, or else one that will, or else the one that ended last. */
const findPass = (db: Db, { resident, people, now }: Filter) =>
  selectVisitors(db, now)
    .where(people)
    .where(visitorsSeenBy(resident, now))
    .orderBy(sql`${statusAt(now)} = 'active' desc, valid_from <= ${now} desc`)
    .orderBy(sql`least(valid_until, cancelled_at) desc, serial desc`)
    .limit(1)
    .executeTakeFirst();

type NearbyDays = Pick<Statement, 'last_visit_on' | 'earlier_visit_on' | 'later_visit_on'>;

async function findNearbyDays(db: Db, filter: Filter) {
  const { resident, people, start, end, now } = filter;
  const sources = [
    sql`select arrived_at as at from visits where ${people}`,
    sql`select at from lone_exits where ${people}`,
    sql`select at from access_logs where ${people} and ${unsureReadsSeenBy(resident, now)} and voided_at is null`,
  ];
  const dayOf = (pick: 'min' | 'max', within: RawBuilder<unknown>) => {
    const picked = sources.map(
      (source) =>
        sql`(select ${sql.raw(pick)}(at) from (${source}) as read where at >= ${historyStart(resident)} and ${within})`,
    );
    return localDay(sql`${sql.raw(pick === 'min' ? 'least' : 'greatest')}(${sql.join(picked)})`, filter);
  };
  const { rows } = await sql<NearbyDays>`
    select ${dayOf('max', sql`true`)} as last_visit_on, ${dayOf('max', sql`at < ${start}`)} as earlier_visit_on,
      ${dayOf('min', sql`at >= ${end}`)} as later_visit_on`.execute(db);
  return rows[0] as NearbyDays;
}

/** JSON from the database spells an instant its own way. */
const inUtc = (instant: string) => new Date(instant).toISOString();

const toRow = (date: Day, visits: StatementDay['visits'] = [], doubt?: DoubtfulDay): StatementDay => ({
  date,
  counted: doubt?.counts_by_exit || visits.some((visit) => !visit.began_before_range),
  minutes: sum(visits, countedMinutes),
  check: doubt?.check ?? [],
  visits,
  lone_exits: doubt?.lone_exits.map(inUtc) ?? [],
  name_only: doubt?.name_only.map(({ name, at }) => ({ name, at: inUtc(at) })) ?? [],
  long_stay_left_at: doubt?.long_stay_left_at ?? null,
});

/** The totals are added up from the rows, so the two agree even when an event arrives meanwhile. */
export async function readStatement(db: Db, filter: Filter, signal?: AbortSignal): Promise<Statement> {
  const { person, from, to, resident, cutByHistory, includesToday } = filter;
  if (!person)
    throw invalid({ visitor_id: { pt: 'Informe de quem é o extrato.', en: 'Say whose statement it is.' } });
  const visits = await readAllRows(db, selectListedVisits(db, filter).orderBy('arrived_at'), signal);
  const doubts = await db.selectFrom(daysToCheck(db, filter).as('days')).selectAll().execute();

  const visitsOn = Map.groupBy(visits, ({ day }) => day);
  const doubtOn = new Map(doubts.map((doubt) => [doubt.date, doubt]));
  const dates = [...new Set([...visitsOn.keys(), ...doubtOn.keys()])].sort();
  const rows = dates.map((date) => toRow(date, visitsOn.get(date), doubtOn.get(date)));
  return {
    person_id: person.id,
    name: person.name,
    from,
    to,
    history_from: firstDay(resident),
    cut_by_history: cutByHistory,
    days: sum(rows, ({ counted }) => counted),
    minutes: sum(rows, ({ minutes }) => minutes),
    days_to_check: doubts.length,
    long_stay_minutes: sum(visits, longStayMinutes),
    inside_since: visits.find(({ state }) => includesToday && state === 'inside')?.arrived_at ?? null,
    visitor: (await findPass(db, filter)) ?? null,
    ...(await findNearbyDays(db, filter)),
    rows,
  };
}
