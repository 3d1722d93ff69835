import Database from 'better-sqlite3';
import { memoize } from 'es-toolkit/function';

import type { SqlConnection, SqlValue } from '@/data/store/connection';

export function connectionTo(database: Database.Database): SqlConnection {
  const prepare = memoize((sql: string) => database.prepare<[SqlValue[]], SqlValue[]>(sql));
  return {
    async query(sql, params) {
      const statement = prepare(sql);
      if (statement.reader) return statement.raw().all(params);
      statement.run(params);
      return [];
    },
    exec: async (sql) => void database.exec(sql),
    close: async () => void database.close(),
  };
}

/** better-sqlite3 in place of expo-sqlite, set up as a phone's database is. */
export function openNodeSqlite(path = ':memory:'): SqlConnection {
  const database = new Database(path);
  database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return connectionTo(database);
}
