import { View } from 'react-native';

import { Money } from './Money';
import { Text, type Tone } from './Text';

interface FigureLineProps {
  label: string;
  paisa: number;
  tone?: Tone;
  /** The line that the others add up to. */
  isTotal?: boolean;
  isPrivate?: boolean;
  testID?: string;
}

/** A label on the left and its amount on the right. */
export function FigureLine({ label, isTotal, tone, ...amount }: FigureLineProps) {
  const plainTone = isTotal ? 'ink' : 'muted';
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text strong={isTotal} tone={tone === 'onPanel' ? tone : plainTone} className="shrink">
        {label}
      </Text>
      <Money {...amount} tone={tone} size={isTotal ? 'heading' : 'body'} className="ml-auto" />
    </View>
  );
}
