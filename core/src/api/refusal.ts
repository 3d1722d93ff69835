import type { OpRefusalReason, RefusalReply } from '../protocol';

const statuses = {
  badRequest: 400,
  unauthorized: 401,
  wrongCode: 401,
  notFound: 404,
  tooLarge: 413,
  notAnImage: 415,
  notMobile: 422,
  refusedOps: 422,
  tooManyRequests: 429,
  internal: 500,
  gatewayFailed: 502,
  databaseDown: 503,
};

export interface RefusedOp {
  id: string;
  reason: OpRefusalReason;
  field?: string;
}

interface Details {
  ops?: RefusedOp[];
  retryAfterSeconds?: number;
}

/** Thrown to answer a request with the API's error body. */
export class Refusal extends Error {
  readonly status: number;
  readonly headers: Record<string, string> = {};
  readonly body: RefusalReply;

  constructor(code: keyof typeof statuses, message: string, details: Details = {}) {
    super(message);
    this.status = statuses[code];
    this.body = { error: { code, message, ops: details.ops } };
    if (details.retryAfterSeconds) this.headers['Retry-After'] = String(details.retryAfterSeconds);
  }
}

export function unauthorized(): Refusal {
  return new Refusal('unauthorized', 'The token is missing, expired or signed out.');
}

export function wrongCode(): Refusal {
  return new Refusal('wrongCode', 'The code is wrong, used or expired.');
}

export function notFound(): Refusal {
  return new Refusal('notFound', 'There is nothing at this address.');
}
