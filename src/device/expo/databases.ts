import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/data/store/connection';

import type { Databases } from '../devices';

const MAX_PREPARED_STATEMENTS = 100;

export const databases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    return connect(database);
  },

  async remove(name) {
    // expo-sqlite deletes only the main file. Leaving WAL mode makes SQLite delete the other two.
    const database = await openDatabaseAsync(name);
    await database.execAsync('PRAGMA journal_mode = DELETE').finally(() => database.closeAsync());
    await deleteDatabaseAsync(name);
  },
};

function connect(database: SQLiteDatabase): SqlConnection {
  /** The least recently used comes first. */
  const statements = new Map<string, SQLiteStatement>();

  async function discard(sql: string) {
    const finalizing = statements.get(sql)?.finalizeAsync();
    statements.delete(sql);
    // Finalizing frees the statement, and then repeats the error of its last run.
    await finalizing?.catch(() => undefined);
  }

  async function keepNewest(count: number) {
    for (const sql of statements.keys()) {
      if (statements.size <= count) return;
      await discard(sql);
    }
  }

  async function prepare(sql: string) {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.delete(sql);
    statements.set(sql, statement);
    await keepNewest(MAX_PREPARED_STATEMENTS);
    return statement;
  }

  return {
    async query(sql, params) {
      const statement = await prepare(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } catch (error) {
        // In a browser, the statement would raise this error again on its next run.
        await discard(sql);
        throw error;
      }
    },
    exec: (sql) => database.execAsync(sql),
    async close() {
      await keepNewest(0);
      await database.closeAsync();
    },
  };
}
