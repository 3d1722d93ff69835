import { useStore } from 'zustand';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/hooks/use-task';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import type { Verification } from '@/sync/types';

import { LostEdits } from './LostEdits';
import { pendingLabel } from './pending-label';
import { RefusedActions } from './RefusedActions';
import { TroubleBanner } from './TroubleBanner';
import { useMomentName } from './use-moment-name';

function VerificationResult({ at, outcome, remaining }: Verification) {
  const { t } = useWording();
  const message = t(`backup.${outcome}`, { when: useMomentName()(at) });
  if (outcome !== 'differs')
    return <Banner tone="green" icon="check-circle-outline" message={message} />;
  return (
    <>
      <Banner tone="red" icon="alert-circle-outline" message={message} />
      {remaining.map(({ table, ...counts }) => (
        <Row key={table} title={t(`backup.${table}`)} subtitle={t('backup.difference', counts)} />
      ))}
    </>
  );
}

export function BackupScreen() {
  const { t } = useWording();
  const momentName = useMomentName();
  const { sync } = useSession();
  const status = useStore(sync.status);
  const [syncNow, isSyncing] = useTask(() => sync.syncNow());
  const { lastSyncAt, clockAheadMs, unsentPhotos, verification } = status;
  const lastSync =
    lastSyncAt === null
      ? t('backup.neverSynced')
      : t('backup.lastSync', { when: momentName(lastSyncAt) });

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button
          icon="cloud-sync-outline"
          label={t('backup.syncNow')}
          isBusy={isSyncing}
          onPress={syncNow}
          className="flex-1"
        />
      }
    >
      <Panel
        strip={
          <Text size="small" tone="onPanel">
            {lastSync}
          </Text>
        }
      >
        <Text strong size="title" tone="onPanel" className="py-2">
          {pendingLabel(t, status)}
        </Text>
      </Panel>
      <TroubleBanner activity={status.activity} />
      {clockAheadMs !== null && (
        <Banner
          tone="red"
          icon="clock-alert-outline"
          message={t(clockAheadMs > 0 ? 'backup.clockAhead' : 'backup.clockBehind')}
        />
      )}
      {status.pending > 0 && unsentPhotos > 0 && (
        <Banner icon="image-outline" message={t('backup.unsentPhotos', { count: unsentPhotos })} />
      )}
      {verification && status.pending === 0 && <VerificationResult {...verification} />}
      {status.refused > 0 && <RefusedActions />}
      {status.lostEdits > 0 && <LostEdits />}
    </Screen>
  );
}
