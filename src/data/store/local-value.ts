import { eq } from 'drizzle-orm';

import { localValues } from '../schema/local';
import type { Db, Topic, Tx } from './store';

export interface LocalValue<T> {
  topic: Topic;
  read(db: Db): Promise<T>;
  write(tx: Tx, value: T): Promise<void>;
  clear(tx: Tx): Promise<void>;
}

/** A JSON value in the account's database that never syncs. It reads as `unset` until written. */
export function localValue<T>(key: string, unset: T): LocalValue<T> {
  const topic = `local:${key}` as const;
  const isThis = eq(localValues.key, key);
  return {
    topic,
    async read(db) {
      const stored = await db
        .select({ value: localValues.value })
        .from(localValues)
        .where(isThis)
        .get();
      return stored ? (stored.value as T) : unset;
    },
    async write(tx, value) {
      await tx
        .insert(localValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: localValues.key, set: { value } });
      tx.touch(topic);
    },
    async clear(tx) {
      await tx.delete(localValues).where(isThis);
      tx.touch(topic);
    },
  };
}
