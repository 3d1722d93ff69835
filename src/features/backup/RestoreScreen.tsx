import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/Banner';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Screen } from '@/components/layout/Screen';
import { SignOutButton } from '@/features/account/SignOutButton';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { TroubleBanner } from './TroubleBanner';

/** Stands before the ledger until the first pull ends, so that no partial balance is seen. */
export function RestoreScreen() {
  const { t } = useWording();
  const { sync } = useSession();
  const { restore, activity } = useStore(sync.status);
  const { rows, total } = restore ?? { rows: 0, total: null };
  const isPaused = activity === 'offline' || activity === 'serverTrouble';

  return (
    <Screen title={t('common.appName')} hasBack={false}>
      <Notice
        icon="cloud-download-outline"
        title={t('backup.restoring')}
        message={
          total ? t('backup.restoreProgress', { rows: Math.min(rows, total), total }) : undefined
        }
      >
        <ProgressBar
          label={t('backup.restoring')}
          fraction={restore ? rows / (total || Infinity) : 1}
        />
      </Notice>
      {isPaused ? (
        <Banner
          icon="cloud-off-outline"
          message={t('backup.restorePaused')}
          action={{ label: t('common.tryAgain'), onPress: sync.nudge }}
        />
      ) : (
        <TroubleBanner activity={activity} />
      )}
      <SignOutButton variant="plain" />
    </Screen>
  );
}
