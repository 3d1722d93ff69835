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
}

/** A message that stays on the page for as long as it is true. */
export function Banner({
  message,
  icon = 'information-outline',
  tone = 'ink',
  action,
}: BannerProps) {
  return (
    <View
      role="alert"
      className={`rounded-control px-3 pt-3 ${action ? '' : 'pb-3'} ${softGrounds[tone]}`}
    >
      <View className="flex-row gap-2">
        <Icon name={icon} tone={tone} size={22} />
        <Text size="small" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="plain" className="self-end" />}
    </View>
  );
}
