import type { Formatter } from '@bakinama/core/format';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { createWording, type Wording } from '@/i18n/wording';
import { usePreferences } from '@/stores/preferences';

import { createRequiredContext } from './required-context';

const [WordingContext, useWording] = createRequiredContext<Wording>('wording');

export { useWording };

export function WordingProvider({ children }: PropsWithChildren) {
  const locale = usePreferences((preferences) => preferences.locale);
  const wording = useMemo(() => createWording(locale), [locale]);
  // Called once for the whole app: each call copies the i18next instance, too slow for every row.
  const { t } = useTranslation(undefined, { i18n: wording.i18n });
  const value = useMemo(() => ({ ...wording, t }), [wording, t]);
  return <WordingContext value={value}>{children}</WordingContext>;
}

export function useFormat(): Formatter {
  return useWording().format;
}
