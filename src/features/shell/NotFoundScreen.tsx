import { router } from 'expo-router';

import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { useWording } from '@/providers/WordingProvider';

/** For an address, or a record's id, that leads nowhere. */
export function NotFoundScreen() {
  const { t } = useWording();
  return (
    <Screen title={t('common.appName')}>
      <Notice
        icon="file-question-outline"
        title={t('common.notFound')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
