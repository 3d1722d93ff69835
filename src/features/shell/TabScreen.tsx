import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { BackupBadge } from '@/features/backup/BackupBadge';

/** A tab's frame. Its header ends with the backup status. */
export function TabScreen({ actions, ...screen }: ScreenProps) {
  return (
    <Screen
      isTab
      actions={
        <>
          {actions}
          <BackupBadge />
        </>
      }
      {...screen}
    />
  );
}
