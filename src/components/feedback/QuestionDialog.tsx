import { ScrollView, View } from 'react-native';

import { useWording } from '@/providers/WordingProvider';
import { useFeedback } from '@/stores/feedback';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Overlay } from './Overlay';

export function QuestionDialog() {
  const { t } = useWording();
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, answer } = question;
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <View className="m-auto max-h-[90%] w-[88%] max-w-sm rounded-card bg-card">
        <ScrollView contentContainerClassName="gap-2 p-5">
          <Text role="heading" strong size="heading">
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'red' : 'primary'}
            onPress={() => answer(true)}
            className="mt-2"
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}
