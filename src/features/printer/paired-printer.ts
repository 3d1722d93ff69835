import { localValue } from '@/data/store/local-value';
import type { Store } from '@/data/store/store';
import type { NearbyPrinter } from '@/device/receipt-printer';
import type { PaperWidth } from '@/documents/receipt/receipt';
import { useRead } from '@/hooks/use-read';

export interface PairedPrinter extends NearbyPrinter {
  paperWidth: PaperWidth;
}

/** It never syncs, because a printer's id can differ from phone to phone. */
export const pairedPrinter = localValue<PairedPrinter | null>('printer', null);

export function usePairedPrinter() {
  return useRead({ key: ['printer'], topics: [pairedPrinter.topic] }, pairedPrinter.read);
}

/** Null forgets the printer. */
export function setPairedPrinter(store: Store, printer: PairedPrinter | null): Promise<void> {
  return store.transact((tx) =>
    printer ? pairedPrinter.write(tx, printer) : pairedPrinter.clear(tx),
  );
}
