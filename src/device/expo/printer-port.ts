import { fromByteArray } from 'base64-js';
import { delay } from 'es-toolkit/promise';
import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_CHUNK_BYTES = 100;
const PACKET_HEADER_BYTES = 3;
/** A write without response returns at once, so a pause keeps the printer's buffer from flooding. */
const UNANSWERED_WRITE_MS = 20;

/** Where most printers take their bytes, the commonest first. */
const USUAL_CHARACTERISTICS = [
  '00002af1-0000-1000-8000-00805f9b34fb',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
];
/** Bluetooth's own services. What is writable there is a setting, such as the device's name. */
const STANDARD_SERVICE = /^0000180[01a]-/;

export interface PrinterPort {
  /** The printer cuts a longer write. */
  chunkBytes: number;
  write(chunk: Uint8Array): Promise<void>;
}

async function findInput(device: Device): Promise<Characteristic> {
  await device.discoverAllServicesAndCharacteristics();
  const services = (await device.services()).filter(({ uuid }) => !STANDARD_SERVICE.test(uuid));
  const writable = (await Promise.all(services.map((service) => service.characteristics())))
    .flat()
    .filter((each) => each.isWritableWithResponse || each.isWritableWithoutResponse);
  const usual = USUAL_CHARACTERISTICS.flatMap((id) => writable.filter(({ uuid }) => uuid === id));
  const input = usual[0] ?? writable[0];
  if (!input) throw new Error('The device takes no data');
  return input;
}

export async function connectPrinter(manager: BleManager, printerId: string): Promise<PrinterPort> {
  const device = await manager.connectToDevice(printerId, { timeout: CONNECT_TIMEOUT_MS });
  const input = await findInput(device);
  // A printer that refuses larger packets still takes the smallest.
  const { mtu } = await device
    .requestMTU(MAX_CHUNK_BYTES + PACKET_HEADER_BYTES)
    .catch(() => device);

  return {
    chunkBytes: Math.min(mtu - PACKET_HEADER_BYTES, MAX_CHUNK_BYTES),
    async write(chunk) {
      if (input.isWritableWithResponse) {
        await input.writeWithResponse(fromByteArray(chunk));
      } else {
        await input.writeWithoutResponse(fromByteArray(chunk));
        await delay(UNANSWERED_WRITE_MS);
      }
    },
  };
}
