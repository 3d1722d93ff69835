import { useState } from 'react';
import { View } from 'react-native';

import { PickerField } from '@/components/forms/PickerField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/data/settings';
import { useTask } from '@/hooks/use-task';
import { useDevices, useSession, useSettings } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { showToast } from '@/stores/feedback';

import { useAskPermission } from './permission';
import { PermissionBanner } from './PermissionBanner';
import { TimeSheet } from './TimeSheet';
import { useTimeName } from './use-time-name';

const batterySteps = [
  { icon: 'battery-outline', text: 'reminders.batteryStep' },
  { icon: 'restart', text: 'reminders.autostartStep' },
] as const;

function BatteryHelp() {
  const { t } = useWording();
  const { system } = useDevices();
  const [openSettings] = useTask(() => system.openSettings());
  return (
    <Card>
      <Text role="heading" strong>
        {t('reminders.batteryTitle')}
      </Text>
      <Text size="small" tone="muted">
        {t('reminders.batteryCause')}
      </Text>
      {batterySteps.map(({ icon, text }) => (
        <View key={text} className="flex-row gap-2">
          <Icon name={icon} tone="link" size={22} />
          <Text size="small" className="flex-1">
            {t(text)}
          </Text>
        </View>
      ))}
      <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
    </Card>
  );
}

export function ReminderSettingsScreen() {
  const { t } = useWording();
  const { store } = useSession();
  const { notifications } = useDevices();
  const { reminderTime } = useSettings();
  const timeName = useTimeName();
  const askPermission = useAskPermission();
  const [isChoosing, setIsChoosing] = useState(false);

  const [saveTime] = useTask(async (time: string) => {
    await updateSettings(store, { reminderTime: time });
    setIsChoosing(false);
  });

  const [sendTest] = useTask(async () => {
    if ((await askPermission()) !== 'granted') {
      return showToast({ kind: 'failure', message: t('reminders.blocked') });
    }
    const content = { title: t('common.appName'), body: t('reminders.testBody') };
    await notifications.showNow(content, t('reminders.channel'));
    showToast({ kind: 'success', message: t('reminders.testSent') });
  });

  return (
    <Screen title={t('reminders.title')}>
      <PermissionBanner />
      <PickerField
        label={t('reminders.time')}
        text={t('reminders.around', { time: timeName(reminderTime) })}
        icon="clock-outline"
        onPress={() => setIsChoosing(true)}
      />
      <Text size="small" tone="muted">
        {t('reminders.explanation')}
      </Text>
      <Button icon="bell-ring-outline" label={t('reminders.sendTest')} onPress={sendTest} />
      <BatteryHelp />
      {isChoosing && (
        <TimeSheet value={reminderTime} onSave={saveTime} onClose={() => setIsChoosing(false)} />
      )}
    </Screen>
  );
}
