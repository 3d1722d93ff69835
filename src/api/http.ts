import { refusalReply } from '@bakinama/core/protocol';
import { attempt } from 'es-toolkit/util';
import type { ZodType } from 'zod';

import type { Network } from '@/device/devices';

import type { Clock } from './clock';
import { ApiError } from './errors';

const TIMEOUT_MS = 15_000;
/** Long enough for the largest push or page at 100 kbit/s. */
const PATIENT_TIMEOUT_MS = 240_000;

export interface Call<T> {
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE';
  path: string;
  body?: { type: string; content: string | Uint8Array };
  accessToken?: string;
  /** For a body that cannot be made smaller and may not fit the usual time-out. */
  isPatient?: boolean;
  /** Reads a 2xx reply or a HEAD's 404, and throws unless it is what this route gives. */
  read(response: Response): Promise<T>;
}

export interface Http {
  send<T>(call: Call<T>): Promise<T>;
  /** Fails every running and later call. */
  close(): void;
}

export function jsonBody(value: unknown) {
  return { type: 'application/json', content: JSON.stringify(value) };
}

export function readJson<T>(schema: ZodType<T>) {
  return async (response: Response) => schema.parse(await response.json());
}

export async function readNoContent(response: Response): Promise<void> {
  if (response.status !== 204) throw new ApiError('offline');
}

async function errorOf(response: Response): Promise<ApiError> {
  const { status, headers } = response;
  const text = await response.text();
  const [, reply] = attempt(() => refusalReply.parse(JSON.parse(text)));
  if (!reply) return new ApiError(status >= 500 && status !== 511 ? 'serverDown' : 'offline');
  const retryAfterSeconds = Number(headers.get('Retry-After')) || 0;
  return new ApiError('refused', { ...reply.error, status, retryAfterSeconds });
}

/**
 * Settles with `promise`, or rejects when `signal` aborts. Some fetch implementations ignore the
 * signal while they read the response body.
 */
function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject);
    // fetch retains `signal` after the request, so a listener left on it would retain the result.
    void promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', reject));
  });
}

export function createHttp(network: Pick<Network, 'apiUrl' | 'fetch'>, clock: Clock): Http {
  const running = new Set<AbortController>();
  let isClosed = false;

  async function exchange<T>(call: Call<T>, signal: AbortSignal): Promise<T> {
    const { method, path, body, accessToken } = call;
    const response = await network.fetch(network.apiUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': body.type }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body?.content as BodyInit | undefined,
      signal,
    });
    const isAnswer = response.ok || (method === 'HEAD' && response.status === 404);
    if (!isAnswer) throw await errorOf(response);
    return call.read(response);
  }

  return {
    async send(call) {
      if (isClosed) throw new ApiError('offline');
      const controller = new AbortController();
      let hasTimedOut = false;
      const cancelTimeout = clock.after(call.isPatient ? PATIENT_TIMEOUT_MS : TIMEOUT_MS, () => {
        hasTimedOut = true;
        controller.abort();
      });
      running.add(controller);
      try {
        return await rejectOnAbort(exchange(call, controller.signal), controller.signal);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        throw new ApiError(hasTimedOut ? 'timedOut' : 'offline');
      } finally {
        cancelTimeout();
        running.delete(controller);
      }
    },
    close() {
      isClosed = true;
      for (const controller of running) controller.abort();
    },
  };
}
