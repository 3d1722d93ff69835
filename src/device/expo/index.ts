import type { Devices } from '../devices';
import { camera } from './camera';
import { crypto } from './crypto';
import { databases } from './databases';
import { messenger } from './messenger';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pdfs } from './pdfs';
import { phoneBook } from './phone-book';
import { photoFiles } from './photo-files';
import { receiptPrinter } from './receipt-printer';
import { preferences, secrets } from './storage';
import { system } from './system';

export function createPhoneDevices(apiUrl: string): Devices {
  return {
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    camera,
    crypto,
    databases,
    messenger,
    pdfs,
    phoneBook,
    photoFiles,
    preferences,
    receiptPrinter,
    secrets,
    system,
  };
}
