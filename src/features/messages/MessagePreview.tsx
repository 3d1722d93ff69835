import { View } from 'react-native';
import { count } from 'sms-length';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/providers/WordingProvider';

interface MessagePreviewProps {
  title: string;
  text: string;
}

/** A message as its reader gets it, with the number of SMS parts that it costs. */
export function MessagePreview({ title, text }: MessagePreviewProps) {
  const { t } = useWording();
  const { length, messages: parts } = count(text);
  return (
    <View role="group" aria-label={title} className="gap-1">
      <SectionTitle>{title}</SectionTitle>
      <View className="max-w-full self-start rounded-control rounded-tl-none bg-sand px-3 py-2">
        <Text>{text}</Text>
      </View>
      <Text size="small" tone="muted">
        {t('messages.parts', { length, parts })}
      </Text>
    </View>
  );
}
