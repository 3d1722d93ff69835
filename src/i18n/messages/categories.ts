import type { Catalog } from '../catalog';

export const categories = {
  sale: { bn: 'বিক্রি', en: 'Sale' },
  purchase: { bn: 'মাল কেনা', en: 'Purchase' },
  service: { bn: 'মজুরি ও কমিশন', en: 'Fees and commission' },
  rent: { bn: 'ভাড়া', en: 'Rent' },
  wages: { bn: 'কর্মচারীর বেতন', en: 'Wages' },
  bills: { bn: 'বিদ্যুৎ ও বিল', en: 'Bills' },
  transport: { bn: 'যাতায়াত', en: 'Transport' },
  snacks: { bn: 'চা-নাস্তা', en: 'Tea and snacks' },
  salary: { bn: 'বেতন', en: 'Salary' },
  business: { bn: 'ব্যবসা', en: 'Business' },
  remittance: { bn: 'বিদেশের টাকা', en: 'Remittance' },
  gift: { bn: 'উপহার', en: 'Gift' },
  groceries: { bn: 'বাজার', en: 'Groceries' },
  health: { bn: 'চিকিৎসা', en: 'Health' },
  education: { bn: 'পড়াশোনা', en: 'Education' },
  mobile: { bn: 'মোবাইল খরচ', en: 'Mobile' },
  other: { bn: 'অন্যান্য', en: 'Other' },
} as const satisfies Catalog;
