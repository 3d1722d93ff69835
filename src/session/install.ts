import type { KeyValueStorage } from '@/device/devices';

import type { Account } from './types';

const KEY = 'install';

/** What this install knows outside any account. It is one value, so a kill never splits a change. */
export interface Install {
  deviceId: string;
  account: Account | null;
  /** The user asked to delete `account`, and no answer has come. */
  isDeleting?: boolean;
  /** A database and photo folder whose removal has begun. */
  erasing?: string;
}

export async function readInstall(preferences: KeyValueStorage): Promise<Install | null> {
  return JSON.parse((await preferences.get(KEY)) ?? 'null') as Install | null;
}

export function writeInstall(preferences: KeyValueStorage, install: Install): Promise<void> {
  return preferences.set(KEY, JSON.stringify(install));
}
