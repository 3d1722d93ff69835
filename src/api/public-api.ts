import { codeRequestReply, deletionReply, signInReply, tokensReply } from '@bakinama/core/protocol';
import type { ZodType } from 'zod';

import { jsonBody, readJson, type Http } from './http';

/** The routes that take no access token. */
export function createPublicApi(http: Http) {
  function post<T>(path: string, body: unknown, schema: ZodType<T>) {
    return http.send({ method: 'POST', path, body: jsonBody(body), read: readJson(schema) });
  }

  return {
    requestCode: (phone: string) => post('/auth/otp/request', { phone }, codeRequestReply),
    verifyCode: (body: { phone: string; code: string; deviceId: string }) =>
      post('/auth/otp/verify', body, signInReply),
    refresh: (refreshToken: string) => post('/auth/refresh', { refreshToken }, tokensReply),
    /** Tells an account that its owner deleted from one that the server has merely lost. */
    async wasDeleted(accountId: string): Promise<boolean> {
      const path = `/deleted-accounts/${accountId}`;
      return (await http.send({ method: 'GET', path, read: readJson(deletionReply) })).deleted;
    },
  };
}
