import { z } from 'zod';
import type { AddRoutes } from '../../context.ts';
import { cleanPhotos } from '../photos/clean.ts';
import { dropPhoto, storePhotos } from '../photos/store.ts';
import { acceptPhotos, photoField } from '../photos/upload.ts';
import { changeOwnRecords, lockOwnRecords } from './ownRecords.ts';
import { accountShape, loadAccount } from './records.ts';

export const photoRoutes: AddRoutes = async (routes, context) => {
  const { db, clock } = context;
  await acceptPhotos(routes, 'photo', 1);
  routes.put(
    '/me/photo',
    {
      schema: {
        operationId: 'setMyPhoto',
        summary: "Set the profile photo, in each of this person's units",
        consumes: ['multipart/form-data'],
        body: z.object({ photo: photoField }),
        response: { 200: accountShape },
      },
    },
    async (request) => {
      const { body, resident, session } = request;
      const photos = await cleanPhotos(context, request, [body.photo], 'photo');
      await db.transaction().execute(async (tx) => {
        for (const { id, photo_url: replaced } of await lockOwnRecords(tx, session.id, resident.id)) {
          const [photo_url] = await storePhotos(tx, id, photos, clock.now());
          await changeOwnRecords(tx, [{ id }], { photo_url });
          if (replaced) await dropPhoto(tx, replaced);
        }
      });
      return loadAccount(db, session.id);
    },
  );
};
