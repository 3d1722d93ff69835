import { ActivityIndicator } from 'react-native';

import { useColors } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const buttonVariants = {
  primary: { box: 'bg-brand', tone: 'onFill' },
  secondary: { box: 'bg-sand', tone: 'ink' },
  green: { box: 'bg-green', tone: 'onFill' },
  red: { box: 'bg-red', tone: 'onFill' },
  plain: { box: '', tone: 'link' },
  plainRed: { box: '', tone: 'red' },
  onPanel: { box: '', tone: 'onPanel' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof buttonVariants;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner. For work that takes a noticeable time. */
  isBusy?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  className = '',
}: ButtonProps) {
  const { box, tone } = buttonVariants[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-3 py-2 ${box} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Text strong tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
