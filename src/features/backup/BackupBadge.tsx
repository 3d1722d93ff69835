import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import type { SyncStatus } from '@/sync/types';

import { pendingLabel } from './pending-label';

function lookOf({ activity, pending, refused }: SyncStatus): { icon: IconName; tone: Tone } {
  if (refused > 0 || activity === 'needsSignIn')
    return { icon: 'cloud-alert-outline', tone: 'red' };
  if (activity !== 'idle' && activity !== 'syncing')
    return { icon: 'cloud-off-outline', tone: 'muted' };
  return pending > 0
    ? { icon: 'cloud-upload-outline', tone: 'link' }
    : { icon: 'cloud-check-outline', tone: 'green' };
}

/** The header's count of actions that are not backed up. It opens Backup status. */
export function BackupBadge() {
  const { t, format } = useWording();
  const status = useStore(useSession().sync.status);
  const { icon, tone } = lookOf(status);
  const count = status.pending;
  return (
    <Touchable
      aria-label={pendingLabel(t, status)}
      onPress={() => router.navigate('/backup')}
      className="h-12 min-w-12 flex-row items-center justify-center gap-1 px-2"
    >
      <Icon name={icon} tone={tone} />
      {count > 0 && (
        <Text strong size="small" tone={tone}>
          {format.number(count)}
        </Text>
      )}
    </Touchable>
  );
}
