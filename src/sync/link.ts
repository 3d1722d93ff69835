import { MAX_PULL_ROWS, MAX_PUSH_OPS } from '@bakinama/core/limits';
import type { DigestReply, Op, PullReply, PushReply } from '@bakinama/core/protocol';

import type { AccountApi } from '@/api/account-api';
import type { Clock } from '@/api/clock';
import { failedWith } from '@/api/errors';

/** Sizes shrink by this after a time-out, and grow by it after a quick reply. */
const STEP = 4;
/** So quick that a step more still fits the time-out. */
const QUICK_MS = 3000;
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
        const wasQuick = clock.now() - startedAt < QUICK_MS;
        if (wasQuick && ops.length * 2 >= batchSize) {
          batchSize = Math.min(MAX_PUSH_OPS, ops.length * STEP);
        }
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
      const startedAt = clock.now();
      try {
        const page = await api.pull(since, limit, false);
        if (page.hasMore && clock.now() - startedAt < QUICK_MS) pageSize = limit * STEP;
        return page;
      } catch (error) {
        if (!failedWith(error, 'timedOut')) throw error;
        pageSize = Math.max(FEWEST_ROWS, Math.floor(limit / STEP));
        if (limit > FEWEST_ROWS) throw error;
        // If a tiny reply gets through, the connection works and this page just needs longer.
        await api.checkHealth();
        return api.pull(since, limit, true);
      }
    },
    digest: api.digest,
  };
}
