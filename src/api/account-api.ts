import { digestReply, pullReply, pushReply, type Op } from '@bakinama/core/protocol';
import { z } from 'zod';

import { jsonBody, readJson, readNoContent, type Http } from './http';

/** A push is acknowledged only by a reply that accounts for each of its ops. */
function replyFor(ops: Op[]) {
  return pushReply.refine(({ accepted, conflicts }) => {
    const answered = new Set([...accepted, ...conflicts.map(({ id }) => id)]);
    return ops.every(({ id }) => answered.has(id));
  });
}

/** The routes of a signed-in account. */
export function createAccountApi(send: Http['send']) {
  return {
    push: (ops: Op[], isPatient: boolean) =>
      send({
        method: 'POST',
        path: '/sync/push',
        body: jsonBody({ ops }),
        isPatient,
        read: readJson(replyFor(ops)),
      }),
    pull: (since: number, limit: number, isPatient: boolean) =>
      send({
        method: 'GET',
        path: `/sync/pull?since=${since}&limit=${limit}`,
        isPatient,
        read: readJson(pullReply),
      }),
    digest: (isPatient: boolean) =>
      send({ method: 'GET', path: '/sync/digest', isPatient, read: readJson(digestReply) }),
    checkHealth: () => send({ method: 'GET', path: '/health', read: (reply) => reply.text() }),
    uploadPhoto: (bytes: Uint8Array) =>
      send({
        method: 'POST',
        path: '/media',
        body: { type: 'image/jpeg', content: bytes },
        read: readJson(z.object({ url: z.string().startsWith('/media/') })),
      }),
    hasPhoto: (url: string) =>
      send({
        method: 'HEAD',
        path: url,
        read: async ({ ok, headers }) => ok && /^image\//.test(headers.get('Content-Type') ?? ''),
      }),
    downloadPhoto: (url: string) =>
      send({
        method: 'GET',
        path: url,
        read: async (reply) => new Uint8Array(await reply.arrayBuffer()),
      }),
    signOut: () => send({ method: 'POST', path: '/auth/sign-out', read: readNoContent }),
    deleteAccount: () => send({ method: 'DELETE', path: '/account', read: readNoContent }),
  };
}

export type AccountApi = ReturnType<typeof createAccountApi>;
