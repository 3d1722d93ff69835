import type { Devices } from '@/device/devices';
import { crypto } from '@/device/expo/crypto';

import { receive, setSwitch, trayStore } from '../tray/store';
import { routeBackButton } from './back-button';
import { camera } from './camera';
import { messenger } from './messenger';
import { network } from './network';
import { dropAlarms, notifications, runAlarms, tapNotification } from './notifications';
import { pdfs } from './pdfs';
import { phoneBook } from './phone-book';
import { photoFiles } from './photo-files';
import { receiptPrinter } from './receipt-printer';
import { databases, preferences, secrets } from './storage';

/** Starts the browser's stand-in for a phone. Browser tests steer it through `window.devTray`. */
export function createDevDevices(): Devices {
  Object.assign(window, { devTray: { ...trayStore, setSwitch, dropAlarms, tapNotification } });
  runAlarms();
  routeBackButton();
  return {
    network,
    databases,
    preferences,
    secrets,
    crypto,
    camera,
    photoFiles,
    phoneBook,
    notifications,
    messenger,
    pdfs,
    receiptPrinter,
    system: { openSettings: async () => receive({ kind: 'settings' }), vibrate: () => undefined },
  };
}
