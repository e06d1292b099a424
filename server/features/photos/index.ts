import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { idParams } from '../../http/shapes.ts';
import { photosSeenBy } from '../households/access.ts';
import { photoById, readPhoto } from './store.ts';

const response = {
  200: {
    description: 'The photo',
    content: { 'image/jpeg': { schema: z.custom<Uint8Array>().meta({ type: 'string', format: 'binary' }) } },
  },
};

async function sendPhoto(reply: FastifyReply, photo: ReturnType<typeof photoById>) {
  const jpeg = await readPhoto(photo);
  reply.type('image/jpeg');
  return jpeg;
}

export const photos: Feature = {
  resident(routes, { db }) {
    routes.get(
      '/photos/:id',
      {
        schema: {
          operationId: 'getPhoto',
          summary: 'A photo that this resident sent',
          params: idParams,
          response,
        },
      },
      ({ params, resident }, reply) =>
        sendPhoto(reply, photoById(db, params.id).where(photosSeenBy(resident))),
    );
  },

  provider(routes, { db }) {
    routes.get(
      '/photos/:id',
      { schema: { operationId: 'getAnyPhoto', summary: "Any resident's photo", params: idParams, response } },
      ({ params }, reply) => sendPhoto(reply, photoById(db, params.id)),
    );
  },
};
