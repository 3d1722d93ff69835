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
  const { db } = context;
  return Router()
    .use('/sync', requireCaller(context), limitAccount(context))
    .post('/sync/push', jsonBody(MAX_PUSH_BYTES), async (request, response) => {
      response.json(await push(db, response.locals.ownerId, readPush(request.body)));
    })
    .get('/sync/pull', async (request, response) => {
      const page = await pull(db, response.locals.ownerId, readPullQuery(request.query));
      response.type('json').send(page);
    })
    .get('/sync/digest', async (_request, response) => {
      response.json(await digest(db, response.locals.ownerId));
    });
}
