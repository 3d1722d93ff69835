import { delay } from 'es-toolkit/promise';

import type { Databases, KeyValueStorage } from '@/device/devices';
import { databases as realDatabases } from '@/device/expo/databases';

import { isOn } from '../tray/store';

const WRITES = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

export function failIfDiskFull(): void {
  if (isOn('diskFull')) throw new Error('Error code 13: database or disk is full');
}

async function reachDisk(sql: string): Promise<void> {
  while (isOn('storageStalls')) await delay(50);
  if (isOn('storageFails') && sql !== 'ROLLBACK') throw new Error('Error code 10: disk I/O error');
  if (WRITES.test(sql)) failIfDiskFull();
}

/** The real SQLite, on a disk that the tray can fill, stall or break. */
export const databases: Databases = {
  ...realDatabases,
  async open(name) {
    const connection = await realDatabases.open(name);
    return {
      ...connection,
      async query(sql, params) {
        await reachDisk(sql);
        return connection.query(sql, params);
      },
      async exec(sql) {
        await reachDisk(sql);
        return connection.exec(sql);
      },
    };
  },
};

function inLocalStorage(itemName: (key: string) => string): KeyValueStorage {
  return {
    get: async (key) => localStorage.getItem(itemName(key)),
    async set(key, value) {
      failIfDiskFull();
      localStorage.setItem(itemName(key), value);
    },
    remove: async (key) => localStorage.removeItem(itemName(key)),
  };
}

export const preferences = inLocalStorage((key) => `preferences/${key}`);

export const secrets = inLocalStorage((key) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store refuses the key "${key}"`);
  return `secrets/${key}`;
});
