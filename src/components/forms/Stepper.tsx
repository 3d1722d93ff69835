import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from '../ui/IconButton';

interface StepperProps extends PropsWithChildren {
  previousLabel: string;
  nextLabel: string;
  onStep(steps: 1 | -1): void;
}

/** Its content between a previous and a next arrow. */
export function Stepper({ previousLabel, nextLabel, onStep, children }: StepperProps) {
  return (
    <View className="flex-row items-center">
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <View className="flex-1">{children}</View>
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}
