import type { Formatter } from '@bakinama/core/format';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { createWording, type Wording } from '@/i18n/wording';
import { usePreferences } from '@/stores/preferences';

import { createRequiredContext } from './required-context';

const [WordingContext, useCurrentWording] = createRequiredContext<Wording>('wording');

export function WordingProvider({ children }: PropsWithChildren) {
  const locale = usePreferences((preferences) => preferences.locale);
  const wording = useMemo(() => createWording(locale), [locale]);
  return (
    <I18nextProvider i18n={wording.i18n}>
      <WordingContext value={wording}>{children}</WordingContext>
    </I18nextProvider>
  );
}

export function useWording(): Wording {
  const wording = useCurrentWording();
  const { t } = useTranslation();
  return useMemo(() => ({ ...wording, t }), [wording, t]);
}

export function useFormat(): Formatter {
  return useCurrentWording().format;
}
