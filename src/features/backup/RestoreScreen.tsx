import { useStore } from 'zustand';

import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Screen } from '@/components/layout/Screen';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

/** Stands before the ledger until the first pull ends, so that no partial balance is seen. */
export function RestoreScreen() {
  const { t } = useWording();
  const { restore } = useStore(useSession().sync.status);
  const fraction = restore ? restore.rows / (restore.total || Infinity) : 1;
  return (
    <Screen title={t('common.appName')} hasBack={false}>
      <Notice icon="cloud-download-outline" title={t('backup.restoring')}>
        <ProgressBar label={t('backup.restoring')} fraction={fraction} />
      </Notice>
    </Screen>
  );
}
