import type { Catalog } from '../catalog';

export const personal = {
  spendingByCategory: { bn: 'কোন খাতে কত খরচ', en: 'Spending by category' },
  incomeByCategory: { bn: 'কোন খাতে কত আয়', en: 'Income by category' },
  spent: { bn: 'মোট খরচ', en: 'Spent' },
  left: { bn: 'হাতে রইল', en: 'Left over' },
  overspent: { bn: 'আয়ের চেয়ে বেশি খরচ', en: 'Spent beyond income' },
  loansApart: {
    bn: 'ধার দেওয়া-নেওয়া খরচ নয়। সেই হিসাব খাতায় থাকে।',
    en: 'Loans are not spending. They stay in the ledger.',
  },
} as const satisfies Catalog;
