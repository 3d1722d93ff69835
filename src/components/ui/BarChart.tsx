import { View } from 'react-native';

import { Bar, type BarProps } from './Bar';
import { FigureLine } from './FigureLine';

interface BarChartProps {
  bars: { label: string; paisa: number; fill?: BarProps['fill'] }[];
}

/** Labelled amounts, each with a bar scaled to the largest. */
export function BarChart({ bars }: BarChartProps) {
  const largest = Math.max(1, ...bars.map(({ paisa }) => Math.abs(paisa)));
  return (
    <View className="gap-3">
      {bars.map(({ label, paisa, fill }) => (
        <View key={label} className="gap-1">
          <FigureLine isPrivate label={label} paisa={paisa} />
          <Bar fraction={Math.abs(paisa) / largest} fill={fill} />
        </View>
      ))}
    </View>
  );
}
