import type { Catalog } from '../catalog';

export const reports = {
  choose: { bn: 'কোন হিসাবের রিপোর্ট?', en: 'Which report?' },
  shopReport: { bn: 'দোকানের রিপোর্ট', en: 'Shop report' },
  personalReport: { bn: 'ব্যক্তিগত রিপোর্ট', en: 'Personal report' },
  sharePdf: { bn: 'PDF শেয়ার', en: 'Share PDF' },
  profit: { bn: 'লাভ (চালানের বিক্রি ধরে)', en: 'Profit (invoiced sales)' },
  loss: { bn: 'লোকসান (চালানের বিক্রি ধরে)', en: 'Loss (invoiced sales)' },
  profitParts: { bn: 'লাভ-লোকসানের হিসাব', en: 'Profit and loss' },
  sales: { bn: 'বিক্রি', en: 'Sales' },
  costOfGoods: { bn: 'মালের কেনা দাম', en: 'Cost of goods' },
  expenses: { bn: 'দোকানের খরচ', en: 'Shop expenses' },
  profitNote: {
    bn: 'লাভ = বিক্রি − মালের কেনা দাম − দোকানের খরচ। শুধু চালান করা বিক্রি ধরা হয়, আর চালানে কেনা মাল খরচে ধরা হয় না।',
    en: 'Profit = sales − cost of goods − shop expenses. It covers invoiced sales only, and invoiced purchases are not expenses.',
  },
  cash: { bn: 'আয়-খরচ', en: 'Income and expense' },
  loansNote: {
    bn: 'ধার দেওয়া-নেওয়া আয় বা খরচে ধরা হয় না।',
    en: 'Loans count as neither income nor spending.',
  },
  income: { bn: 'মোট আয়', en: 'Total income' },
  expense: { bn: 'মোট খরচ', en: 'Total expense' },
  net: { bn: 'আয় − খরচ', en: 'Income − expense' },
  credit: { bn: 'বাকির হিসাব', en: 'Credit' },
  loans: { bn: 'ধারের হিসাব', en: 'Loans' },
} as const satisfies Catalog;
