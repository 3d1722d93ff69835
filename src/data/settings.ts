import { defaultSettings, type Settings } from '@bakinama/core/records';

import { users } from './schema/shops';
import { act, type Action } from './store/action';
import type { Db, Store } from './store/store';

/** The account's settings, which are its one User row. */
export async function readSettings(db: Db): Promise<Settings> {
  return (await db.select().from(users).get()) ?? defaultSettings;
}

export async function writeSettings(action: Action, patch: Partial<Settings>): Promise<void> {
  const user = await action.tx.select({ id: users.id }).from(users).get();
  if (!user) throw new Error('Settings cannot change before the account is restored');
  await action.update('User', user.id, patch);
}

export function updateSettings(store: Store, patch: Partial<Settings>): Promise<void> {
  return act(store, (action) => writeSettings(action, patch));
}
