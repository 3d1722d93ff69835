import type { DayRange } from '@bakinama/core/days';
import type { CashDirection } from '@bakinama/core/records';

import { readCashEntry, readCashPage, readRecentCategories } from '@/data/cash/reads';
import { readCashSummary } from '@/data/cash/summary';
import type { CashEntry } from '@/data/schema/cash';
import type { Book } from '@/data/schema/shops';
import { usePagedRead, useRead } from '@/hooks/use-read';

const topics = ['CashEntry'] as const;

export function useCashEntry(id: string) {
  return useRead({ key: ['cashEntry', id], topics }, (db) => readCashEntry(db, id));
}

export function useCashEntries(bookId: string, range: DayRange) {
  return usePagedRead<CashEntry, CashEntry>(
    { key: ['cashEntries', bookId, range], topics, keepPrevious: true },
    (db, last) => readCashPage(db, bookId, range, last),
  );
}

export function useCashSummary(book: Book, range: DayRange) {
  return useRead(
    {
      key: ['cashSummary', book.id, range],
      topics: [...topics, 'LedgerEntry'],
      keepPrevious: true,
    },
    (db) => readCashSummary(db, book, range),
  );
}

export function useRecentCategories(bookId: string, direction: CashDirection) {
  return useRead({ key: ['recentCategories', bookId, direction], topics }, (db) =>
    readRecentCategories(db, bookId, direction),
  );
}
