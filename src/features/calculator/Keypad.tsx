import type { CalculatorKey } from '@bakinama/core/calculator/calculator';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

/** From this height on there is room for larger keys. */
const TALL_SCREEN = 780;

const keyNames = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divide',
  '%': 'percent',
  '=': 'equals',
  '.': 'point',
  erase: 'erase',
  clear: 'clear',
  MC: 'memoryClear',
  MR: 'memoryRecall',
  'M+': 'memoryAdd',
  'M−': 'memorySubtract',
} as const;

function isNamed(key: CalculatorKey): key is keyof typeof keyNames {
  return key in keyNames;
}

interface KeyCapProps {
  value: CalculatorKey;
  /** How many columns it takes. */
  span: number;
  onPress(): void;
  onLongPress?(): void;
}

function KeyCap({ value, span, ...handlers }: KeyCapProps) {
  const { t, format } = useWording();
  const face = value === 'clear' ? 'C' : format.digits(value);
  const isMemory = value.startsWith('M');
  const ground = /[\d.]/.test(value) ? 'border border-line bg-card' : 'bg-sand';
  return (
    <Touchable
      aria-label={isNamed(value) ? t(`calculator.${keyNames[value]}`) : face}
      style={{ flex: span }}
      className={`items-center justify-center rounded-small ${isMemory ? '' : ground}`}
      {...handlers}
    >
      {value === 'erase' ? (
        <Icon name="backspace-outline" />
      ) : (
        <Text
          strong
          size={isMemory ? 'body' : 'title'}
          tone={isMemory ? 'link' : 'ink'}
          maxFontSizeMultiplier={1.3}
        >
          {face}
        </Text>
      )}
    </Touchable>
  );
}

interface KeypadProps<Key> {
  rows: readonly (readonly Key[])[];
  /** Holding the erase key gives `clear`. */
  onKey(key: Key | 'clear'): void;
}

export function Keypad<Key extends CalculatorKey>({ rows, onKey }: KeypadProps<Key>) {
  const { system } = useDevices();
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const columns = Math.max(...rows.map((row) => row.length));
  function press(key: Key | 'clear') {
    system.vibrate('key');
    onKey(key);
  }
  return (
    <View className="gap-1">
      {rows.map((row) => (
        <View key={row[0]} className={`flex-row gap-1 ${isTall ? 'h-16' : 'h-12'}`}>
          {row.map((key) => (
            <KeyCap
              key={key}
              value={key}
              span={key === row.at(-1) ? columns - row.length + 1 : 1}
              onPress={() => press(key)}
              onLongPress={key === 'erase' ? () => press('clear') : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
