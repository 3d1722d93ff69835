import type { Catalog } from '../catalog';

export const more = {
  reminderTime: { bn: 'মনে করানোর সময়', en: 'Reminder time' },
  download: { bn: 'সব হিসাব নামান', en: 'Download all records' },
  languageAndDigits: { bn: 'ভাষা ও সংখ্যা', en: 'Language and digits' },
  settings: { bn: 'সেটিংস', en: 'Settings' },
} as const satisfies Catalog;
