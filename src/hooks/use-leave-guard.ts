import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useWording } from '@/providers/WordingProvider';
import { ask } from '@/stores/feedback';

/** Returns the question to ask before typed changes are thrown away. */
export function useAskToDiscard() {
  const { t } = useWording();
  return () =>
    ask({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before a screen with unsaved changes closes. Call the returned function after saving. */
export function useLeaveGuard(hasChanges: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await askToDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isSaved.current = true;
  };
}
