import { MAX_PHOTO_BYTES } from '@bakinama/core/limits';
import { Router } from 'express';

import type { Context } from '../context';
import { rawBody } from '../http/bodies';
import { limitAccount, requireCaller } from '../http/guards';
import { loadPhoto, storePhoto } from './photos';

export function mediaRoutes(context: Context): Router {
  const { db, inTurn } = context;
  return Router()
    .use('/media', requireCaller(context), limitAccount(context))
    .post('/media', rawBody(MAX_PHOTO_BYTES), async (request, response) => {
      const { ownerId } = response.locals;
      const bytes: Buffer = request.body ?? Buffer.alloc(0);
      const hash = await inTurn(ownerId, () => storePhoto(db, ownerId, bytes));
      response.status(201).json({ url: `/media/${hash}` });
    })
    .get(/^\/media\/([0-9a-f]{64})$/, async (request, response) => {
      const { ownerId } = response.locals;
      const photo = await inTurn(ownerId, () => loadPhoto(db, ownerId, String(request.params[0])));
      response.type(photo.contentType).send(photo.bytes);
    });
}
