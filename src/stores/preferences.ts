import type { Locale } from '@bakinama/core/format';
import { defaultSettings } from '@bakinama/core/records';
import { create } from 'zustand';

import type { KeyValueStorage } from '@/device/devices';

/** Choices that belong to this phone, and that hold before anyone has signed in. */
interface Preferences {
  locale: Locale;
  /** The user changed `locale`, and the account's settings do not say so yet. */
  isLocaleUnsaved: boolean;
  hideAmounts: boolean;
}

const STORAGE_KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({
  locale: { language: defaultSettings.language, digitStyle: defaultSettings.digitStyle },
  isLocaleUnsaved: false,
  hideAmounts: false,
}));

export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  const stored = await storage.get(STORAGE_KEY);
  if (stored) usePreferences.setState(JSON.parse(stored) as Preferences);
  usePreferences.subscribe((preferences) => {
    // On a full disk the choice still holds for this run.
    storage.set(STORAGE_KEY, JSON.stringify(preferences)).catch(() => undefined);
  });
}

export function chooseLocale(choice: Partial<Locale>): void {
  usePreferences.setState(({ locale }) => ({
    locale: { ...locale, ...choice },
    isLocaleUnsaved: true,
  }));
}

export function toggleAmounts(): void {
  usePreferences.setState(({ hideAmounts }) => ({ hideAmounts: !hideAmounts }));
}
