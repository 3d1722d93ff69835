import { dayOf } from '@bakinama/core/days';
import { useStore } from 'zustand';

import { useSession, useToday } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask } from '@/stores/feedback';
import { hasClockGoneBack } from '@/sync/status';

/** A cheap phone's clock goes back when its battery is taken out, and would misdate entries. */
export function useClockCheck() {
  const { t, format } = useWording();
  const { store, sync } = useSession();
  const today = useToday();
  const syncDay = useStore(sync.status, ({ lastSyncAt, clockAheadMs }) =>
    lastSyncAt === null ? today : dayOf(lastSyncAt - (clockAheadMs ?? 0)),
  );

  async function confirmToday(cancelLabel: string = t('entries.chooseDate')): Promise<boolean> {
    if (!hasClockGoneBack(sync.status.getState(), store.now())) return true;
    return ask({
      title: t('entries.confirmDate', { day: format.day(dayOf(store.now())) }),
      message: t('entries.clockWentBack'),
      confirmLabel: t('entries.dateIsRight'),
      cancelLabel,
    });
  }

  return {
    /** The latest day that is known to have come. */
    knownDay: syncDay > today ? syncDay : today,
    confirmToday,
  };
}
