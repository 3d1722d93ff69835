import { Mutex } from 'async-mutex';
import { debounce, noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';

import { readDatedDues } from '@/data/dues/reads';
import { readSettings } from '@/data/settings';
import type { Store } from '@/data/store/store';
import type { Notifications, PlannedNotification } from '@/device/devices';
import { planDigests } from '@/documents/messages/digests';
import { createWording } from '@/i18n/wording';
import type { Sessions } from '@/session/types';

/** Long enough for a saved entry's screen to have closed. */
const SETTLE_MS = 1000;

interface Schedule {
  planned: PlannedNotification[];
  channelName: string;
}

const SIGNED_OUT: Schedule = { planned: [], channelName: '' };

async function readSchedule(store: Store): Promise<Schedule> {
  const { reminderTime, language, digitStyle } = await store.read(readSettings);
  const dues = await store.read(readDatedDues);
  const wording = createWording({ language, digitStyle });
  return {
    planned: planDigests(wording, dues, { now: store.now(), reminderTime }),
    channelName: wording.t('reminders.channel'),
  };
}

/** Keeps the phone's notifications equal to the signed-in account's wanted schedule. */
export function createScheduler(sessionState: Sessions['state'], notifications: Notifications) {
  const turns = new Mutex();
  /** What the phone was last given, or null when that cannot be relied on. */
  let applied: Schedule | null = null;

  async function apply(isForced: boolean) {
    if (isForced) applied = null;
    const { session } = sessionState.getState();
    const wanted = session ? await readSchedule(session.store) : SIGNED_OUT;
    if (session !== sessionState.getState().session || isEqual(wanted, applied)) return;
    applied = null;
    await notifications.replaceAll(wanted.planned, wanted.channelName);
    applied = wanted;
  }

  function run({ isForced }: { isForced: boolean }): Promise<void> {
    runSoon.cancel();
    // After a failure the next change, foreground or background tries again.
    return turns.runExclusive(() => apply(isForced)).catch(noop);
  }

  /** Applies what has changed without waiting, because timers stop in the background. */
  const flush = () => run({ isForced: false });
  /** Schedules everything again. A listed notification may have lost its alarm. */
  const reapply = () => run({ isForced: true });
  const runSoon = debounce(flush, SETTLE_MS);

  /** Follows the account's changes, and sign-in and sign-out, until the result is called. */
  function start(): () => void {
    let leaveStore: (() => void) | undefined;
    function followSession() {
      leaveStore?.();
      leaveStore = sessionState.getState().session?.store.onChange((changed) => {
        if (changed.has('Contact') || changed.has('User')) runSoon();
      });
    }

    followSession();
    // The first screen's reads go first.
    runSoon();
    const leaveSessions = sessionState.subscribe((now, before) => {
      if (now.session === before.session) return;
      followSession();
      void reapply();
    });
    return () => {
      leaveSessions();
      leaveStore?.();
      runSoon.cancel();
    };
  }

  return { start, flush, reapply };
}
