import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  /** Given, the chip is one of a set of choices. Left out, it is a small button. */
  isChosen?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, isChosen, ...props }: ChipProps) {
  const tone = isChosen ? 'onFill' : 'ink';
  const box = isChosen ? 'border-brand bg-brand' : 'border-line bg-card';
  return (
    <Touchable
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      aria-label={label}
      className="min-h-12 min-w-12 max-w-full justify-center py-1"
      {...props}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1 rounded-full border px-3 ${box}`}
      >
        {icon && <Icon name={icon} tone={tone} size={18} />}
        <Text size="small" strong={isChosen} tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
