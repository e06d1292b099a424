import {
  maxOccurrencePhotos,
  occurrenceHandlingSchema,
  occurrenceSchema,
  occurrenceStatuses,
} from '@concierge/rules';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { inScope, providerListQuery } from '../buildings/lookups.ts';
import { createOnce, madeBySameRequest } from '../drafts/createOnce.ts';
import { cleanPhotos } from '../photos/clean.ts';
import { acceptPhotos, photosField } from '../photos/upload.ts';
import { allOccurrences, handleOccurrence, occurrencesOf, oneOccurrence, openOccurrence } from './records.ts';
import { occurrenceShape } from './shapes.ts';

export const occurrences: Feature = {
  async resident(routes, context) {
    const { db, clock } = context;
    await acceptPhotos(routes, 'photos', maxOccurrencePhotos);

    routes.get(
      '/occurrences',
      {
        schema: {
          operationId: 'listOccurrences',
          summary: "The resident's occurrences",
          querystring: pagingQuery,
          response: { 200: listOf(occurrenceShape) },
        },
      },
      ({ query, resident }) =>
        newestFirst(db, occurrenceShape, occurrencesOf(db, resident), ['created_at', 'id'], query),
    );

    routes.get(
      '/occurrences/:id',
      {
        schema: {
          operationId: 'getOccurrence',
          summary: "One of the resident's occurrences, with management's replies",
          params: idParams,
          response: { 200: occurrenceShape },
        },
      },
      ({ params, resident }) => oneOccurrence(occurrencesOf(db, resident), params.id),
    );

    routes.post(
      '/occurrences',
      {
        schema: {
          operationId: 'createOccurrence',
          summary: `Open an occurrence, as a form with up to ${maxOccurrencePhotos} photos or as JSON with none`,
          consumes: ['multipart/form-data'],
          body: occurrenceSchema.extend({ photos: photosField }),
          response: { 201: occurrenceShape },
        },
      },
      async (request, reply) => {
        const { body, resident } = request;
        reply.code(201);
        // A retry needs no decoding, and must succeed even if the first try used up the day's photos.
        const earlier = await occurrencesOf(db, resident)
          .where(madeBySameRequest(request, 'occurrences'))
          .executeTakeFirst();
        if (earlier) return earlier;
        const photos = await cleanPhotos(context, request, body.photos, 'photos');
        return createOnce(db, request, 'occurrences', (tx, id) =>
          openOccurrence(tx, resident, { ...body, id, photos }, clock.now()),
        );
      },
    );
  },

  provider(routes, { db, clock }) {
    routes.get(
      '/occurrences',
      {
        schema: {
          operationId: 'listAllOccurrences',
          summary: 'List occurrences',
          querystring: providerListQuery.extend({ status: z.enum(occurrenceStatuses).optional() }),
          response: { 200: listOf(occurrenceShape) },
        },
      },
      ({ query }) => {
        const found = allOccurrences(db)
          .where(inScope('unit_id', query))
          .where((row) => row.and({ status: query.status }));
        return newestFirst(db, occurrenceShape, found, ['created_at', 'id'], query);
      },
    );

    routes.get(
      '/occurrences/:id',
      {
        schema: {
          operationId: 'getAnyOccurrence',
          summary: 'One occurrence',
          params: idParams,
          response: { 200: occurrenceShape },
        },
      },
      ({ params }) => oneOccurrence(allOccurrences(db), params.id),
    );

    routes.patch(
      '/occurrences/:id',
      {
        schema: {
          operationId: 'handleOccurrence',
          summary: 'Move an occurrence to its next status, reply to it, or both',
          params: idParams,
          body: occurrenceHandlingSchema,
          response: { 200: occurrenceShape },
        },
      },
      ({ params, body }) =>
        db.transaction().execute((tx) => handleOccurrence(tx, params.id, body, clock.now())),
    );
  },
};
