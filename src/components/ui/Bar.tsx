import { View, type ViewProps } from 'react-native';

const fills = { brand: 'bg-brand', green: 'bg-green', red: 'bg-red' };

export interface BarProps extends ViewProps {
  /** From 0 to 1. */
  fraction: number;
  fill?: keyof typeof fills;
}

export function Bar({ fraction, fill = 'brand', ...props }: BarProps) {
  return (
    <View className="h-3 self-stretch overflow-hidden rounded-full bg-sand" {...props}>
      <View
        className={`h-full rounded-full ${fills[fill]}`}
        style={{ width: `${Math.min(fraction, 1) * 100}%` }}
      />
    </View>
  );
}
