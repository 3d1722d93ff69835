import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Row';
import { testPage } from '@/documents/receipt/test-page';
import { useTask } from '@/hooks/use-task';
import { useSession, useWorkspace } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';

import { setPairedPrinter, usePairedPrinter, type PairedPrinter } from './paired-printer';
import { PrintSheet } from './PrintSheet';
import { ScanSheet } from './ScanSheet';
import { usePrintJob } from './use-print-job';

const PAPER_WIDTHS = [58, 80] as const;

export function PrinterScreen() {
  const wording = useWording();
  const { t } = wording;
  const { store } = useSession();
  const { shop } = useWorkspace();
  const paired = usePairedPrinter();
  const [isScanning, setIsScanning] = useState(false);
  const job = usePrintJob((paperWidth) => testPage(wording, shop.name, paperWidth));
  const scan = () => setIsScanning(true);
  const [pair] = useTask(async (printer: PairedPrinter | null) => {
    await setPairedPrinter(store, printer);
    setIsScanning(false);
  });

  function renderPrinter(printer: PairedPrinter | null) {
    if (!printer) {
      return (
        <Notice
          icon="printer-pos-outline"
          title={t('printer.none')}
          message={t('printer.noneHint')}
        />
      );
    }
    return (
      <>
        <Card holdsRows className="pb-3">
          <Row icon="printer-pos-outline" title={printer.name} subtitle={t('printer.chosen')} />
          <Field label={t('printer.paperWidth')}>
            <Choices
              label={t('printer.paperWidth')}
              options={PAPER_WIDTHS.map((width) => ({
                value: width,
                label: t('printer.millimetres', { width }),
              }))}
              value={printer.paperWidth}
              onChange={(paperWidth) => pair({ ...printer, paperWidth })}
            />
          </Field>
        </Card>
        <Card holdsRows>
          <Row isRuled icon="bluetooth" title={t('printer.change')} onPress={scan} />
          <Row
            icon="link-variant-off"
            tone="red"
            title={t('printer.forget')}
            onPress={() => pair(null)}
          />
        </Card>
      </>
    );
  }

  const mainAction: ButtonProps = paired.data
    ? {
        icon: 'printer-pos-outline',
        label: t('printer.testPrint'),
        isBusy: job.isRunning,
        onPress: job.start,
      }
    : { icon: 'bluetooth', label: t('printer.scan'), onPress: scan };
  return (
    <Screen title={t('printer.title')} footer={<Button {...mainAction} className="flex-1" />}>
      <Loaded query={paired}>{renderPrinter}</Loaded>
      <Banner message={t('printer.onlyLowEnergy')} />
      {isScanning && (
        <ScanSheet
          // The narrow layout loses nothing on either kind of printer.
          onChoose={(printer) => pair({ ...printer, paperWidth: 58 })}
          onClose={() => setIsScanning(false)}
        />
      )}
      <PrintSheet job={job} />
    </Screen>
  );
}
