import type { StoreApi } from 'zustand/vanilla';

export interface SyncStatus {
  /** `offline` and `serverTrouble` say why the last run failed; a retry is scheduled. */
  activity: 'idle' | 'syncing' | 'offline' | 'serverTrouble' | 'needsSignIn';
  /** Actions that the server has not acknowledged, refused ones included. */
  pending: number;
  refused: number;
  lastSyncAt: number | null;
  /** Set until the account's first pull has finished. Balances are partial until then. */
  restore: { rows: number; total: number | null } | null;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Asks for a run now, as on coming to the foreground. */
  nudge(): void;
  /** Runs a sync and verifies the backup. Failures show in `status` and never reject. */
  syncNow(): Promise<void>;
}

export interface Photos {
  /** Stores a new photo on the phone and returns the URL for its row. It uploads later. */
  keep(bytes: Uint8Array): Promise<string>;
  /** An address for `Image`, after a download if needed. Null while the photo cannot be had. */
  uriOf(url: string): Promise<string | null>;
}
