import type { Db, Store } from '@/data/store/store';

import { compareWithServer } from './compare';
import type { Link } from './link';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { isQueueEmpty } from './queue';
import { createRepair } from './repair';
import { restore } from './restore';
import { isRepairDue, lastVerification, restoredAt, restoreProgress } from './stored';

const VERIFY_EVERY_MS = 24 * 60 * 60 * 1000;

interface RowSync {
  /** One whole run. Never start two at once. */
  run(): Promise<void>;
  /** Makes the next run with an empty queue verify the backup, without waiting for the day. */
  askToVerify(): void;
}

export function createRowSync(store: Store, link: Link): RowSync {
  const mend = createRepair(store, link);
  let isAskedToVerify = false;
  let hasRepaired = false;

  async function repair() {
    await mend();
    hasRepaired = true;
  }

  async function isVerificationDue(db: Db): Promise<boolean> {
    if (!(await isQueueEmpty(db))) return false;
    const last = (await lastVerification.read(db))?.at ?? (await restoredAt.read(db));
    return isAskedToVerify || hasRepaired || Math.abs(store.now() - last) >= VERIFY_EVERY_MS;
  }

  async function verify() {
    let remaining = await compareWithServer(store, link);
    if (remaining?.length && !hasRepaired) {
      await repair();
      await pullChanges(store, link);
      remaining = await compareWithServer(store, link);
    }
    if (!remaining) return;
    const match = hasRepaired ? 'repaired' : 'matched';
    const outcome = remaining.length > 0 ? 'differs' : match;
    const verification = { at: store.now(), outcome, remaining } as const;
    await store.transact((tx) => lastVerification.write(tx, verification));
    isAskedToVerify = false;
    hasRepaired = false;
  }

  return {
    async run() {
      if (await store.read(restoreProgress.read)) await restore(store, link);
      await pushQueue(store, link, repair);
      // A repair has to see every page, so nothing else pulls while one is unfinished.
      if (!(await store.read(isRepairDue.read))) await pullChanges(store, link);
      if (await store.read(isRepairDue.read)) await repair();
      if (await store.read(isVerificationDue)) await verify();
    },
    askToVerify() {
      isAskedToVerify = true;
    },
  };
}
