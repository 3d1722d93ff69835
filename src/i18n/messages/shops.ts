import type { Catalog } from '../catalog';

export const shops = {
  firstTitle: { bn: 'আপনার খাতা খুলুন', en: 'Set up your book' },
  use: { bn: 'কিসের হিসাব রাখবেন', en: 'What the book is for' },
  forShop: { bn: 'দোকানের জন্য', en: 'For a shop' },
  personalOnly: { bn: 'শুধু নিজের হিসাব', en: 'Personal use only' },
  personalHint: {
    bn: 'ধার-দেনা আর নিজের আয়-খরচের হিসাব রাখুন।',
    en: 'Keep track of loans, and of your own income and spending.',
  },
  yourName: { bn: 'আপনার নাম', en: 'Your name' },
  startBook: { bn: 'হিসাব শুরু করুন', en: 'Start my book' },
  create: { bn: 'দোকান খুলুন', en: 'Create shop' },
  name: { bn: 'দোকানের নাম', en: 'Shop name' },
  type: { bn: 'কিসের দোকান', en: 'Type of shop' },
  grocery: { bn: 'মুদি', en: 'Grocery' },
  pharmacy: { bn: 'ওষুধ', en: 'Pharmacy' },
  clothing: { bn: 'কাপড়', en: 'Clothing' },
  hardware: { bn: 'হার্ডওয়্যার', en: 'Hardware' },
  food: { bn: 'চা ও খাবার', en: 'Tea and food' },
  wholesale: { bn: 'পাইকারি', en: 'Wholesale' },
  other: { bn: 'অন্যান্য', en: 'Other' },
} as const satisfies Catalog;
