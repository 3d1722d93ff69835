import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PlannedNotification } from '@/device/devices';

export const SWITCH_LABELS = {
  offline: 'Offline',
  diskFull: 'Disk full',
  storageStalls: 'Storage stalls',
  storageFails: 'Storage fails',
  noSmsApp: 'No SMS app',
  printerOff: 'Printer off',
  bluetoothOff: 'Bluetooth off',
  cameraEndsApp: 'Camera ends app',
  denyCamera: 'Deny camera',
  denyGallery: 'Deny gallery',
  denyContacts: 'Deny contacts',
  denyNotifications: 'Deny notifications',
  denyBluetooth: 'Deny Bluetooth',
} as const;

export type Switch = keyof typeof SWITCH_LABELS;

/** Something that the app handed to the phone. */
export type Received =
  | { kind: 'sms'; phone: string; text: string }
  | { kind: 'sharedText'; text: string }
  | { kind: 'call'; phone: string }
  | { kind: 'pdf'; action: 'shared' | 'printed'; fileName: string; url: string; htmlUrl: string }
  | { kind: 'receipt'; printer: string; width: number; height: number; url: string }
  | { kind: 'settings' };

/** A text message that the server sent. */
export interface ServerSms {
  to: string;
  text: string;
}

interface TrayState {
  switches: Partial<Record<Switch, boolean>>;
  /** The index of the phone book entry that is picked next. −1 cancels the picker. */
  nextContact: number;
  askedForNotifications: boolean;
  scheduled: PlannedNotification[];
  shown: PlannedNotification[];
  tapPending: boolean;
  photoPending: boolean;
  /** Newest first, as is `serverSms`. */
  received: Received[];
  serverSms: ServerSms[];
  freshCode: string | undefined;
}

/** The state of the stand-in phone. What it received is forgotten on reload; the rest is kept. */
export const trayStore = createStore<TrayState>()(
  persist(
    (): TrayState => ({
      switches: {},
      nextContact: 0,
      askedForNotifications: false,
      scheduled: [],
      shown: [],
      tapPending: false,
      photoPending: false,
      received: [],
      serverSms: [],
      freshCode: undefined,
    }),
    {
      name: 'dev-tray',
      partialize: (state) => omit(state, ['received', 'serverSms', 'freshCode']),
    },
  ),
);

export function isOn(name: Switch): boolean {
  return trayStore.getState().switches[name] === true;
}

export function setSwitch(name: Switch, on: boolean): void {
  trayStore.setState(({ switches }) => ({ switches: { ...switches, [name]: on } }));
}

export function receive(item: Received): void {
  trayStore.setState(({ received }) => ({ received: [item, ...received] }));
}
