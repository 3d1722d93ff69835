import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/providers/WordingProvider';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { goBack } from './go-back';

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** Sits before the title, such as an avatar. */
  leading?: ReactNode;
  /** Makes the title a selector, with a chevron. */
  onTitlePress?(): void;
  /** Icon buttons on the right. */
  actions?: ReactNode;
  /** False on a screen with nothing behind it, such as a tab. */
  hasBack?: boolean;
}

export function Header({
  title,
  subtitle,
  leading,
  onTitlePress,
  actions,
  hasBack = true,
}: HeaderProps) {
  const { t } = useWording();
  const titles = (
    <View className="shrink">
      <Text role="heading" strong size="heading" numberOfLines={subtitle ? 1 : 2}>
        {title}
      </Text>
      {subtitle ? (
        <Text size="small" tone="muted" numberOfLines={1} className="-mt-1">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View className={`min-h-14 flex-row items-center pr-2 ${hasBack ? 'pl-1' : 'pl-5'}`}>
      {hasBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
      <View className="flex-1 flex-row items-center gap-2">
        {leading}
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} className="min-h-12 shrink flex-row items-center gap-1">
            {titles}
            <Icon name="chevron-down" tone="link" />
          </Touchable>
        ) : (
          titles
        )}
      </View>
      {actions}
    </View>
  );
}
