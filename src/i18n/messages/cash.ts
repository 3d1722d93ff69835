import type { Catalog } from '../catalog';

export const cash = {
  in: { bn: 'আয়', en: 'Income' },
  out: { bn: 'খরচ', en: 'Expense' },
  cashIn: { bn: 'টাকা এলো', en: 'Cash in' },
  cashOut: { bn: 'টাকা গেলো', en: 'Cash out' },
  opening: { bn: 'শুরুতে ছিল', en: 'Opening' },
  closing: { bn: 'হাতে আছে', en: 'Closing balance' },
  duesCollected: { bn: 'বাকি আদায়', en: 'Dues collected' },
  duesPaid: { bn: 'দেনা শোধ', en: 'Dues paid' },
  combined: { bn: 'এগুলোসহ মোট', en: 'Balance with these' },
  category: { bn: 'খাত', en: 'Category' },
  ownCategory: { bn: 'নতুন খাত', en: 'New category' },
  ownCategoryName: { bn: 'খাতের নাম', en: 'Category name' },
  direction: { bn: 'আয় না খরচ', en: 'Income or expense' },
  newIn: { bn: 'নতুন আয়', en: 'New income' },
  newOut: { bn: 'নতুন খরচ', en: 'New expense' },
  editTitle: { bn: 'আয়-খরচ বদলান', en: 'Edit entry' },
  deleted: { bn: 'মুছে ফেলা হয়েছে', en: 'Deleted' },
  emptyTitle: { bn: 'এই সময়ে কোনো আয়-খরচ নেই', en: 'Nothing in this period' },
  emptyMessage: {
    bn: 'নিচের বোতাম দিয়ে আয় বা খরচ লিখুন।',
    en: 'Add income or an expense with the buttons below.',
  },
} as const satisfies Catalog;
