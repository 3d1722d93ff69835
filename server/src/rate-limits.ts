import { Refusal } from '@bakinama/core/api/refusal';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from './db/database';
import { rateLimits } from './db/schema/accounts';
import type { Settings } from './settings';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** The key of a limit that the whole service shares. */
export const EVERYONE = 'all';

export interface Limit {
  /** Counts one use, or throws the 429 refusal. */
  take(key: string): Promise<void>;
  /** Undoes a `take` whose work was not done. */
  giveBack(key: string): Promise<void>;
}

export function createLimits(db: Database, settings: Settings) {
  function limit(name: string, points: number, seconds: number, message: string): Limit {
    const limiter = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
    });
    return {
      async take(key) {
        if (seconds === 0) return;
        await limiter.consume(key).catch((outcome: unknown) => {
          if (!(outcome instanceof RateLimiterRes)) throw outcome;
          const retryAfterSeconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
          throw new Refusal('tooManyRequests', message, { retryAfterSeconds });
        });
      },
      async giveBack(key) {
        // Refused tries are counted too, and would keep a limit of one closed.
        await (points === 1 ? limiter.delete(key) : limiter.reward(key));
      },
    };
  }

  const tooSoon = 'A code was just sent to this number.';
  const manyCodes = 'This number has asked for too many codes.';
  const manyCalls = 'There were too many calls.';
  return {
    resend: limit('resend', 1, settings.CODE_RESEND_SECONDS, tooSoon),
    numberHourly: limit('numberHourly', settings.CODES_PER_NUMBER_HOURLY, HOUR, manyCodes),
    numberDaily: limit('numberDaily', settings.CODES_PER_NUMBER_DAILY, DAY, manyCodes),
    smsCap: limit('smsCap', settings.SMS_DAILY_CAP, DAY, 'No more codes can be sent today.'),
    address: limit('address', settings.AUTH_CALLS_PER_ADDRESS_HOURLY, HOUR, manyCalls),
    account: limit('account', settings.SYNC_CALLS_PER_ACCOUNT_MINUTE, MINUTE, manyCalls),
    alert: limit('alert', 1, HOUR, 'The operator was told within the hour.'),
  };
}

export type Limits = ReturnType<typeof createLimits>;
