import { compact } from 'es-toolkit/array';
import type { TFunction } from 'i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useTask } from '@/hooks/use-task';
import { useSession, useSessions } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { ask } from '@/stores/feedback';
import { hasUnsentWork } from '@/sync/status';
import type { SyncStatus } from '@/sync/types';

function unsentWarning(t: TFunction, { pending, refused, unsentPhotos }: SyncStatus): string {
  return compact([
    pending > 0 && t('account.unsentActions', { count: pending }),
    refused > 0 && t('account.unsentRefused', { count: refused }),
    unsentPhotos > 0 && t('account.unsentPhotos', { count: unsentPhotos }),
    t('account.unsentKept'),
  ]).join(' ');
}

export function SignOutButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const { t } = useWording();
  const sessions = useSessions();
  const { sync } = useSession();

  const [signOut] = useTask(async () => {
    const status = sync.status.getState();
    const isRisky = hasUnsentWork(status);
    const isConfirmed = await ask({
      title: t('account.signOutTitle'),
      message: isRisky ? unsentWarning(t, status) : t('account.signOutSafe'),
      confirmLabel: t('account.signOut'),
      isDestructive: isRisky,
    });
    if (isConfirmed) await sessions.signOut();
  });

  return <Button variant={variant} icon="logout" label={t('account.signOut')} onPress={signOut} />;
}
