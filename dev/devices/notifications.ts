import { partition } from 'es-toolkit/array';

import type { Notifications, Permission, PlannedNotification } from '@/device/devices';

import { isOn, trayStore } from '../tray/store';

const MAX_SCHEDULED = 64;
const LONGEST_WAIT_MS = 60 * 60 * 1000;

let alarm: ReturnType<typeof setTimeout> | undefined;

function permission(): Permission {
  if (!trayStore.getState().askedForNotifications) return 'askable';
  return isOn('denyNotifications') ? 'blocked' : 'granted';
}

/** Without permission a phone takes a notification and shows nothing. */
function show(due: PlannedNotification[]) {
  if (permission() !== 'granted') return;
  trayStore.setState(({ shown }) => ({ shown: [...due, ...shown] }));
}

/** Shows the notifications whose time has come, and waits for the next. */
export function runAlarms(): void {
  const now = Date.now();
  const [due, scheduled] = partition(trayStore.getState().scheduled, ({ fireAt }) => fireAt <= now);
  trayStore.setState({ scheduled });
  show(due);
  clearTimeout(alarm);
  const waits = scheduled.map(({ fireAt }) => fireAt - now);
  alarm = setTimeout(runAlarms, Math.min(LONGEST_WAIT_MS, ...waits));
}

/** What a battery saver does. */
export function dropAlarms(): void {
  trayStore.setState({ scheduled: [] });
}

const tapListeners = new Set<() => void>();

function deliverTap() {
  if (!trayStore.getState().tapPending || tapListeners.size === 0) return;
  trayStore.setState({ tapPending: false });
  for (const listener of tapListeners) listener();
}

export function tapNotification({ coldStart }: { coldStart: boolean }): void {
  trayStore.setState({ tapPending: true, shown: [] });
  if (coldStart) window.location.assign('/');
  else deliverTap();
}

export const notifications: Notifications = {
  permission: async () => permission(),

  async requestPermission() {
    trayStore.setState({ askedForNotifications: true });
    return permission();
  },

  async replaceAll(planned) {
    dropAlarms();
    if (planned.length > MAX_SCHEDULED) {
      throw new Error(`iOS holds ${MAX_SCHEDULED} notifications, not ${planned.length}`);
    }
    const past = planned.find(({ fireAt }) => fireAt <= Date.now());
    if (past) throw new Error(`The notification "${past.id}" is in the past`);
    trayStore.setState({ scheduled: planned });
    runAlarms();
  },

  showNow: async (content) => show([{ ...content, id: crypto.randomUUID(), fireAt: Date.now() }]),

  onTap(listener) {
    tapListeners.add(listener);
    deliverTap();
    return () => void tapListeners.delete(listener);
  },
};
