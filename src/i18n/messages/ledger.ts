import type { Catalog } from '../catalog';

export const ledger = {
  personalAbout: { bn: 'আত্মীয়-বন্ধুর ধার-দেনা', en: 'Loans with family and friends' },
  switchShop: { bn: 'অন্য দোকানে যান', en: 'Switch shop' },
  totals: { bn: 'মোট হিসাব', en: 'Totals' },
  pdf: { bn: 'সবার হিসাবের PDF', en: 'PDF of all balances' },
  hideAmounts: { bn: 'টাকার অঙ্ক লুকান', en: 'Hide amounts' },
  showAmounts: { bn: 'টাকার অঙ্ক দেখান', en: 'Show amounts' },

  search: { bn: 'নাম, নম্বর, লেনদেন', en: 'Name, phone, note' },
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
  archivedAbout: {
    bn: 'সরিয়ে রাখা হিসাবও মোট টাকায় ধরা আছে।',
    en: 'Archived balances still count in the totals.',
  },
  people_one: { bn: '{{count, number}} জন', en: '{{count, number}} person' },
  people_other: { bn: '{{count, number}} জন', en: '{{count, number}} people' },

  noCustomers: { bn: 'এখনো কোনো কাস্টমার নেই', en: 'No customers yet' },
  startShop: {
    bn: 'খাতা দেখে নাম আর আগের বাকি তুলে নিন।',
    en: 'Start with a name and what they owe you.',
  },
  nobody: { bn: 'এখনো কারও হিসাব নেই', en: 'Nobody here yet' },
  startPersonal: {
    bn: 'ধার দিলে বা নিলে এখানে লিখে রাখুন।',
    en: 'Note what you lend and what you borrow.',
  },
  owesMeNone: { bn: 'তালিকার কারও কাছে পাওনা নেই', en: 'Nobody in the list owes you' },
  iOweNone: { bn: 'তালিকার কারও কাছে দেনা নেই', en: 'You owe nobody in the list' },
  overdueNone: { bn: 'কারও তারিখ পার হয়নি', en: 'Nobody is overdue' },
  archivedNone: { bn: 'কাউকে সরিয়ে রাখা হয়নি', en: 'Nobody is archived' },
} as const satisfies Catalog;
