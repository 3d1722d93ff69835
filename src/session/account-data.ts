import { eq } from 'drizzle-orm';

import type { Clock } from '@/api/clock';
import { lostEdits, pendingOps } from '@/data/schema/local';
import { users } from '@/data/schema/shops';
import { localValue } from '@/data/store/local-value';
import { openStore, type Store, type Tx } from '@/data/store/store';
import { cursor, isRepairDue } from '@/sync/stored';

import type { Account, SessionDevices } from './types';

/** The id of the account whose rows the database holds. */
export const ownerId = localValue<string | null>('ownerId', null);

/**
 * The name of an account's database and photo folder. It follows the number, not the id, so that
 * the owner finds the data again on a server that has lost the account.
 */
export function dataNameOf({ phone }: Account): string {
  return `account-${phone.replace(/\D/g, '')}`;
}

export async function openData(
  devices: SessionDevices,
  clock: Clock,
  name: string,
): Promise<Store> {
  const connection = await devices.databases.open(name);
  try {
    return await openStore(connection, {
      now: () => clock.now(),
      randomBytes: (count) => devices.crypto.randomBytes(count),
    });
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function removeData({ databases, photoFiles }: SessionDevices, name: string) {
  await photoFiles.removeFolder(name);
  await databases.remove(name);
}

/** Hands the rows of an account that the server has lost to the one that replaced it. */
export async function handOver(tx: Tx, accountId: string): Promise<void> {
  // The repair sends the User row whole, unsent settings included.
  await tx.delete(pendingOps).where(eq(pendingOps.table, 'User'));
  await tx.delete(lostEdits).where(eq(lostEdits.table, 'User'));
  await tx.update(users).set({ id: accountId });
  await cursor.write(tx, 0);
  await isRepairDue.write(tx, true);
}
