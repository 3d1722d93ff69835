import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/feedback/Sheet';
import { Spinner } from '@/components/feedback/Spinner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { PrinterError, type NearbyPrinter, type PrinterProblem } from '@/device/receipt-printer';
import { useDevices } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { PrinterNotice } from './PrinterNotice';

const SCAN_MS = 15_000;

/** Scans once, for as long as it is mounted or until the time is up. */
function useScan() {
  const { receiptPrinter } = useDevices();
  const [found, setFound] = useState<NearbyPrinter[]>([]);
  const [status, setStatus] = useState<'scanning' | 'ended' | PrinterProblem>('scanning');

  useEffect(() => {
    const scan = new AbortController();
    const timer = setTimeout(() => scan.abort(), SCAN_MS);
    receiptPrinter
      .scan((printer) => setFound((earlier) => [...earlier, printer]), scan.signal)
      .then(
        () => setStatus('ended'),
        (error) => setStatus(error instanceof PrinterError ? error.problem : 'notConnected'),
      );
    return () => {
      clearTimeout(timer);
      scan.abort();
    };
  }, [receiptPrinter]);

  return { found, status };
}

interface ScanProps {
  onChoose(printer: NearbyPrinter): unknown;
  onRetry(): void;
}

function Scan({ onChoose, onRetry }: ScanProps) {
  const { t } = useWording();
  const { found, status } = useScan();
  const again = { label: t('printer.scanAgain'), onPress: onRetry };
  if (status !== 'scanning' && found.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        {status === 'ended' ? (
          <Notice
            icon="printer-search"
            title={t('printer.noneFound')}
            message={t('printer.notConnectedHelp')}
            action={again}
          />
        ) : (
          <PrinterNotice problem={status} onRetry={onRetry} />
        )}
      </ScrollView>
    );
  }
  return (
    <List
      data={found}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<Text tone="muted">{t('printer.tapYours')}</Text>}
      renderItem={({ item }) => (
        <Row
          isRuled
          icon="bluetooth"
          title={item.name}
          mark="chevron-right"
          onPress={() => onChoose(item)}
        />
      )}
      ListFooterComponent={
        <View className="pt-2">
          {status === 'scanning' ? <Spinner /> : <Button variant="plain" {...again} />}
        </View>
      }
    />
  );
}

interface ScanSheetProps extends Pick<ScanProps, 'onChoose'> {
  onClose(): void;
}

/** It is tall from the start, so that a newly found device never moves a row under the thumb. */
export function ScanSheet({ onChoose, onClose }: ScanSheetProps) {
  const { t } = useWording();
  const [attempt, setAttempt] = useState(0);
  return (
    <Sheet title={t('printer.nearby')} onClose={onClose} scrolls={false}>
      <Scan key={attempt} onChoose={onChoose} onRetry={() => setAttempt(attempt + 1)} />
    </Sheet>
  );
}
