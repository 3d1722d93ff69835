import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { useTask } from '@/hooks/use-task';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import type { PrintProblem } from './use-print-job';

const icons = {
  unpaired: 'printer-off-outline',
  notConnected: 'printer-off-outline',
  denied: 'lock-outline',
  bluetoothOff: 'bluetooth-off',
  interrupted: 'printer-alert',
} as const;

interface PrinterNoticeProps extends PropsWithChildren {
  problem: PrintProblem;
  onRetry(): unknown;
}

/** Says what is wrong with the printer and how to mend it. Children are further buttons. */
export function PrinterNotice({ problem, onRetry, children }: PrinterNoticeProps) {
  const { t } = useWording();
  const { system } = useDevices();
  const [openSettings] = useTask(() => system.openSettings());
  return (
    <Notice
      icon={icons[problem]}
      title={t(`printer.${problem === 'unpaired' ? 'notConnected' : problem}`)}
      message={t(`printer.${problem}Help`)}
    >
      <View className="gap-2 pt-2">
        {problem === 'denied' && (
          <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
        )}
        {problem !== 'unpaired' && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
        )}
        {children}
      </View>
    </Notice>
  );
}
