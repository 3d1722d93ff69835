import type { Databases, KeyValueStorage } from '@/device/devices';
import { databases as realDatabases } from '@/device/expo/databases';

import { isOn } from '../tray/store';

const WRITES = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

export function failIfDiskFull(): void {
  if (isOn('diskFull')) throw new Error('Error code 13: database or disk is full');
}

/** The real SQLite, on a disk that the tray can fill. */
export const databases: Databases = {
  ...realDatabases,
  async open(name) {
    const connection = await realDatabases.open(name);
    return {
      ...connection,
      async query(sql, params) {
        if (WRITES.test(sql)) failIfDiskFull();
        return connection.query(sql, params);
      },
      async exec(sql) {
        if (WRITES.test(sql)) failIfDiskFull();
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
