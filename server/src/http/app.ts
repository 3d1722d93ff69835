import { constants } from 'node:zlib';

import { notFound, Refusal } from '@bakinama/core/api/refusal';
import compression from 'compression';
import { withTimeout } from 'es-toolkit/promise';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { accountRoutes } from '../account/routes';
import { authRoutes } from '../auth/routes';
import type { Context } from '../context';
import { describeError } from '../log';
import { mediaRoutes } from '../media/routes';
import { syncRoutes } from '../sync/routes';

const HEALTH_TIMEOUT_MS = 2000;

/** Logs the route's pattern and not the address, which is the caller's to fill with anything. */
function logRequests({ log }: Context): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('close', () => {
      const facts = {
        method: request.method,
        route: request.route?.path.toString(),
        status: response.writableFinished ? response.statusCode : undefined,
        ms: Math.round(performance.now() - start),
        account: response.locals.ownerId,
      };
      log.info(facts, response.writableFinished ? 'Request answered' : 'Request abandoned');
    });
    next();
  };
}

function checkHealth({ db, log }: Context): RequestHandler {
  return async (_request, response) => {
    await withTimeout(() => db.$client.query('SELECT 1'), HEALTH_TIMEOUT_MS).catch((error) => {
      log.error(describeError(error), 'The database does not answer');
      throw new Refusal('databaseDown', 'The database does not answer.');
    });
    response.json({ status: 'ok' });
  };
}

function answerErrors({ log }: Context): ErrorRequestHandler {
  function refusalFor(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    if (error instanceof URIError) return new Refusal('badRequest', 'The address is malformed.');
    log.error(describeError(error), 'Request failed');
    return new Refusal('internal', 'The server failed. Try again.');
  }

  return (error: unknown, _request, response, _next) => {
    const { status, headers, body } = refusalFor(error);
    response.status(status).set(headers).json(body);
  };
}

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY_HOPS);
  app.set('etag', false);

  app.use(logRequests(context), helmet());
  app.use((_request, response, next) => {
    // A cache on a shared phone must not show one account's replies to the next.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(compression({ level: 3, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } }));

  app.get('/health', checkHealth(context));
  app.use(syncRoutes(context), authRoutes(context), mediaRoutes(context), accountRoutes(context));
  app.use((_request, _response, next) => next(notFound()));
  app.use(answerErrors(context));
  return app;
}
