import { lt } from 'drizzle-orm';

import { now, type Database } from './database';
import { accessTokens, rateLimits, sessions, signInCodes } from './schema/accounts';

/** Frees the space of expired codes, tokens and counters. They are already ignored. */
export async function sweepExpired(db: Database): Promise<void> {
  for (const table of [signInCodes, accessTokens, sessions]) {
    await db.delete(table).where(lt(table.expiresAt, now));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
