import { notFound } from '@bakinama/core/api/refusal';
import { readImageType } from '@bakinama/core/api/requests';
import { MAX_PHOTO_BYTES } from '@bakinama/core/limits';
import { and, eq } from 'drizzle-orm';
import { Router } from 'express';

import { withAccountLock } from '../account/accounts';
import type { Context } from '../context';
import { photos } from '../db/schema/accounts';
import { sha256 } from '../hashes';
import { rawBody } from '../http/bodies';
import { limitAccount, requireCaller } from '../http/guards';

export function mediaRoutes(context: Context): Router {
  const { db } = context;
  return Router()
    .use('/media', requireCaller(context), limitAccount(context))
    .post('/media', rawBody(MAX_PHOTO_BYTES), async (request, response) => {
      const { ownerId } = response.locals;
      const bytes: Buffer = request.body ?? Buffer.alloc(0);
      const photo = { ownerId, contentType: readImageType(bytes), sha256: sha256(bytes), bytes };
      await withAccountLock(db, ownerId, (tx) =>
        tx.insert(photos).values(photo).onConflictDoNothing(),
      );
      response.status(201).json({ url: `/media/${photo.sha256}` });
    })
    .get(/^\/media\/([0-9a-f]{64})$/, async (request, response) => {
      const { ownerId } = response.locals;
      const [photo] = await db
        .select()
        .from(photos)
        .where(and(eq(photos.ownerId, ownerId), eq(photos.sha256, String(request.params[0]))));
      if (!photo) throw notFound();
      response.type(photo.contentType).send(photo.bytes);
    });
}
