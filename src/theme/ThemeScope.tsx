import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useColors } from './colors';

/** Gives the colour classes their values. A modal is drawn outside the root, and needs its own. */
export function ThemeScope({ children }: PropsWithChildren) {
  const colors = useColors();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
