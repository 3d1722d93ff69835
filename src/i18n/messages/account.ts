import type { Catalog } from '../catalog';

export const account = {
  title: { bn: 'অ্যাকাউন্ট', en: 'Account' },
  signedInAs: { bn: 'এই নম্বরে সাইন ইন করা আছে', en: 'Signed in with this number' },
  signOut: { bn: 'সাইন আউট', en: 'Sign out' },
  signOutTitle: { bn: 'সাইন আউট করবেন?', en: 'Sign out?' },
  signOutSafe: {
    bn: 'সব ব্যাকআপ হয়েছে। এই ফোন থেকে হিসাব সরে যাবে, আবার সাইন ইন করলে ফিরে পাবেন।',
    en: 'Everything is backed up. Your records leave this phone, and come back when you sign in again.',
  },
  unsentActions_one: {
    bn: '{{count, number}}টি কাজ ব্যাকআপ হয়নি।',
    en: '{{count, number}} action is not backed up.',
  },
  unsentActions_other: {
    bn: '{{count, number}}টি কাজ ব্যাকআপ হয়নি।',
    en: '{{count, number}} actions are not backed up.',
  },
  unsentRefused: {
    bn: 'তার {{count, number}}টি সার্ভার নেয়নি।',
    en: 'The server refused {{count, number}}.',
  },
  unsentPhotos_one: {
    bn: '{{count, number}}টি ছবি ব্যাকআপ হয়নি।',
    en: '{{count, number}} photo is not backed up.',
  },
  unsentPhotos_other: {
    bn: '{{count, number}}টি ছবি ব্যাকআপ হয়নি।',
    en: '{{count, number}} photos are not backed up.',
  },
  unsentKept: {
    bn: 'যা ব্যাকআপ হয়নি তা শুধু এই ফোনেই থাকবে। এই নম্বরে আবার সাইন ইন করলে ব্যাকআপ হবে। তার আগে অ্যাপটি মুছবেন না।',
    en: 'What is not backed up stays on this phone only, and is sent when you sign in here again with this number. Do not uninstall the app before then.',
  },
  delete: { bn: 'অ্যাকাউন্ট মুছুন', en: 'Delete account' },
  deleteWarning: {
    bn: 'সব খাতা, লেনদেন আর ছবি ব্যাকআপ ও এই ফোন থেকে চিরতরে মুছে যাবে। আর ফেরানো যাবে না।',
    en: 'Every book, entry and photo is erased from the backup and from this phone. This cannot be undone.',
  },
  downloadFirst: { bn: 'আগে সব হিসাব নামিয়ে নিন', en: 'Download your records first' },
  typeNumber: {
    bn: 'নিশ্চিত করতে আপনার মোবাইল নম্বর লিখুন',
    en: 'Type your mobile number to confirm',
  },
  otherNumber: { bn: 'এটি এই অ্যাকাউন্টের নম্বর নয়', en: 'That is not this account’s number' },
  deleteForever: { bn: 'চিরতরে মুছুন', en: 'Delete for ever' },
  deleteFailed: {
    bn: 'সার্ভার থেকে উত্তর আসেনি, তাই ফোনের কিছু মোছা হয়নি। নেট দেখে আবার চেষ্টা করুন।',
    en: 'The server did not confirm it, so nothing on this phone was erased. Check your network and try again.',
  },
  deleteNeedsSignIn: {
    bn: 'অ্যাকাউন্ট মুছতে আগে আবার সাইন ইন করুন।',
    en: 'Sign in again before deleting the account.',
  },
} as const satisfies Catalog;
