import 'intl-pluralrules';

import { createFormatter, type Formatter, type Locale } from '@bakinama/core/format';
import { mapValues } from 'es-toolkit/object';
import { createInstance, type i18n, type ParseKeys, type TFunction } from 'i18next';

import type { Catalog } from './catalog';
import { catalogs } from './messages';

type English<Area> = { [Key in keyof Area]: Area[Key] extends { en: infer Text } ? Text : never };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Area in keyof typeof catalogs]: English<(typeof catalogs)[Area]> };
    };
  }
}

export type MessageKey = ParseKeys;

/** How to say things to this user: their language's messages and their digits. */
export interface Wording {
  locale: Locale;
  t: TFunction;
  format: Formatter;
  i18n: i18n;
}

export function createWording(locale: Locale): Wording {
  const { language } = locale;
  const format = createFormatter(locale);
  const translation = mapValues(catalogs, (area: Catalog) =>
    mapValues(area, (text) => text[language]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React and the document builder escape what they show.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', format.number);
  return { locale, t: i18n.t, format, i18n };
}

/** Marks a schema's error message as the key of a translation. */
export function messageKey(key: MessageKey): string {
  return key;
}
