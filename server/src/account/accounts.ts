import { unauthorized } from '@bakinama/core/api/refusal';
import { signInReply, type SignInReply } from '@bakinama/core/protocol';
import { defaultSettings } from '@bakinama/core/records';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';

import { only, transaction, type Database, type Tx } from '../db/database';
import { accounts, deletedAccounts } from '../db/schema/accounts';
import { syncedTables, users } from '../db/schema/records';

/** Every write to an account's data runs in here, one at a time, and none after its deletion. */
export function withAccountLock<R>(db: Database, ownerId: string, job: (tx: Tx) => Promise<R>) {
  return transaction(db, async (tx) => {
    const [account] = await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, ownerId))
      .for('update');
    if (!account) throw unauthorized();
    return job(tx);
  });
}

/**
 * Needs the account's lock, so that stamp order is commit order. Stamps follow the clock, so those
 * of a server restored from a dump still pass the cursors that phones hold.
 */
export async function nextStamp(tx: Tx, ownerId: string): Promise<number> {
  const microseconds = sql`(extract(epoch FROM clock_timestamp()) * 1000000)::bigint`;
  const stamped = await tx
    .update(accounts)
    .set({ lastStamp: sql`greatest(${accounts.lastStamp} + 1, ${microseconds})` })
    .where(eq(accounts.id, ownerId))
    .returning({ stamp: accounts.lastStamp });
  return only(stamped).stamp;
}

/** Finds or creates a number's account, and holds its lock for the rest of the transaction. */
export async function enterAccount(tx: Tx, phone: string): Promise<SignInReply['user']> {
  const { id, lastStamp, createdAt } = only(
    await tx
      .insert(accounts)
      .values({ phone })
      .onConflictDoUpdate({ target: accounts.phone, set: { phone } })
      .returning(),
  );
  if (lastStamp === 0) {
    const stamp = await nextStamp(tx, id);
    await tx.insert(users).values({ ownerId: id, id, stamp, updatedAt: 0, ...defaultSettings });
  }
  const settings = only(await tx.select().from(users).where(eq(users.ownerId, id)));
  return signInReply.shape.user.parse({ ...settings, phone, createdAt: createdAt.getTime() });
}

export function deleteAccount(db: Database, ownerId: string): Promise<void> {
  return withAccountLock(db, ownerId, async (tx) => {
    // Synced tables have no foreign key, whose check would slow every row of a push.
    for (const table of Object.values(syncedTables)) {
      await tx.delete(table).where(eq(table.ownerId, ownerId));
    }
    await tx.delete(accounts).where(eq(accounts.id, ownerId));
    await tx.insert(deletedAccounts).values({ id: ownerId });
  });
}

/** False for an account that is merely unknown, as after a restored dump: its phones keep theirs. */
export async function wasDeleted(db: Database, id: string): Promise<boolean> {
  if (!z.regexes.guid.test(id)) return false;
  return (await db.$count(deletedAccounts, eq(deletedAccounts.id, id))) > 0;
}
