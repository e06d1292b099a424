import { dayOf, residentChangesSchema, residentSchema } from '@concierge/rules';
import { sql } from 'kysely';
import type { AddRoutes } from '../../context.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { invalid, notFound } from '../../http/errors.ts';
import { listOf, newestFirst } from '../../lists/paging.ts';
import { hasWords } from '../../lists/nameSearch.ts';
import { matchesPerson, personSearchField } from '../../lists/personSearch.ts';
import { idParams } from '../../http/shapes.ts';
import { partFromFormerHolder } from '../households/reassign.ts';
import { residentRecords } from '../households/records.ts';
import { lockProvidedResident, lockRoster } from './locks.ts';
import { inScope, providerListQuery, unitInBody } from './lookups.ts';
import { editableDetails, type GivenResident, saveResidents } from './saveResidents.ts';
import { residentShape, savedResidentShape } from './shapes.ts';

const oneResident = (db: Db, id: string) =>
  residentRecords(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

async function lockRosterOf(tx: Tx, unitId: string) {
  const unit = await unitInBody(tx, unitId);
  await lockRoster(tx, unit.condominium_id);
  return unit;
}

const unusableLeavingDate = {
  pt: 'A data de saída é anterior à entrada, ou já passou e "moved_out" é false.',
  en: 'The leaving date is before the move-in, or has passed while "moved_out" is false.',
};

const alreadyLeft = {
  pt: 'Este morador já saiu. Para que fique até essa data, envie também "moved_out": false e "backdate": true.',
  en: 'This resident has left. To keep them until that date, also send "moved_out": false and "backdate": true.',
};

async function saveResident(tx: Tx, given: GivenResident, timeZone: string, now: Date) {
  const { leaves_on } = given;
  const hasLeft = leaves_on && (given.moved_out ?? leaves_on < dayOf(now, timeZone));
  const asked = hasLeft ? { ...given, moved_out: true, left_on: leaves_on } : given;
  const { records, former_id } = await partFromFormerHolder(tx, asked);
  const { outcomes, departures, restored } = await saveResidents(tx, records, timeZone, now);
  const saved = await oneResident(tx, given.id);
  if (leaves_on && !saved.moved_out && saved.leaves_on !== leaves_on)
    throw invalid({ leaves_on: unusableLeavingDate });
  if (leaves_on && !hasLeft && saved.moved_out) throw invalid({ leaves_on: alreadyLeft });
  const [handover] = outcomes.flatMap((outcome) => outcome.handover ?? []);
  return { ...outcomes.at(-1), ...saved, former_id, handover, cancelled: departures[0]?.cancelled, restored };
}

const searched = {
  hasName: (typed: string) => hasWords(sql.ref('name_key'), typed),
  document: sql.ref('document'),
  phone: sql.ref('phone'),
  email: sql.ref('email'),
};

export const residentRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.put(
    '/residents/:id',
    {
      schema: {
        operationId: 'putResident',
        summary: 'Create, update or move out a resident',
        params: idParams,
        body: residentSchema,
        response: { 200: savedResidentShape },
      },
    },
    ({ params: { id }, body }) =>
      db.transaction().execute(async (tx) => {
        await lockProvidedResident(tx, id);
        const { time_zone } = await lockRosterOf(tx, body.unit_id);
        return saveResident(tx, { ...body, id }, time_zone, clock.now());
      }),
  );

  routes.patch(
    '/residents/:id',
    {
      schema: {
        operationId: 'updateResident',
        summary:
          "Change only the fields that are sent; a name, e-mail or phone replaces the resident's own edit",
        params: idParams,
        body: residentChangesSchema,
        response: { 200: savedResidentShape },
      },
    },
    ({ params: { id }, body }) =>
      db.transaction().execute(async (tx) => {
        await lockProvidedResident(tx, id);
        const before = await oneResident(tx, id);
        const { id: unit_id, time_zone } = await lockRosterOf(tx, body.unit_id ?? before.unit_id);
        // Read again, since an import may have run while this waited for the roster.
        const { provided, document } = await oneResident(tx, id);
        const overrides = editableDetails.filter((name) => body[name] !== undefined);
        const given = { ...provided, document, ...body, id, unit_id, overrides };
        return saveResident(tx, given, time_zone, clock.now());
      }),
  );

  routes.get(
    '/residents',
    {
      schema: {
        operationId: 'listResidents',
        summary: 'List or find residents, past ones included',
        querystring: providerListQuery.extend({ q: personSearchField }),
        response: { 200: listOf(residentShape) },
      },
    },
    ({ query }) => {
      let listed = residentRecords(db).where(inScope('unit_id', query));
      if (query.q) listed = listed.where(matchesPerson(searched, query.q));
      return newestFirst(db, residentShape, listed, ['created_at', 'id'], query);
    },
  );

  routes.get(
    '/residents/:id',
    {
      schema: {
        operationId: 'getResident',
        summary: 'One resident',
        params: idParams,
        response: { 200: residentShape },
      },
    },
    ({ params }) => oneResident(db, params.id),
  );
};
