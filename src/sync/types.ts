import type { TableName } from '@bakinama/core/records';
import type { StoreApi } from 'zustand/vanilla';

import type { Trouble } from '@/api/errors';

/** A table whose rows are not the same on both sides, with each side's count. */
export interface Difference {
  table: TableName;
  onPhone: number;
  onServer: number;
}

export interface Verification {
  at: number;
  outcome: 'matched' | 'repaired' | 'differs';
  /** What a repair could not mend. */
  remaining: Difference[];
}

/** Times are by the phone's own clock. */
export interface SyncStatus {
  /** A trouble says why the last run failed. Each but `needsSignIn` is retried. */
  activity: 'idle' | 'syncing' | Trouble;
  /** Actions that the server has not acknowledged, refused ones included. */
  pending: number;
  refused: number;
  unsentPhotos: number;
  lostEdits: number;
  lastSyncAt: number | null;
  /** Set when the phone's clock was wrong at the last sync. Negative if it is behind. */
  clockAheadMs: number | null;
  verification: Verification | null;
  /** The server may lack rows that it once acknowledged, and they are not yet sent again. */
  isRepairing: boolean;
  /** Set until the account's first pull has finished. Balances are partial until then. */
  restore: { rows: number; total: number | null } | null;
}

export interface Sync {
  status: StoreApi<SyncStatus>;
  /** Asks for a run now, as on coming to the foreground. */
  nudge(): void;
  /** Runs a sync and verifies the backup. Failures show in `status` and never reject. */
  syncNow(): Promise<void>;
  /** Resolves when neither rows nor photos are on their way. A retry may still be scheduled. */
  whenIdle(): Promise<void>;
}

export interface Photos {
  /** Stores a new photo on the phone and returns the URL for its row. It uploads once saved. */
  keep(bytes: Uint8Array): Promise<string>;
  /**
   * An address for `Image`, after a download if needed. Null while the photo cannot be had; the
   * download is then retried, and the store signals `Photo` when it has arrived.
   */
  uriOf(url: string): Promise<string | null>;
}
