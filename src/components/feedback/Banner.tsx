import { View } from 'react-native';

import { softGrounds } from '../ui/Badge';
import { Button, type ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: keyof typeof softGrounds;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Puts a short message and its action on one line. */
  isCompact?: boolean;
}

/** A message that stays on the page for as long as it is true. */
export function Banner({
  message,
  icon = 'information-outline',
  tone = 'ink',
  action,
  isCompact,
}: BannerProps) {
  const stacked = action ? 'pt-3' : 'py-3';
  return (
    <View
      role="alert"
      className={`rounded-control pl-3 ${isCompact ? 'flex-row flex-wrap items-center' : `pr-3 ${stacked}`} ${softGrounds[tone]}`}
    >
      <View className={`flex-row gap-2 ${isCompact ? 'grow basis-28 items-center py-1' : ''}`}>
        <Icon name={icon} tone={tone} size={22} />
        <Text size="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" className="ml-auto" />}
    </View>
  );
}
