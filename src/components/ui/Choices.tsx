import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** Keeps the chips on one line that scrolls across the screen's gutters, instead of wrapping. */
  scrolls?: boolean;
}

export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChoicesProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scrolls ? 'px-5' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
