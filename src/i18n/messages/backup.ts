import type { Catalog } from '../catalog';

export const backup = {
  pending: { bn: '{{count, number}}টি ব্যাকআপ হয়নি', en: '{{count, number}} pending' },
  nothingPending: { bn: 'সব ব্যাকআপ হয়েছে', en: 'Everything is backed up' },
  restoring: { bn: 'আপনার হিসাব আনা হচ্ছে', en: 'Bringing back your records' },
} as const satisfies Catalog;
