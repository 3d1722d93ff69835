import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { Volume } from '@/documents/records/volumes';
import { useWording } from '@/providers/WordingProvider';

import { usePdfActions } from './use-pdf';

export function VolumeCard({ number, subject, pageCount, file }: Volume) {
  const { t } = useWording();
  const { share, print } = usePdfActions(() => file);
  const name = t('documents.volume', { number });
  return (
    <Card holdsRows testID="volume">
      <Row
        title={subject}
        subtitle={`${name} · ${t('documents.pageCount', { count: pageCount })}`}
        trailing={
          <View className="flex-row gap-2">
            <IconButton
              variant="secondary"
              icon="printer-outline"
              label={`${name}: ${t('common.print')}`}
              onPress={print}
            />
            <IconButton
              variant="primary"
              icon="share-variant-outline"
              label={`${name}: ${t('common.share')}`}
              onPress={share}
            />
          </View>
        }
      />
    </Card>
  );
}
