import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { MarkedEntry } from '@/data/entries/reads';
import { useDayName } from '@/hooks/use-day-name';
import { useWording } from '@/providers/WordingProvider';

interface EntryCaptionProps {
  entry: MarkedEntry;
}

/** When an entry was made, its note and its marks, for under a row's title. */
export function EntryCaption({ entry }: EntryCaptionProps) {
  const { t, format } = useWording();
  const dayName = useDayName();
  return (
    <>
      <Text size="small" tone="muted" numberOfLines={2}>
        {`${dayName(entry.day)} · ${entry.note ?? format.time(entry.date)}`}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {entry.invoiceId !== null && (
          <Badge icon="file-document-outline" label={t('entries.invoice')} />
        )}
        {entry.photoUrl !== null && <Badge icon="paperclip" label={t('entries.slip')} />}
        {entry.isEdited && <Badge icon="pencil-outline" label={t('entries.edited')} />}
      </View>
    </>
  );
}
