import { canCancel, dayField, reservationSchema } from '@concierge/rules';
import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { ApiError, notFound } from '../../http/errors.ts';
import { listOf, newestFirst, pagingQuery } from '../../lists/paging.ts';
import { idParams } from '../../http/shapes.ts';
import { createOnce } from '../drafts/createOnce.ts';
import { book } from './book.ts';
import {
  areasOf,
  cancelReservation,
  oneReservation,
  requireReservations,
  reservationsOf,
} from './records.ts';
import { commonAreaShape, reservationShape, slotShape, statusQuery } from './shapes.ts';
import { freeSlots } from './slots.ts';

const pastCutoff = () =>
  new ApiError(422, 'past_cutoff', {
    pt: 'O prazo para cancelar já passou. Fale com a portaria.',
    en: 'It is too late to cancel. Talk to the concierge.',
  });

export const residentRoutes: AddRoutes = (routes, { db, clock }) => {
  routes.get(
    '/common-areas',
    {
      schema: {
        operationId: 'listCommonAreas',
        summary: "The condominium's common areas, while reservations or QR access is on",
        querystring: pagingQuery,
        response: { 200: listOf(commonAreaShape) },
      },
    },
    ({ query, resident }) => {
      if (!resident.qr_access_enabled) requireReservations(resident);
      return newestFirst(db, commonAreaShape, areasOf(db, resident), ['created_at', 'id'], query);
    },
  );

  routes.get(
    '/common-areas/:id/slots',
    {
      schema: {
        operationId: 'listFreeSlots',
        summary: "An area's free slots on one day, earliest first",
        params: idParams,
        querystring: z.object({ date: dayField }),
        response: { 200: z.object({ items: z.array(slotShape) }) },
      },
    },
    async ({ params, query, resident }) => {
      requireReservations(resident);
      const area = await areasOf(db, resident).where('id', '=', params.id).executeTakeFirstOrThrow(notFound);
      return { items: await freeSlots(db, area, query.date, resident.time_zone, clock.now()) };
    },
  );

  routes.get(
    '/reservations',
    {
      schema: {
        operationId: 'listReservations',
        summary: "The resident's reservations, latest start first",
        querystring: pagingQuery.extend(statusQuery.shape),
        response: { 200: listOf(reservationShape) },
      },
    },
    ({ query, resident }) => {
      requireReservations(resident);
      const own = reservationsOf(db, resident).where((row) => row.and({ status: query.status }));
      return newestFirst(db, reservationShape, own, ['reservations.starts_at', 'reservations.id'], query);
    },
  );

  routes.get(
    '/reservations/:id',
    {
      schema: {
        operationId: 'getReservation',
        summary: "One of the resident's reservations",
        params: idParams,
        response: { 200: reservationShape },
      },
    },
    ({ params, resident }) => {
      requireReservations(resident);
      return oneReservation(reservationsOf(db, resident), params.id);
    },
  );

  routes.post(
    '/reservations',
    {
      schema: {
        operationId: 'createReservation',
        summary: 'Book a slot; 409 `slot_unavailable` when it overlaps another',
        body: reservationSchema,
        response: { 201: reservationShape },
      },
    },
    (request, reply) => {
      const { body, resident } = request;
      requireReservations(resident);
      reply.code(201);
      return createOnce(db, request, 'reservations', (tx, id) =>
        book(tx, resident, { ...body, id }, clock.now()),
      );
    },
  );

  routes.delete(
    '/reservations/:id',
    {
      schema: {
        operationId: 'cancelReservation',
        summary: "Cancel a reservation before its area's cutoff",
        params: idParams,
        response: { 200: reservationShape },
      },
    },
    async ({ params, resident }) => {
      requireReservations(resident);
      const reservation = await oneReservation(reservationsOf(db, resident), params.id);
      if (reservation.status === 'cancelled') return reservation;
      if (!canCancel(reservation, clock.now().getTime())) throw pastCutoff();
      return db.transaction().execute((tx) => cancelReservation(tx, params.id));
    },
  );
};
