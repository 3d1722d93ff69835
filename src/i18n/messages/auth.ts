import type { Catalog } from '../catalog';

export const auth = {
  title: { bn: 'স্বাগতম', en: 'Welcome' },
  tagline: { bn: 'বাকি আর ক্যাশের সহজ খাতা', en: 'The simple book for credit and cash' },
  promise: { bn: 'নেট ছাড়াও চলে, নেট পেলেই ব্যাকআপ হয়', en: 'Works offline, backs up when online' },
  phoneHint: { bn: 'এই নম্বরে SMS-এ একটি কোড যাবে', en: 'We will text a code to this number' },
  sendCode: { bn: 'কোড পাঠান', en: 'Send code' },
  codeTitle: { bn: 'কোডটি লিখুন', en: 'Enter the code' },
  codeSentTo: {
    bn: '{{phone}} নম্বরে SMS-এ কোড পাঠানো হয়েছে।',
    en: 'We sent a code by SMS to {{phone}}.',
  },
  code: { bn: 'কোড', en: 'Code' },
  signIn: { bn: 'সাইন ইন করুন', en: 'Sign in' },
  resend: { bn: 'আবার কোড পাঠান', en: 'Send a new code' },
  resendIn: {
    bn: 'নতুন কোড {{seconds, number}} সেকেন্ড পরে',
    en: 'New code in {{seconds, number}} s',
  },
  changeNumber: { bn: 'নম্বর বদলান', en: 'Change number' },
  expired: {
    bn: 'ব্যাকআপ চালু রাখতে আবার সাইন ইন করুন। আপনার সব হিসাব এই ফোনে আছে।',
    en: 'Sign in again to keep backing up. All your records are still on this phone.',
  },
  accountDeleted: {
    bn: 'অ্যাকাউন্টটি অন্য ফোন থেকে মুছে ফেলা হয়েছে। এই নম্বরে আবার সাইন ইন করলে এই ফোনের হিসাবও মুছে যাবে।',
    en: 'This account was deleted on another phone. Signing in again with its number erases the records on this phone too.',
  },
  continueOffline: { bn: 'আপাতত ব্যাকআপ ছাড়া চালাই', en: 'Carry on offline' },
  offline: {
    bn: 'নেট পাওয়া যাচ্ছে না। নেট চালু করে আবার চেষ্টা করুন।',
    en: 'There is no connection. Check your network and try again.',
  },
  wrongCode: {
    bn: 'কোডটি ভুল, অথবা এর মেয়াদ শেষ। আবার দেখুন বা নতুন কোড নিন।',
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  notMobile: {
    bn: 'এই নম্বরে কোড পাঠানো যায় না। বাংলাদেশের মোবাইল নম্বর দিন।',
    en: 'A code cannot be sent to this number. Use a Bangladeshi mobile.',
  },
  gatewayFailed: {
    bn: 'SMS পাঠানো যায়নি। একটু পরে আবার চেষ্টা করুন।',
    en: 'The SMS could not be sent. Try again in a moment.',
  },
  serverTrouble: {
    bn: 'সার্ভারে সমস্যা হচ্ছে। একটু পরে আবার চেষ্টা করুন।',
    en: 'The server is having trouble. Try again in a moment.',
  },
  waitMinutes_one: {
    bn: 'অনেকবার চেষ্টা হয়েছে। {{count, number}} মিনিট পরে আবার চেষ্টা করুন।',
    en: 'Too many tries. Try again in {{count, number}} minute.',
  },
  waitMinutes_other: {
    bn: 'অনেকবার চেষ্টা হয়েছে। {{count, number}} মিনিট পরে আবার চেষ্টা করুন।',
    en: 'Too many tries. Try again in {{count, number}} minutes.',
  },
  waitHours: {
    bn: 'অনেকবার চেষ্টা হয়েছে। {{hours, number}} ঘণ্টা পরে আবার চেষ্টা করুন।',
    en: 'Too many tries. Try again in {{hours, number}} hours.',
  },
} as const satisfies Catalog;
