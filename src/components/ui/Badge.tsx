import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const softGrounds = { ink: 'bg-sand', green: 'bg-greenSoft', red: 'bg-redSoft' };

interface BadgeProps {
  label: string;
  tone?: keyof typeof softGrounds;
  icon?: IconName;
}

export function Badge({ label, tone = 'ink', icon }: BadgeProps) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-small px-2 ${softGrounds[tone]}`}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text size="small" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
