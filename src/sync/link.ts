import { MAX_PULL_ROWS, MAX_PUSH_OPS } from '@bakinama/core/limits';
import type { DigestReply, Op, PullReply, PushReply } from '@bakinama/core/protocol';
import { clamp } from 'es-toolkit/math';

import type { AccountApi } from '@/api/account-api';
import type { Clock } from '@/api/clock';
import { failedWith } from '@/api/errors';

/** Sizes shrink by this after a time-out, and grow by at most this after a quick reply. */
const STEP = 4;
/** Sizes grow until a call takes about this long, which is well inside the time-out. */
const TARGET_MS = 8000;
/** A page never ends inside one push's rows, so asking for fewer than this gains little. */
const FEWEST_ROWS = 320;
/** Keeps the attempt that follows each save cheap while the server cannot be reached. */
const OPS_WHILE_UNREACHABLE = 64;
/** An action longer than this, as JSON, may not fit the time-out at 100 kbit/s. */
const LONG_ACTION_LENGTH = 50_000;

/** The sync routes, with batches and pages sized to what the connection carries. */
export interface Link {
  /** How many ops the next batch should hold. One action may exceed it. */
  batchSize(): number;
  halveBatch(sent: number): void;
  push(ops: Op[]): Promise<PushReply>;
  pull(since: number, mostRows: number): Promise<PullReply>;
  digest(): Promise<DigestReply>;
}

export function createLink(api: AccountApi, clock: Clock): Link {
  let batchSize = MAX_PUSH_OPS;
  let pageSize = MAX_PULL_ROWS;

  function grown(size: number, startedAt: number): number {
    return Math.ceil(size * clamp(TARGET_MS / (clock.now() - startedAt), 1, STEP));
  }

  /** For a reply that cannot shrink. If a tiny one gets through, it only needs more time. */
  async function withPatience<T>(call: (isPatient: boolean) => Promise<T>): Promise<T> {
    try {
      return await call(false);
    } catch (error) {
      if (!failedWith(error, 'timedOut')) throw error;
      await api.checkHealth();
      return call(true);
    }
  }

  return {
    batchSize: () => batchSize,
    halveBatch(sent) {
      batchSize = Math.max(1, Math.floor(sent / 2));
    },
    async push(ops) {
      const isLongAction =
        ops.length > batchSize && JSON.stringify(ops).length > LONG_ACTION_LENGTH;
      const startedAt = clock.now();
      try {
        const reply = await api.push(ops, isLongAction);
        batchSize = clamp(grown(ops.length, startedAt), batchSize, MAX_PUSH_OPS);
        return reply;
      } catch (error) {
        if (failedWith(error, 'timedOut')) batchSize = Math.ceil(ops.length / STEP);
        if (failedWith(error, 'offline', 'serverDown')) {
          batchSize = Math.min(batchSize, OPS_WHILE_UNREACHABLE);
        }
        throw error;
      }
    },
    async pull(since, mostRows) {
      const limit = Math.min(pageSize, mostRows);
      const call = (isPatient: boolean) => api.pull(since, limit, isPatient);
      const startedAt = clock.now();
      try {
        const page = await (limit > FEWEST_ROWS ? call(false) : withPatience(call));
        if (page.hasMore) pageSize = grown(limit, startedAt);
        return page;
      } catch (error) {
        if (failedWith(error, 'timedOut'))
          pageSize = Math.max(FEWEST_ROWS, Math.ceil(limit / STEP));
        throw error;
      }
    },
    digest: () => withPatience(api.digest),
  };
}
