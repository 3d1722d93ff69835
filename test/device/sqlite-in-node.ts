// expo-sqlite over better-sqlite3. As on a phone, deleting removes the main file alone, and
// finalizing repeats the statement's last error.
import { rm } from 'node:fs/promises';

import Database from 'better-sqlite3';

export const sqlite = { folder: '', prepared: [], live: 0 };

export function deleteDatabaseAsync(name) {
  return rm(`${sqlite.folder}/${name}`);
}

function prepare(database, sql) {
  const statement = database.prepare(sql);
  sqlite.prepared.push(sql);
  sqlite.live++;
  let failed = false;
  return {
    async executeForRawResultAsync(params) {
      failed = true;
      const rows = statement.reader ? statement.raw().all(params) : statement.run(params) && [];
      failed = false;
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {
      sqlite.live--;
      if (failed) throw new Error('constraint failed');
    },
  };
}

export async function openDatabaseAsync(name) {
  const database = new Database(`${sqlite.folder}/${name}`);
  return {
    execAsync: async (sql) => void database.exec(sql),
    closeAsync: async () => void database.close(),
    prepareAsync: async (sql) => prepare(database, sql),
  };
}
