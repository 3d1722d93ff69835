import { delay } from 'es-toolkit/promise';
import { BleErrorCode, type BleError } from 'react-native-ble-plx';

import { PrinterError, type PrinterProblem, type ReceiptPrinter } from '../receipt-printer';
import { untilAborted } from '../until-aborted';
import { openBluetooth } from './bluetooth';
import { connectPrinter } from './printer-port';

/** Disconnecting drops the packets that are still on their way. */
const DRAIN_MS = 300;

const SCAN_PROBLEMS: Partial<Record<BleErrorCode, PrinterProblem>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.LocationServicesDisabled]: 'denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
};

export const receiptPrinter: ReceiptPrinter = {
  async scan(onFound, signal) {
    const manager = await openBluetooth(signal);
    if (!manager) return;
    const seen = new Set<string>();
    const failure = new Promise<BleError>((fail) => {
      // Unfiltered, because many printers do not advertise their service.
      manager
        .startDeviceScan(null, null, (error, device) => {
          if (error) return fail(error);
          const name = device?.name ?? device?.localName;
          if (!device || !name || seen.has(device.id)) return;
          seen.add(device.id);
          onFound({ id: device.id, name });
        })
        .catch(fail);
    });
    const cause = await Promise.race([failure, untilAborted(signal)]);
    await manager.stopDeviceScan();
    if (cause) throw new PrinterError(SCAN_PROBLEMS[cause.errorCode] ?? 'notConnected', { cause });
  },

  async send(printerId, bytes, { signal, onProgress }) {
    const manager = await openBluetooth(signal);
    if (!manager) throw new PrinterError('interrupted');
    let sent = 0;
    try {
      const { chunkBytes, write } = await connectPrinter(manager, printerId);
      while (sent < bytes.length && !signal.aborted) {
        const chunk = bytes.subarray(sent, sent + chunkBytes);
        await write(chunk);
        sent += chunk.length;
        onProgress(sent / bytes.length);
      }
      await delay(DRAIN_MS);
    } catch (cause) {
      throw new PrinterError(sent === 0 ? 'notConnected' : 'interrupted', { cause });
    } finally {
      // It rejects if the printer has already gone.
      await manager.cancelDeviceConnection(printerId).catch(() => undefined);
    }
    if (sent < bytes.length) throw new PrinterError('interrupted');
  },
};
