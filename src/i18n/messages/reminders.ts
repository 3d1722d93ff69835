import type { Catalog } from '../catalog';

export const reminders = {
  title: { bn: 'রিমাইন্ডার', en: 'Reminders' },
  channel: { bn: 'টাকার তারিখের রিমাইন্ডার', en: 'Payment date reminders' },
  digestTitle: { bn: 'আজ টাকার তারিখ', en: 'Money due today' },
  others: { bn: 'আরও {{count, number}} জন', en: '{{count, number}} more' },
  allow: { bn: 'চালু করুন', en: 'Allow' },
  off: { bn: 'রিমাইন্ডার বন্ধ', en: 'Reminders are off' },
  blocked: {
    bn: 'ফোনের সেটিংসে আগে নোটিফিকেশন চালু করুন',
    en: "First allow notifications in the phone's settings",
  },
  time: { bn: 'রিমাইন্ডারের সময়', en: 'Reminder time' },
  around: { bn: '{{time}} নাগাদ', en: 'Around {{time}}' },
  explanation: {
    bn: 'যেদিন টাকা পাওয়ার বা দেওয়ার কথা, সেদিন সব খাতা মিলিয়ে একটি নোটিফিকেশন আসবে। ফোন এক ঘণ্টা পর্যন্ত দেরি করতে পারে।',
    en: 'On each day that money is due, you get one notification for all your books. The phone may bring it up to an hour late.',
  },
  earlier: { bn: 'আধা ঘণ্টা আগে', en: 'Half an hour earlier' },
  later: { bn: 'আধা ঘণ্টা পরে', en: 'Half an hour later' },
  sendTest: { bn: 'পরীক্ষা করে দেখুন', en: 'Send a test reminder' },
  testBody: { bn: 'রিমাইন্ডার এভাবেই আসবে।', en: 'This is how your reminders will arrive.' },
  testSent: { bn: 'ফোনের নোটিফিকেশনে দেখুন', en: "Look in the phone's notifications" },
  batteryTitle: { bn: 'রিমাইন্ডার আসছে না?', en: 'Reminders not arriving?' },
  batteryCause: {
    bn: 'শাওমি, স্যামসাং, অপো, ভিভোর মতো ফোন ব্যাটারি বাঁচাতে রিমাইন্ডার আটকে দেয়। ফোনের সেটিংসে বাকিনামার জন্য:',
    en: "Phones such as Xiaomi, Samsung, Oppo and Vivo stop reminders to save battery. In the phone's settings for Bakinama:",
  },
  batteryStep: {
    bn: 'Battery-তে গিয়ে Unrestricted বা No restrictions বেছে নিন।',
    en: 'Under Battery, choose Unrestricted or No restrictions.',
  },
  autostartStep: { bn: 'Autostart থাকলে চালু করুন।', en: 'Turn on Autostart, if it is there.' },
} as const satisfies Catalog;
