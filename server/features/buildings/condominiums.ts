import {
  blankable,
  canGetSms,
  defaultTimeZone,
  lineField,
  nameField,
  phoneField,
  plainText,
  problem,
} from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { publish } from '../../realtime/events.ts';
import { isTimeZone } from '../../time/zones.ts';
import { followTimeZone } from '../households/residencies.ts';
import { reviewSample } from '../reviewer/sampleIds.ts';
import { lockRoster } from './locks.ts';
import { condominiumRecordShape, condominiumShape } from './shapes.ts';

const mobileField = phoneField.refine(
  canGetSms,
  problem({ pt: 'Use um celular, que recebe SMS.', en: 'Use a mobile number, which can receive texts.' }),
);

const condominiumBody = condominiumShape.omit({ id: true }).extend({
  name: nameField,
  // Concierge lines are often 0800 or 4004 numbers, which have no international form, so this is kept as typed.
  concierge_phone: lineField(30, 1, plainText).refine(
    (text) => /^\+?([ ().-]*\d){3,15}$/.test(text),
    problem({ pt: 'Use um número de telefone.', en: 'Use a phone number.' }),
  ),
  duty_phone: blankable(mobileField)
    .optional()
    .describe(
      'The mobile that is texted when no operator answers a panic. Left out, it stays; null removes it',
    ),
  time_zone: z
    .string()
    .refine(
      isTimeZone,
      problem({ pt: 'Use um fuso como America/Manaus.', en: 'Use a zone such as America/Manaus.' }),
    )
    .nullish()
    .describe(`Left out, it stays as it is, or is ${defaultTimeZone} for a new condominium`),
});

export const condominiumRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.put(
    '/condominiums/:id',
    {
      schema: {
        operationId: 'putCondominium',
        summary: 'Create or update a condominium',
        params: idParams,
        body: condominiumBody,
        response: { 200: condominiumRecordShape },
      },
    },
    ({ params: { id }, body }) =>
      db.transaction().execute(async (tx) => {
        await publish(tx, 'condominium_changed', { id });
        await lockRoster(tx, id);
        const before = await tx
          .selectFrom('condominiums')
          .select('time_zone')
          .where('id', '=', id)
          .executeTakeFirst();
        const saved = await tx
          .insertInto('condominiums')
          .values({ ...body, id, time_zone: body.time_zone ?? defaultTimeZone, created_at: clock.now() })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet({ ...body, time_zone: body.time_zone ?? undefined }),
          )
          .returningAll()
          .executeTakeFirstOrThrow();
        if (before && before.time_zone !== saved.time_zone) await followTimeZone(tx, id);
        return saved;
      }),
  );

  routes.get(
    '/condominiums',
    {
      schema: {
        operationId: 'listCondominiums',
        summary: 'List condominiums',
        querystring: pagingQuery,
        response: { 200: listOf(condominiumRecordShape) },
      },
    },
    ({ query }) =>
      newestFirst(
        db,
        condominiumRecordShape,
        db.selectFrom('condominiums').selectAll().where('id', '<>', reviewSample.condominiumId),
        ['created_at', 'id'],
        query,
      ),
  );
};
