import type { AccountApi } from '@/api/account-api';
import type { Clock } from '@/api/clock';
import { troubleOf } from '@/api/errors';
import type { Store, Topic } from '@/data/store/store';
import type { Devices } from '@/device/devices';

import { createLink } from './link';
import { createPhotoSync } from './photo-sync';
import { createRowSync } from './row-sync';
import { createRunner } from './runner';
import { watchStatus } from './status';
import { cursor, lastSyncAt } from './stored';
import type { Photos, Sync } from './types';

/** Lets the screen read the new balance before the push reads the queue. */
const AFTER_WRITE_MS = 250;

interface SyncParts {
  store: Store;
  api: AccountApi;
  clock: Clock;
  devices: Pick<Devices, 'network' | 'crypto' | 'photoFiles'>;
  /** The account's photo folder. */
  folder: string;
}

interface RunningSync {
  sync: Sync;
  photos: Photos;
  /** Ends all syncing. It waits for running calls, so close the HTTP client first. */
  stop(): Promise<void>;
}

/** A batch or a page got through, so a failure after it is retried soon, not ever later. */
function showsProgress(topics: ReadonlySet<Topic>): boolean {
  return topics.has('Delivery') || (topics.has(cursor.topic) && !topics.has(lastSyncAt.topic));
}

/** Decides when rows and photos sync. The first run waits for a `nudge`. */
export async function createSync(parts: SyncParts): Promise<RunningSync> {
  const { store, api, clock, devices } = parts;
  const { status, whenFresh } = await watchStatus(store);
  const rowSync = createRowSync(store, createLink(api, clock));
  const needsSignIn = () => status.getState().activity === 'needsSignIn';

  const rows = createRunner(clock, async () => {
    if (needsSignIn()) return;
    status.setState({ activity: 'syncing' });
    try {
      await rowSync.run();
    } catch (error) {
      if (!needsSignIn()) status.setState({ activity: troubleOf(error) });
      throw error;
    }
    if (!needsSignIn()) status.setState({ activity: 'idle' });
    void photoRunner.request();
  });
  const { photos, runner: photoRunner } = createPhotoSync({
    ...parts,
    whenRowsAreIdle: rows.whenIdle,
  });

  function runAfresh(): Promise<void> {
    rows.forgetFailures();
    return rows.request();
  }

  let cancelRunAfterWrite: (() => void) | undefined;
  const stopHearingWrites = store.onChange((topics) => {
    if (showsProgress(topics)) rows.forgetFailures();
    if (topics.has('Photo')) photoRunner.forgetFailures();
    if (!topics.has('PendingOp')) return;
    cancelRunAfterWrite ??= clock.after(AFTER_WRITE_MS, () => {
      cancelRunAfterWrite = undefined;
      void rows.request();
    });
  });
  const stopHearingNetwork = devices.network.onChange(() => void runAfresh());

  return {
    photos,
    sync: {
      status,
      nudge: () => void runAfresh(),
      async syncNow() {
        rowSync.askToVerify();
        await runAfresh();
        await whenFresh();
      },
      async whenIdle() {
        await rows.whenIdle();
        await photoRunner.whenIdle();
        await whenFresh();
      },
    },
    async stop() {
      stopHearingWrites();
      stopHearingNetwork();
      cancelRunAfterWrite?.();
      await Promise.all([rows.stop(), photoRunner.stop()]);
    },
  };
}
