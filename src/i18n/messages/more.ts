import type { Catalog } from '../catalog';

export const more = {
  reminderTime: { bn: 'মনে করানোর সময়', en: 'Reminder time' },
  around: { bn: '{{time}}-এর দিকে', en: 'Around {{time}}' },
  smsTemplate: { bn: 'তাগাদার এসএমএস', en: 'SMS template' },
  printer: { bn: 'থার্মাল প্রিন্টার', en: 'Thermal printer' },
  download: { bn: 'সব হিসাব নামান', en: 'Download all records' },
  languageAndDigits: { bn: 'ভাষা ও সংখ্যা', en: 'Language and digits' },
  settings: { bn: 'সেটিংস', en: 'Settings' },
} as const satisfies Catalog;
