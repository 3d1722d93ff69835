import { readPush } from '@bakinama/core/api/read-push';
import { readPullQuery } from '@bakinama/core/api/requests';
import { MAX_PUSH_BYTES } from '@bakinama/core/limits';
import { Router } from 'express';

import type { Context } from '../context';
import { jsonBody } from '../http/bodies';
import { limitAccount, requireCaller } from '../http/guards';
import { digest } from './digest';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes(context: Context): Router {
  const { db, inTurn } = context;
  return Router()
    .use('/sync', requireCaller(context), limitAccount(context))
    .post('/sync/push', jsonBody(MAX_PUSH_BYTES), async (request, response) => {
      const { ownerId } = response.locals;
      const ops = readPush(request.body);
      response.json(await inTurn(ownerId, () => push(db, ownerId, ops)));
    })
    .get('/sync/pull', async (request, response) => {
      const { ownerId } = response.locals;
      const query = readPullQuery(request.query);
      response.type('json').send(await inTurn(ownerId, () => pull(db, ownerId, query)));
    })
    .get('/sync/digest', async (_request, response) => {
      const { ownerId } = response.locals;
      response.json(await inTurn(ownerId, () => digest(db, ownerId)));
    });
}
