import { readCodeRequest, readRefresh, readSignIn } from '@bakinama/core/api/requests';
import { Router } from 'express';

import type { Context } from '../context';
import { jsonBody } from '../http/bodies';
import { limitAddress, requireCaller } from '../http/guards';
import { sendCode } from './codes';
import { closeSession, refreshSession } from './sessions';
import { signIn } from './sign-in';

const MAX_BODY_BYTES = 100 * 1024;

export function authRoutes(context: Context): Router {
  const body = jsonBody(MAX_BODY_BYTES);
  return Router()
    .post('/auth/otp/request', limitAddress(context), body, async (request, response) => {
      response.json(await sendCode(context, readCodeRequest(request.body).phone));
    })
    .post('/auth/otp/verify', limitAddress(context), body, async (request, response) => {
      response.json(await signIn(context, readSignIn(request.body)));
    })
    .post('/auth/refresh', body, async (request, response) => {
      response.json(await refreshSession(context, readRefresh(request.body).refreshToken));
    })
    .post('/auth/sign-out', requireCaller(context), async (_request, response) => {
      await closeSession(context, response.locals.sessionId);
      response.status(204).end();
    });
}
