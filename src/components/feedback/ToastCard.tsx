import { View } from 'react-native';

import { useTask } from '@/hooks/use-task';
import { dismissToast, useFeedback } from '@/stores/feedback';
import { layers } from '@/theme/layers';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const looks = {
  success: { icon: 'check-circle', tone: 'green', box: 'border-green bg-greenSoft' },
  failure: { icon: 'alert-circle', tone: 'red', box: 'border-red bg-redSoft' },
} as const;

export function ToastCard() {
  const toast = useFeedback((feedback) => feedback.toast);
  const [runAction] = useTask((action: () => unknown) => {
    dismissToast();
    return action();
  });
  if (!toast) return null;

  const { icon, tone, box } = looks[toast.kind];
  const { offer } = toast;
  return (
    <View
      role="status"
      aria-live="polite"
      style={layers.floating}
      className={`mx-3 mb-2 flex-row flex-wrap items-center self-stretch rounded-control border pl-3 pr-1 ${box}`}
    >
      <View className="shrink grow basis-40 flex-row items-center gap-2 py-2">
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          <Text strong size="small">
            {toast.message}
          </Text>
          {toast.detail ? <Text size="small">{toast.detail}</Text> : null}
        </View>
      </View>
      <View className="ml-auto max-w-full flex-row flex-wrap justify-end">
        {toast.actions?.map(({ label, onPress }) => (
          <Button key={label} label={label} variant="plain" onPress={() => runAction(onPress)} />
        ))}
      </View>
      {offer && (
        <View className="w-full pb-2 pr-2">
          <Touchable
            aria-label={offer.label}
            onPress={() => runAction(offer.onPress)}
            className="min-h-12 flex-row items-center rounded-small bg-card pl-3 pr-1"
          >
            <Text strong tone="link" className="flex-1">
              {offer.label}
            </Text>
            <Icon name="chevron-right" tone="link" />
          </Touchable>
        </View>
      )}
    </View>
  );
}
