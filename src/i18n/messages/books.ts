import type { Catalog } from '../catalog';

export const books = {
  ledger: { bn: 'বাকির খাতা', en: 'Credit book' },
  cash: { bn: 'দোকানের ক্যাশ', en: 'Shop cash' },
  personal: { bn: 'ব্যক্তিগত হিসাব', en: 'Personal book' },
  title: { bn: 'সব খাতা', en: 'Books' },
  ledgerKind: { bn: 'বাকির খাতা', en: 'Ledger' },
  cashKind: { bn: 'ক্যাশের খাতা', en: 'Cash book' },
  personalKind: { bn: 'ব্যক্তিগত খাতা', en: 'Personal' },
  add: { bn: 'নতুন খাতা', en: 'New book' },
  name: { bn: 'খাতার নাম', en: 'Book name' },
  kind: { bn: 'কিসের খাতা', en: 'Kind of book' },
  nameTaken: { bn: 'এই নামে একটি খাতা আছে', en: 'There is already a book with this name' },
  takesInvoices: {
    bn: 'চালানের টাকা এই খাতায় ওঠে, তাই এটি সরানো যায় না।',
    en: 'Invoices post to this book, so it cannot be archived.',
  },
  lastOfKind: {
    bn: 'এই ধরনের একমাত্র খাতা, তাই এটি সরানো যায় না।',
    en: 'It is the only book of its kind, so it cannot be archived.',
  },
  archivedToast: {
    bn: 'খাতাটি সরিয়ে রাখা হয়েছে। এর হিসাব মোছেনি।',
    en: 'The book is archived. Its records are kept.',
  },
  choose: { bn: 'খাতা বাছুন', en: 'Choose a book' },
} as const satisfies Catalog;
