import type { DayRange } from '@bakinama/core/days';

import { readCashByCategory } from '@/data/cash/reads';
import { useRead } from '@/hooks/use-read';

export function useCategoryTotals(bookId: string, range: DayRange) {
  return useRead(
    { key: ['cashByCategory', bookId, range], topics: ['CashEntry'], keepPrevious: true },
    (db) => readCashByCategory(db, [bookId], range),
  );
}
