import type { Locale } from '@bakinama/core/format';
import type { CodeRequestReply } from '@bakinama/core/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { Store } from '@/data/store/store';
import type { Devices } from '@/device/devices';
import type { Photos, Sync } from '@/sync/types';

export type SessionDevices = Pick<
  Devices,
  'network' | 'databases' | 'preferences' | 'secrets' | 'crypto' | 'photoFiles'
>;

export interface Account {
  id: string;
  phone: string;
  /** Follows the running number on this install's invoices. */
  invoiceMark: string;
}

/** One account, open on this phone. */
export interface Session {
  /** New each time a session opens, even for the same account. */
  key: string;
  account: Account;
  store: Store;
  sync: Sync;
  photos: Photos;
}

export interface SessionState {
  session: Session | null;
  /** The sign-in has expired, and the user has not chosen to carry on offline. */
  isExpired: boolean;
}

export interface Sessions {
  state: StoreApi<SessionState>;
  /** Opens the account that was last signed in, without the network. */
  start(): Promise<void>;
  /** This and `signIn` reject with an error for `signInProblemOf`. */
  requestCode(phone: string): Promise<CodeRequestReply>;
  /** A new account takes `locale` as its setting. */
  signIn(credentials: { phone: string; code: string }, locale: Locale): Promise<void>;
  /** Asks the server. Signing in again removes a deleted account's data from the phone. */
  wasDeleted(accountId: string): Promise<boolean>;
  continueOffline(): void;
  /** Leads from carrying on offline back to Sign-in. */
  askToSignIn(): void;
  /** Needs no network. The account's data stays on the phone only if some of it is unsent. */
  signOut(): Promise<void>;
  /** Rejects, with everything kept, until the server is known to have deleted the account. */
  deleteAccount(): Promise<void>;
  /** Stops syncing and closes the database. The next `start` opens it again. */
  stop(): Promise<void>;
}
