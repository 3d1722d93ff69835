import { Banner } from '@/components/feedback/Banner';
import { useTask } from '@/hooks/use-task';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { useAreRemindersOff, useAskPermission, usePermission } from './permission';

/** While notifications are off, asks for them, or leads to the settings once asking is over. */
export function PermissionBanner() {
  const { t } = useWording();
  const { system } = useDevices();
  const areOff = useAreRemindersOff();
  const askPermission = useAskPermission();
  const canAsk = usePermission(({ permission }) => permission === 'askable');
  const [mend] = useTask(() => (canAsk ? askPermission() : system.openSettings()));
  if (!areOff) return null;

  return (
    <Banner
      isCompact
      icon="bell-off-outline"
      message={t('reminders.off')}
      action={{ label: t(canAsk ? 'reminders.allow' : 'common.openSettings'), onPress: mend }}
    />
  );
}
