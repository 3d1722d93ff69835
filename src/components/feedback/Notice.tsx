import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Wraps the notice in a ScrollView. Set it when no ancestor scrolls. */
  scrollable?: boolean;
}

/** Fills a place that has nothing to show, and says what to do next. */
export function Notice({ icon, title, message, action, scrollable, children }: NoticeProps) {
  const content = (
    <View className="grow items-center justify-center gap-2 p-4">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-sand">
        <Icon name={icon} tone="link" size={32} />
      </View>
      <Text strong size="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children}
      {action && <Button {...action} className="mt-2 px-6" />}
    </View>
  );
  if (!scrollable) return content;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      {content}
    </ScrollView>
  );
}
