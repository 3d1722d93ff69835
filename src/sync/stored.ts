import { localValue } from '@/data/store/local-value';

import type { SyncStatus, Verification } from './types';

/** The server's stamp up to which every change is stored here. */
export const cursor = localValue('cursor', 0);

export const restoreProgress = localValue<SyncStatus['restore']>('restore', {
  rows: 0,
  total: null,
});

export const lastSyncAt = localValue<number | null>('lastSyncAt', null);

export const restoredAt = localValue('restoredAt', 0);

export const lastVerification = localValue<Verification | null>('verification', null);

export const isRepairDue = localValue('repairDue', false);
