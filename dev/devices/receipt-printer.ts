import { delay } from 'es-toolkit/promise';

import { PrinterError, type ReceiptPrinter } from '@/device/receipt-printer';
import { untilAborted } from '@/device/until-aborted';

import { isOn, receive } from '../tray/store';
import { createCanvas } from './canvas';
import { decodeEscPos, type Printout } from './escpos-decoder';

const PRINTERS = [
  { id: '02:00:00:00:00:58', name: 'POS-58', headDots: 384 },
  { id: '02:00:00:00:00:80', name: 'POS-80', headDots: 576 },
];
const STEPS = 10;
const STEP_MS = 60;

function requireBluetooth() {
  if (isOn('denyBluetooth')) throw new PrinterError('denied');
  if (isOn('bluetoothOff')) throw new PrinterError('bluetoothOff');
}

function drawPaper({ width, height, dots }: Printout): Promise<Blob> {
  const paper = new ImageData(width, height);
  paper.data.fill(255);
  dots.forEach((dot, index) => paper.data.fill(dot ? 0 : 255, index * 4, index * 4 + 3));
  const context = createCanvas(width, height);
  context.putImageData(paper, 0, 0);
  return context.canvas.convertToBlob();
}

export const receiptPrinter: ReceiptPrinter = {
  async scan(onFound, signal) {
    requireBluetooth();
    for (const { id, name } of PRINTERS) {
      await delay(STEP_MS);
      if (!signal.aborted && !isOn('printerOff')) onFound({ id, name });
    }
    await untilAborted(signal);
  },

  async send(printerId, bytes, { signal, onProgress }) {
    requireBluetooth();
    const printer = PRINTERS.find(({ id }) => id === printerId);
    if (!printer || isOn('printerOff')) throw new PrinterError('notConnected');
    for (let step = 1; step <= STEPS; step++) {
      await delay(STEP_MS);
      if (signal.aborted || isOn('printerOff')) throw new PrinterError('interrupted');
      onProgress(step / STEPS);
    }
    const printout = decodeEscPos(bytes, printer.headDots);
    const { width, height } = printout;
    const url = URL.createObjectURL(await drawPaper(printout));
    receive({ kind: 'receipt', printer: printer.name, width, height, url });
  },
};
