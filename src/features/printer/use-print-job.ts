import { useRef, useState } from 'react';

import { PrinterError, type PrinterProblem } from '@/device/receipt-printer';
import { encodeReceipt } from '@/documents/receipt/encode-receipt';
import type { PaperWidth, Receipt } from '@/documents/receipt/receipt';
import { useTask } from '@/hooks/use-task';
import { useDevices, useSession } from '@/providers/contexts';
import { useWording } from '@/providers/WordingProvider';
import { dismissToast, showToast } from '@/stores/feedback';

import { pairedPrinter, type PairedPrinter } from './paired-printer';

export type PrintProblem = PrinterProblem | 'unpaired';

/** A job is hundreds of packets, and redrawing the bar for each would slow them down. */
const PROGRESS_STEPS = 20;

/** Prints a receipt on the paired printer. Give the job to a `PrintSheet`, which shows it. */
export function usePrintJob(compose: (paperWidth: PaperWidth) => Receipt) {
  const { t } = useWording();
  const { store } = useSession();
  const { pdfs, receiptPrinter } = useDevices();
  const running = useRef<AbortController>(null);
  /** How much has been sent, from 0 to 1, or why the job failed. */
  const [status, setStatus] = useState<number | PrintProblem | null>(null);

  async function send({ id, paperWidth }: PairedPrinter): Promise<PrintProblem | null> {
    running.current = new AbortController();
    const { signal } = running.current;
    let hasStarted = false;
    function onProgress(fraction: number) {
      hasStarted = true;
      if (!signal.aborted) setStatus(Math.round(fraction * PROGRESS_STEPS) / PROGRESS_STEPS);
    }

    setStatus(0);
    try {
      const bytes = await encodeReceipt(compose(paperWidth), paperWidth, await pdfs.fonts());
      if (signal.aborted) return null;
      await receiptPrinter.send(id, bytes, { signal, onProgress });
      showToast({ kind: 'success', message: t('printer.printed') });
      return null;
    } catch (error) {
      if (!(error instanceof PrinterError)) throw error;
      return signal.aborted && !hasStarted ? null : error.problem;
    } finally {
      setStatus(null);
    }
  }

  const [start, isRunning] = useTask(async () => {
    dismissToast();
    const printer = await store.read(pairedPrinter.read);
    setStatus(printer ? await send(printer) : 'unpaired');
  });

  function stop() {
    running.current?.abort();
    setStatus(null);
  }
  return { status, isRunning, start, stop };
}

export type PrintJob = ReturnType<typeof usePrintJob>;
