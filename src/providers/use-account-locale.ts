import type { Settings } from '@bakinama/core/records';
import { useEffect } from 'react';

import { updateSettings } from '@/data/settings';
import type { Store } from '@/data/store/store';
import { usePreferences } from '@/stores/preferences';

/** Saves a language chosen on this phone to the account, and otherwise follows the account's. */
export function useAccountLocale(store: Store | undefined, settings: Settings | undefined): void {
  const locale = usePreferences((preferences) => preferences.locale);
  const isUnsaved = usePreferences((preferences) => preferences.isLocaleUnsaved);

  useEffect(() => {
    if (!store || !settings) return;
    const { language, digitStyle } = settings;
    if (language === locale.language && digitStyle === locale.digitStyle) {
      if (isUnsaved) usePreferences.setState({ isLocaleUnsaved: false });
    } else if (isUnsaved) {
      // If this fails the choice stays unsaved, and is tried again at the next start.
      updateSettings(store, locale).catch(() => undefined);
    } else {
      usePreferences.setState({ locale: { language, digitStyle } });
    }
  }, [store, settings, locale, isUnsaved]);
}
