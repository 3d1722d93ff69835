import { router } from 'expo-router';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Sheet } from '@/components/feedback/Sheet';
import { Button } from '@/components/ui/Button';
import { useWording } from '@/providers/WordingProvider';

import { PrinterNotice } from './PrinterNotice';
import type { PrintJob } from './use-print-job';

interface PrintSheetProps {
  job: PrintJob;
  /** Given, a failure offers the PDF and the way to the printer's settings. */
  onSharePdf?(): unknown;
}

/** A print job's progress, or why it failed. It shows nothing between jobs. */
export function PrintSheet({ job: { status, start, stop }, onSharePdf }: PrintSheetProps) {
  const { t } = useWording();
  if (status === null) return null;
  if (typeof status === 'number') {
    return (
      <Sheet title={t('printer.printing')} onClose={stop}>
        <ProgressBar label={t('printer.printing')} fraction={status} />
        <Button variant="secondary" label={t('common.cancel')} onPress={stop} className="mt-2" />
      </Sheet>
    );
  }

  function leaveFor(next: () => unknown) {
    stop();
    next();
  }
  const fallback = onSharePdf && (
    <Button
      icon="share-variant-outline"
      label={t('printer.pdfInstead')}
      onPress={() => leaveFor(onSharePdf)}
      className="flex-1"
    />
  );
  return (
    <Sheet title={t('printer.title')} onClose={stop} footer={fallback}>
      <PrinterNotice problem={status} onRetry={start}>
        {onSharePdf && (status === 'unpaired' || status === 'notConnected') && (
          <Button
            variant="secondary"
            icon="bluetooth"
            label={t('printer.setUp')}
            onPress={() => leaveFor(() => router.navigate('/settings/printer'))}
          />
        )}
      </PrinterNotice>
    </Sheet>
  );
}
