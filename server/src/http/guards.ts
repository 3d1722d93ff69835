import { unauthorized } from '@bakinama/core/api/refusal';
import type { RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';

import { createCallerLookup, type Caller } from '../auth/sessions';
import type { Context } from '../context';

declare module 'express-serve-static-core' {
  /** Set by `requireCaller`. */
  interface Locals {
    ownerId: Caller['ownerId'];
    sessionId: Caller['sessionId'];
  }
}

export function requireCaller(context: Context): RequestHandler {
  const callerOf = createCallerLookup(context);
  return async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const caller = token && (await callerOf(token));
    if (!caller) throw unauthorized();
    Object.assign(response.locals, caller);
    next();
  };
}

export function limitAccount({ limits }: Context): RequestHandler {
  return async (_request, response, next) => {
    await limits.account.take(response.locals.ownerId);
    next();
  };
}

/** One IPv6 subscriber holds a whole /64, so only an address's first eight bytes count. */
function networkOf(address: string): string {
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : 'unknown';
}

export function limitAddress({ limits, hash }: Context): RequestHandler {
  return async (request, _response, next) => {
    await limits.address.take(hash('address', networkOf(request.ip ?? '')));
    next();
  };
}
