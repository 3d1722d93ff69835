import { Banner } from '@/components/feedback/Banner';
import { useSessions } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import type { SyncStatus } from '@/sync/types';

/** Says why the last sync failed, if it did. */
export function TroubleBanner({ activity }: Pick<SyncStatus, 'activity'>) {
  const { t } = useWording();
  const sessions = useSessions();
  if (activity === 'idle' || activity === 'syncing') return null;

  const signIn = { label: t('auth.signIn'), onPress: sessions.askToSignIn };
  return (
    <Banner
      icon="cloud-off-outline"
      tone={activity === 'offline' ? 'ink' : 'red'}
      message={t(`backup.${activity}`)}
      action={activity === 'needsSignIn' ? signIn : undefined}
    />
  );
}
