import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface PanelProps extends PropsWithChildren {
  /** The darker strip under the main figure. */
  strip?: ReactNode;
}

/** The two-tone summary card. Text on it takes the tone `onPanel`. */
export function Panel({ children, strip }: PanelProps) {
  return (
    <View className="overflow-hidden rounded-card bg-panel">
      <View className="px-4 py-2">{children}</View>
      {strip && <View className="bg-panelDeep px-4 py-2">{strip}</View>}
    </View>
  );
}
