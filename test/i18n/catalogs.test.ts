import { catalogs } from '@/i18n/messages';
import { problemLimits } from '@/i18n/messages/problems';
import { createWording } from '@/i18n/wording';

const messages = Object.entries(catalogs).flatMap(([area, catalog]) =>
  Object.entries(catalog).map(([name, texts]) => ({ key: `${area}.${name}`, ...texts })),
);

/** i18next's `{{name}}`, and the `{name}` of an SMS template. */
const PLACEHOLDER = /\{\{.+?\}\}|\{\w+\}/g;

const placeholdersOf = (text) => [...new Set(text.match(PLACEHOLDER))].sort().join();
const wordsOf = (text) => text.replace(PLACEHOLDER, '');
const inEither =
  (isFaulty) =>
  ({ bn, en }) =>
    isFaulty(bn) || isFaulty(en);

test.each([
  ['is blank', inEither((text) => text.trim() === '')],
  [
    'has other placeholders in the other language',
    ({ bn, en }) => placeholdersOf(bn) !== placeholdersOf(en),
  ],
  [
    'holds a digit, which would ignore the digit setting',
    inEither((text) => /[\d০-৯]/.test(wordsOf(text))),
  ],
  ['holds an unformatted count', inEither((text) => /\{\{\s*\w*count\s*\}\}/i.test(text))],
  ['is Latin alone in Bengali', ({ bn }) => /[a-z]/i.test(wordsOf(bn)) && !/[অ-হ]/.test(bn)],
  [
    'about backup uses the money words বাকি or জমা',
    ({ key, bn }) =>
      (key.startsWith('backup.') || bn.includes('ব্যাকআপ')) && /বাকি(?!নামা)|জমা/.test(bn),
  ],
  [
    'lacks its other plural form',
    ({ key }) =>
      ['_one', '_other'].some(
        (form) => !messages.some((each) => each.key === key.replace(/_(one|other)$/, form)),
      ),
  ],
])('no message %s', (_fault, isFaulty) => {
  expect(messages.length).toBeGreaterThan(100);
  expect(messages.filter(isFaulty)).toEqual([]);
});

test('a field’s error is given every limit that it names', () => {
  const { t } = createWording({ language: 'bn', digitStyle: 'bn' });
  const errors = Object.keys(catalogs.problems).map((name) => t(`problems.${name}`, problemLimits));
  expect(errors.filter((text) => /[{\d]|NaN/.test(text))).toEqual([]);
});

test.each([
  ['bn', 'bn', '১,২৫০ জন'],
  ['bn', 'latin', '1,250 জন'],
  ['en', 'bn', '১,২৫০ people'],
])('a count in %s with %s digits reads %s', (language, digitStyle, text) => {
  expect(createWording({ language, digitStyle }).t('ledger.people', { count: 1250 })).toBe(text);
});
