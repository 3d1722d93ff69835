export interface NearbyPrinter {
  id: string;
  name: string;
}

/** After `interrupted` the printer holds half a job, and must be switched off and on. */
export type PrinterProblem = 'denied' | 'bluetoothOff' | 'notConnected' | 'interrupted';

export class PrinterError extends Error {
  readonly problem: PrinterProblem;

  constructor(problem: PrinterProblem, options?: ErrorOptions) {
    super(`The receipt printer failed: ${problem}`, options);
    this.problem = problem;
  }
}

/**
 * A Bluetooth Low Energy printer that takes ESC/POS bytes. Both calls ask for permission if needed,
 * and reject with a `PrinterError`.
 */
export interface ReceiptPrinter {
  /** Reports each printer in reach, once, until `signal` aborts. */
  scan(onFound: (printer: NearbyPrinter) => void, signal: AbortSignal): Promise<void>;
  /** A job that `signal` aborts is `interrupted`. */
  send(
    printerId: string,
    bytes: Uint8Array,
    options: { signal: AbortSignal; onProgress(fraction: number): void },
  ): Promise<void>;
}
