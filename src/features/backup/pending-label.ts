import type { TFunction } from 'i18next';

import type { SyncStatus } from '@/sync/types';

/** "3 pending", or that everything is backed up once the photos are too. */
export function pendingLabel(t: TFunction, { pending, unsentPhotos }: SyncStatus): string {
  if (pending > 0) return t('backup.pending', { count: pending });
  return unsentPhotos > 0
    ? t('backup.unsentPhotos', { count: unsentPhotos })
    : t('backup.nothingPending');
}
