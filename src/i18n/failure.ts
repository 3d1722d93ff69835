import { NewerDatabaseError } from '@/data/store/migrate';

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // The outer message of a failed query quotes the user's own text, so only the cause counts.
  return error.cause instanceof Error ? isDiskFull(error.cause) : DISK_FULL.test(error.message);
}

/** The message for an error that no screen expected. */
export function failureKey(error: unknown) {
  if (error instanceof NewerDatabaseError) return 'common.updateNeeded';
  return isDiskFull(error) ? 'common.diskFull' : 'common.failed';
}
