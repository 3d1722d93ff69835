import type { Catalog } from '../catalog';

export const books = {
  ledger: { bn: 'বাকির খাতা', en: 'Credit book' },
  cash: { bn: 'দোকানের ক্যাশ', en: 'Shop cash' },
  personal: { bn: 'ব্যক্তিগত হিসাব', en: 'Personal book' },
} as const satisfies Catalog;
