import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Sits on the right, and moves below the title when both do not fit. */
  trailing?: ReactNode;
  /** An icon at the very end, such as a chevron or a tick. */
  mark?: IconName;
  tone?: Tone;
  /** Draws a line under the row, as in a long list. */
  isRuled?: boolean;
  onPress?(): unknown;
  disabled?: boolean;
  testID?: string;
}

/** A line of a list or menu. Children go under the subtitle. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  mark,
  tone,
  isRuled,
  onPress,
  disabled,
  testID,
  children,
}: RowProps) {
  const className = `min-h-14 flex-row items-center gap-3 py-2 ${isRuled ? 'border-b border-line' : ''}`;
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'link'} />}
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-28">
          <Text strong tone={tone}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing && <View className="ml-auto max-w-full items-end">{trailing}</View>}
      </View>
      {mark && <Icon name={mark} tone="muted" />}
    </>
  );
  if (!onPress)
    return (
      <View testID={testID} className={className}>
        {content}
      </View>
    );
  return (
    <Touchable testID={testID} onPress={onPress} disabled={disabled} className={className}>
      {content}
    </Touchable>
  );
}
