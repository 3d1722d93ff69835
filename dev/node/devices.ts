import { createHash, randomBytes } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import type { Databases, KeyValueStorage, PhotoFiles } from '@/device/devices';
import type { SessionDevices } from '@/session/types';

import { connectionTo, openNodeSqlite } from './sqlite';

function storageInMemory(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function photosInMemory(): PhotoFiles {
  const folders = new Map<string, Map<string, Uint8Array>>();
  return {
    async write(folder, name, bytes) {
      folders.set(folder, (folders.get(folder) ?? new Map()).set(name, bytes));
    },
    read: async (folder, name) => folders.get(folder)?.get(name) ?? null,
    uri: async (folder, name) => (folders.get(folder)?.has(name) ? `${folder}/${name}` : null),
    removeFolder: async (folder) => void folders.delete(folder),
  };
}

/** Like files, they outlive their connections, and lose a transaction that was left open. */
function databasesInMemory(): Databases {
  const databases = new Map<string, Database.Database>();
  return {
    async open(name) {
      const database = databases.get(name) ?? new Database();
      databases.set(name, database);
      if (database.inTransaction) database.exec('ROLLBACK');
      return { ...connectionTo(database), close: async () => undefined };
    },
    async remove(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}

function databasesIn(directory: string): Databases {
  return {
    open: async (name) => openNodeSqlite(join(directory, name)),
    remove: async (name) => rmSync(join(directory, name), { force: true }),
  };
}

/** A phone without a screen. Its databases are files in `directory`, or else in memory. */
export function createNodeDevices(apiUrl: string, directory?: string): SessionDevices {
  return {
    network: { apiUrl, fetch: (url, init) => fetch(url, init), onChange: () => () => undefined },
    databases: directory ? databasesIn(directory) : databasesInMemory(),
    preferences: storageInMemory(),
    secrets: storageInMemory(),
    crypto: {
      randomBytes,
      sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    photoFiles: photosInMemory(),
  };
}
