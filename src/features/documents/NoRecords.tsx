import { Notice } from '@/components/feedback/Notice';
import { useWording } from '@/providers/WordingProvider';

export function NoRecords() {
  const { t } = useWording();
  return (
    <Notice
      icon="calendar-blank-outline"
      title={t('documents.noRecords')}
      message={t('documents.tryOtherPeriod')}
    />
  );
}
