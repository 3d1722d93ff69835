import { create } from 'zustand';

import type { Notifications, Permission } from '@/device/devices';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

/** Whether the phone lets the app notify. Null until it has been read. */
export const usePermission = create<{ permission: Permission | null }>(() => ({
  permission: null,
}));

export function useAreRemindersOff(): boolean {
  return usePermission(({ permission }) => permission !== null && permission !== 'granted');
}

export async function refreshPermission(notifications: Notifications): Promise<void> {
  usePermission.setState({ permission: await notifications.permission() });
}

/** Returns the function that shows the system's prompt, for as long as the system still allows it. */
export function useAskPermission(): () => Promise<Permission> {
  const { t } = useWording();
  const { notifications } = useDevices();
  return async () => {
    const known = await notifications.permission();
    const permission =
      known === 'askable' ? await notifications.requestPermission(t('reminders.channel')) : known;
    usePermission.setState({ permission });
    return permission;
  };
}
