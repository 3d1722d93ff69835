import { createHash } from 'node:crypto';

import { readPush } from '@bakinama/core/api/read-push';
import { notFound, Refusal, unauthorized } from '@bakinama/core/api/refusal';
import {
  readCodeRequest,
  readImageType,
  readPullQuery,
  readRefresh,
  readSignIn,
} from '@bakinama/core/api/requests';
import { MAX_PHOTO_BYTES, MAX_PUSH_BYTES } from '@bakinama/core/limits';
import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { apiAt } from './api';
import { createMemoryAuth } from './memory-auth';

const ORIGIN = 'http://api.bakinama.test';

async function bytesOf(request, limit) {
  const bytes = Buffer.from(await request.arrayBuffer());
  if (bytes.length > limit) throw new Refusal('tooLarge', 'The body is too large.');
  return bytes;
}

async function jsonOf(request) {
  const bytes = await bytesOf(request, MAX_PUSH_BYTES);
  try {
    return JSON.parse(`${bytes}` || '{}');
  } catch {
    throw new Refusal('badRequest', 'The body is malformed.');
  }
}

async function forcedRefusal(status, request) {
  if (status === 401) return unauthorized();
  if (status === 500) return new Refusal('internal', 'The stand-in is set to fail.');
  const { ops = [] } = await jsonOf(request);
  return new Refusal('refusedOps', 'The stand-in is set to refuse.', {
    ops: ops.map(({ id }) => ({ id, reason: 'invalid' })),
  });
}

function routesOf(auth) {
  const session = (request) =>
    auth.sessionOf(request.headers.get('Authorization')?.replace('Bearer ', ''));
  const account = (request) => session(request).account;
  const json = (body, status = 200) => HttpResponse.json(body, { status });
  const timed = (body) => json({ ...body, serverTime: Date.now() });
  const done = () => new HttpResponse(null, { status: 204 });

  return {
    'get /health': () => json({ status: 'ok' }),
    'post /auth/otp/request': async (request) =>
      json(auth.sendCode(readCodeRequest(await jsonOf(request)).phone)),
    'post /auth/otp/verify': async (request) =>
      json(auth.signIn(readSignIn(await jsonOf(request)))),
    'post /auth/refresh': async (request) =>
      json(auth.refresh(readRefresh(await jsonOf(request)).refreshToken)),
    'post /auth/sign-out': (request) => {
      auth.signOut(session(request));
      return done();
    },
    'post /sync/push': async (request) =>
      timed(account(request).push(readPush(await jsonOf(request)))),
    'get /sync/pull': (request) => {
      const query = Object.fromEntries(new URL(request.url).searchParams);
      return timed(account(request).pull(readPullQuery(query)));
    },
    'get /sync/digest': (request) => timed(account(request).digest()),
    'post /media': async (request) => {
      const { photos } = account(request);
      const bytes = await bytesOf(request, MAX_PHOTO_BYTES);
      const hash = createHash('sha256').update(bytes).digest('hex');
      photos.set(hash, { bytes, headers: { 'Content-Type': readImageType(bytes) } });
      return json({ url: `/media/${hash}` }, 201);
    },
    'all /media/:hash': (request, { hash }) => {
      const photo = account(request).photos.get(hash);
      if (!photo) throw notFound();
      const body = request.method === 'HEAD' ? null : photo.bytes;
      return new HttpResponse(body, { headers: photo.headers });
    },
    'delete /account': (request) => {
      auth.deleteAccount(account(request));
      return done();
    },
    'get /deleted-accounts/:id': (_request, { id }) => json({ deleted: auth.deletedIds.has(id) }),
    'all /*': () => Promise.reject(notFound()),
  };
}

/**
 * The API in memory, behind `fetch`. Set `faults.delayMs`, `faults.offline`, or `faults.status`
 * (401, 422 or 500) to spoil every request until it is set back.
 */
export function startMswApi() {
  const auth = createMemoryAuth();
  const faults = { delayMs: 0, offline: false, status: undefined };

  const handlers = Object.entries(routesOf(auth)).map(([route, answer]) => {
    const [method, path] = route.split(' ');
    return http[method](ORIGIN + path, async ({ request, params }) => {
      if (faults.delayMs) await delay(faults.delayMs);
      if (faults.offline) return HttpResponse.error();
      try {
        if (faults.status) throw await forcedRefusal(faults.status, request);
        return await answer(request, params);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return HttpResponse.json(error.body, { status: error.status });
      }
    });
  });

  const server = setupServer(...handlers);
  server.listen({ onUnhandledRequest: 'error' });
  const lastCode = (phone) => auth.lastCode(readCodeRequest({ phone }).phone);
  return { ...apiAt(ORIGIN, lastCode), faults, close: () => server.close() };
}
