export interface NearbyPrinter {
  id: string;
  name: string;
}

/** A Bluetooth Low Energy printer that takes ESC/POS bytes. */
export interface ReceiptPrinter {
  /** Reports each printer in reach until `signal` aborts. */
  scan(onFound: (printer: NearbyPrinter) => void, signal: AbortSignal): Promise<void>;
  send(
    printerId: string,
    bytes: Uint8Array,
    options: { signal: AbortSignal; onProgress(fraction: number): void },
  ): Promise<void>;
}
