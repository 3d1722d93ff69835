import { problemLimits } from '@/i18n/messages/problems';
import { useWording } from '@/providers/WordingProvider';

import { Text } from '../ui/Text';

interface FieldErrorProps {
  /** The key of a message, as schemas give it. */
  messageKey: string | undefined;
}

export function FieldError({ messageKey }: FieldErrorProps) {
  const { t } = useWording();
  if (!messageKey) return null;
  return (
    <Text role="alert" size="small" tone="red">
      {t(messageKey, { ...problemLimits, defaultValue: t('common.checkField') })}
    </Text>
  );
}
