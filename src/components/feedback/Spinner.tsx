import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useWording } from '@/providers/WordingProvider';
import { useColors } from '@/theme/colors';

/** Most reads end sooner than this, and a spinner would only flicker. */
const SHOW_AFTER_MS = 200;

export function Spinner() {
  const { t } = useWording();
  const { brand } = useColors();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="min-h-20 grow items-center justify-center">
      {isShown && <ActivityIndicator size="large" color={brand} aria-label={t('common.loading')} />}
    </View>
  );
}
