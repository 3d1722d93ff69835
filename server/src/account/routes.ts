import { Router } from 'express';

import type { Context } from '../context';
import { requireCaller } from '../http/guards';
import { deleteAccount, wasDeleted } from './accounts';

export function accountRoutes(context: Context): Router {
  return Router()
    .delete('/account', requireCaller(context), async (_request, response) => {
      await deleteAccount(context.db, response.locals.ownerId);
      response.status(204).end();
    })
    .get('/deleted-accounts/:id', async (request, response) => {
      response.json({ deleted: await wasDeleted(context.db, request.params.id) });
    });
}
