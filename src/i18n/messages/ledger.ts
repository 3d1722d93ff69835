import type { Catalog } from '../catalog';

export const ledger = {
  personalAbout: { bn: 'আত্মীয়-বন্ধুর ধার-দেনা', en: 'Loans with family and friends' },
  switchShop: { bn: 'অন্য দোকানে যান', en: 'Switch shop' },
  totals: { bn: 'হিসাব', en: 'Totals' },
  pdf: { bn: 'পিডিএফ', en: 'PDF' },
  hideAmounts: { bn: 'টাকার অঙ্ক লুকান', en: 'Hide amounts' },
  showAmounts: { bn: 'টাকার অঙ্ক দেখান', en: 'Show amounts' },

  search: { bn: 'নাম, নম্বর বা লেনদেন', en: 'Name, number or entry' },
  closeSearch: { bn: 'খোঁজা বন্ধ করুন', en: 'Close search' },
  entries: { bn: 'লেনদেন', en: 'Entries' },

  sort: { bn: 'তালিকা সাজান', en: 'Sort the list' },
  recentFirst: { bn: 'শেষ লেনদেন আগে', en: 'Most recent first' },
  nameFirst: { bn: 'নাম অনুযায়ী', en: 'By name' },
  balanceFirst: { bn: 'বেশি টাকা আগে', en: 'Largest balance first' },

  filter: { bn: 'কাদের দেখবেন', en: 'Who to show' },
  all: { bn: 'সবাই', en: 'All' },
  owesMe: { bn: 'পাবো', en: 'Owes me' },
  iOwe: { bn: 'দেবো', en: 'I owe' },
  overdue: { bn: 'তারিখ পার', en: 'Overdue' },
  archived: { bn: 'সরিয়ে রাখা', en: 'Archived' },
  people_one: { bn: '{{count, number}} জন', en: '{{count, number}} person' },
  people_other: { bn: '{{count, number}} জন', en: '{{count, number}} people' },

  noCustomers: { bn: 'এখনো কোনো কাস্টমার নেই', en: 'No customers yet' },
  startShop: {
    bn: 'নাম আর আগের বাকি লিখে কাগজের খাতা এখানে তুলে নিন।',
    en: 'Move your paper book over: a name and what they owe is enough.',
  },
  nobody: { bn: 'এখনো কারও হিসাব নেই', en: 'Nobody here yet' },
  startPersonal: {
    bn: 'কাকে ধার দিলেন, কার কাছ থেকে নিলেন, লিখে রাখুন।',
    en: 'Note who you lent to, and who you borrowed from.',
  },
  owesMeNone: { bn: 'তালিকার কারও কাছে পাওনা নেই', en: 'Nobody in the list owes you' },
  iOweNone: { bn: 'তালিকার কারও কাছে দেনা নেই', en: 'You owe nobody in the list' },
  overdueNone: { bn: 'কারও তারিখ পার হয়নি', en: 'Nobody is overdue' },
  archivedNone: { bn: 'কাউকে সরিয়ে রাখা হয়নি', en: 'Nobody is archived' },
} as const satisfies Catalog;
