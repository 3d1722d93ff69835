import { createIdMaker } from '@bakinama/core/ids';
import type { TableName } from '@bakinama/core/records';
import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { inTransaction, type SqlConnection } from './connection';
import { migrate } from './migrate';

/**
 * What a transaction can change: a table, or one local value. `PendingOp` means that ops joined
 * the queue, and `Delivery` that queued ones were acknowledged, refused, resent or discarded.
 */
export type Topic = TableName | 'PendingOp' | 'Delivery' | 'LostEdit' | 'Photo' | `local:${string}`;

/** The database inside `read`. */
export type Db = SqliteRemoteDatabase & { connection: SqlConnection };

/** The database inside `transact`. `touch` names a change, which is announced after commit. */
export type Tx = Db & { touch(topic: Topic): void };

type ChangeListener = (topics: ReadonlySet<Topic>) => void;

/**
 * One account's database. All access waits in one queue, so keep jobs short, and never call the
 * store from inside one of its own jobs.
 */
export interface Store {
  read<T>(job: (db: Db) => PromiseLike<T>): Promise<T>;
  transact<T>(job: (tx: Tx) => Promise<T>): Promise<T>;
  /** Hears every commit, local or pulled. Returns the function that stops listening. */
  onChange(listener: ChangeListener): () => void;
  /** The phone's own clock. */
  now(): number;
  newId(): string;
  close(): Promise<void>;
}

interface StoreEnvironment {
  now(): number;
  randomBytes(count: number): Uint8Array;
}

export async function openStore(
  connection: SqlConnection,
  { now, randomBytes }: StoreEnvironment,
): Promise<Store> {
  await migrate(connection);

  const queue = new Mutex();
  const listeners = new Set<ChangeListener>();
  let touched = new Set<Topic>();

  const queryBuilder = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const tx: Tx = Object.assign(queryBuilder, {
    connection,
    touch: (topic: Topic) => void touched.add(topic),
  });

  return {
    now,
    newId: createIdMaker(now, randomBytes),
    read: (job) => queue.runExclusive(async () => job(tx)),
    async transact(job) {
      const topics = new Set<Topic>();
      const result = await queue.runExclusive(() => {
        touched = topics;
        return inTransaction(connection, () => job(tx));
      });
      if (topics.size > 0) for (const listener of listeners) listener(topics);
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => queue.runExclusive(() => connection.close()),
  };
}
