import { Refusal } from '@bakinama/core/api/refusal';
import { json, raw, type RequestHandler } from 'express';

function anyType(): boolean {
  return true;
}

/** Whatever stops a body from being read is the request's fault, never a 5xx. */
function refusing(parse: RequestHandler, limit: number): RequestHandler {
  return (request, response, next) =>
    parse(request, response, (error?: unknown) => {
      if (!error) return next();
      next(
        (error as { status?: number }).status === 413
          ? new Refusal('tooLarge', `The body must be at most ${limit} bytes.`)
          : new Refusal('badRequest', 'The body is malformed or in an unknown encoding.'),
      );
    });
}

export function jsonBody(limit: number): RequestHandler {
  return refusing(json({ limit, type: anyType }), limit);
}

export function rawBody(limit: number): RequestHandler {
  return refusing(raw({ limit, type: anyType }), limit);
}
