import type { Catalog } from '../catalog';

export const backup = {
  title: { bn: 'ব্যাকআপ', en: 'Backup status' },
  pending: { bn: '{{count, number}}টি ব্যাকআপ হয়নি', en: '{{count, number}} pending' },
  nothingPending: { bn: 'সব ব্যাকআপ হয়েছে', en: 'Everything is backed up' },
  lastSync: { bn: 'শেষ ব্যাকআপ: {{when}}', en: 'Last sync: {{when}}' },
  neverSynced: { bn: 'এখনো ব্যাকআপ হয়নি', en: 'Not synced yet' },
  syncNow: { bn: 'এখনই ব্যাকআপ করুন', en: 'Sync now' },
  offline: {
    bn: 'নেট নেই, হিসাব ফোনে আছে',
    en: 'You are offline. Your records are on this phone.',
  },
  serverTrouble: {
    bn: 'সার্ভারে সমস্যা হচ্ছে। হিসাব ফোনে আছে, একটু পরে নিজেই আবার চেষ্টা হবে।',
    en: 'The server is having trouble. Your records are on this phone, and we will try again soon.',
  },
  phoneTrouble: {
    bn: 'ফোনে লেখা যাচ্ছে না। ফোনে জায়গা আছে কি না দেখুন।',
    en: 'The phone could not store the changes. Check that it has free space.',
  },
  needsSignIn: {
    bn: 'আবার সাইন ইন না করা পর্যন্ত ব্যাকআপ হবে না।',
    en: 'Nothing is backed up until you sign in again.',
  },
  unsentPhotos_one: {
    bn: '{{count, number}}টি ছবি এখনো ব্যাকআপ হয়নি',
    en: '{{count, number}} photo is not backed up yet',
  },
  unsentPhotos_other: {
    bn: '{{count, number}}টি ছবি এখনো ব্যাকআপ হয়নি',
    en: '{{count, number}} photos are not backed up yet',
  },
  clockAhead: {
    bn: 'ফোনের ঘড়ি এগিয়ে আছে। ফোনের সেটিংসে তারিখ ও সময় ঠিক করুন, নইলে লেনদেনে ভুল তারিখ বসবে।',
    en: 'This phone’s clock is ahead. Correct its date and time, or entries will get the wrong date.',
  },
  clockBehind: {
    bn: 'ফোনের ঘড়ি পিছিয়ে আছে। ফোনের সেটিংসে তারিখ ও সময় ঠিক করুন, নইলে লেনদেনে ভুল তারিখ বসবে।',
    en: 'This phone’s clock is behind. Correct its date and time, or entries will get the wrong date.',
  },
  matched: {
    bn: 'ফোন আর ব্যাকআপের হিসাব মিলেছে ({{when}})',
    en: 'The phone and the backup match ({{when}})',
  },
  repaired: {
    bn: 'ফোন আর ব্যাকআপে গরমিল ছিল, ঠিক করা হয়েছে ({{when}})',
    en: 'The phone and the backup differed, and were repaired ({{when}})',
  },
  differs: {
    bn: 'ফোন আর ব্যাকআপ এখনো মেলেনি ({{when}})। সাইন আউট না করে আবার ব্যাকআপ করুন।',
    en: 'The phone and the backup still differ ({{when}}). Stay signed in and sync again.',
  },
  difference: {
    bn: 'ফোনে {{onPhone, number}}টি, ব্যাকআপে {{onServer, number}}টি',
    en: '{{onPhone, number}} on the phone, {{onServer, number}} in the backup',
  },
  refusedTitle: { bn: 'সার্ভার যেগুলো নেয়নি', en: 'Refused by the server' },
  create: { bn: 'নতুন: {{what}}', en: 'New: {{what}}' },
  edit: { bn: 'বদল: {{what}}', en: 'Edited: {{what}}' },
  delete: { bn: 'মোছা: {{what}}', en: 'Deleted: {{what}}' },
  invalid: { bn: 'এর একটি তথ্য সার্ভার নেয়নি।', en: 'The server did not accept one of its details.' },
  invalidField: {
    bn: 'সার্ভার এই ঘরটি নেয়নি: {{field}}।',
    en: 'The server did not accept this field: {{field}}.',
  },
  missingRow: { bn: 'এটি ব্যাকআপে খুঁজে পাওয়া যায়নি।', en: 'It was not found in the backup.' },
  missingParent: {
    bn: 'এটি যে নাম বা খাতার, তা ব্যাকআপে নেই।',
    en: 'The contact or book that it belongs to is not in the backup.',
  },
  tooLarge: { bn: 'এটি পাঠানোর জন্য অনেক বড়।', en: 'It is too large to send.' },
  stillCounts: { bn: 'ফোনের হিসাবে এটি ধরা আছে।', en: 'It still counts on this phone.' },
  waiting: {
    bn: 'এর জন্য আরও {{count, number}}টি আটকে আছে।',
    en: '{{count, number}} more waiting behind it.',
  },
  correct: { bn: 'ঠিক করুন', en: 'Correct' },
  resend: { bn: 'আবার পাঠান', en: 'Resend' },
  discardTitle: { bn: 'এটি বাদ দেবেন?', en: 'Discard this?' },
  discardMessage: {
    bn: 'ফোনের হিসাব এই কাজের আগের মতো হয়ে যাবে।',
    en: 'The records on this phone go back to how they were before it.',
  },
  discardDependents: {
    bn: 'এর সঙ্গে পরের আরও {{count, number}}টি কাজ বাদ যাবে।',
    en: 'Later actions that depend on it go too: {{count, number}}.',
  },
  lostTitle: { bn: 'অন্য ফোনে পরে বদলানো হয়েছে', en: 'Changed later on another phone' },
  lostValue: { bn: 'এই ফোনে ছিল: {{value}}', en: 'On this phone: {{value}}' },
  keptValue: { bn: 'এখন আছে: {{value}}', en: 'Kept: {{value}}' },
  dismiss: { bn: 'ঠিক আছে', en: 'Got it' },
  empty: { bn: 'ফাঁকা', en: 'Empty' },
  yes: { bn: 'হ্যাঁ', en: 'Yes' },
  no: { bn: 'না', en: 'No' },
  User: { bn: 'সেটিংস', en: 'Settings' },
  Shop: { bn: 'দোকান', en: 'Shop' },
  Book: { bn: 'খাতা', en: 'Book' },
  Contact: { bn: 'নাম', en: 'Contact' },
  Product: { bn: 'পণ্য', en: 'Product' },
  Invoice: { bn: 'চালান', en: 'Invoice' },
  LedgerEntry: { bn: 'লেনদেন', en: 'Entry' },
  EntryEdit: { bn: 'লেনদেনের বদল', en: 'Entry history' },
  CashEntry: { bn: 'আয়-খরচ', en: 'Cash entry' },
  StockMove: { bn: 'স্টকের বদল', en: 'Stock change' },
  fieldPhoto: { bn: 'ছবি', en: 'Photo' },
  fieldKind: { bn: 'ধরন', en: 'Kind' },
  fieldDeleted: { bn: 'মোছা', en: 'Deleted' },
  fieldOther: { bn: 'অন্য তথ্য', en: 'Other detail' },
  restoring: { bn: 'আপনার হিসাব আনা হচ্ছে', en: 'Bringing back your records' },
  restoreProgress: {
    bn: '{{total, number}}টির মধ্যে {{rows, number}}টি এসেছে',
    en: '{{rows, number}} of {{total, number}} received',
  },
  restorePaused: {
    bn: 'হিসাব আনা থেমে আছে। নেট পেলে যেখানে থেমেছে সেখান থেকেই চলবে।',
    en: 'This has paused. It carries on from here once the server can be reached.',
  },
} as const satisfies Catalog;
