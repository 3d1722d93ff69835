import { Banner } from '@/components/feedback/Banner';
import { useTask } from '@/hooks/use-task';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { useAskPermission, usePermission } from './permission';

/** While notifications are off, asks for them, or leads to the settings once asking is over. */
export function PermissionBanner() {
  const { t } = useWording();
  const { system } = useDevices();
  const permission = usePermission((state) => state.permission);
  const askPermission = useAskPermission();
  const canAsk = permission === 'askable';
  const [mend] = useTask(() => (canAsk ? askPermission() : system.openSettings()));
  if (permission === null || permission === 'granted') return null;

  return (
    <Banner
      icon="bell-off-outline"
      message={t(canAsk ? 'reminders.askPermission' : 'reminders.blocked')}
      action={{ label: t(canAsk ? 'reminders.allow' : 'common.openSettings'), onPress: mend }}
    />
  );
}
