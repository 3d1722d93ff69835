import type { DayRange } from '@bakinama/core/days';

import { duesListTopics, readDuesList } from '@/data/reports/dues-list';
import { readStatementOutline } from '@/data/reports/statement';
import type { Book } from '@/data/schema/shops';
import { useRead } from '@/hooks/use-read';

export function useStatementOutline(contactId: string, range: DayRange) {
  return useRead(
    { key: ['statementOutline', contactId, range], topics: ['LedgerEntry'], keepPrevious: true },
    (db) => readStatementOutline(db, contactId, range),
  );
}

export function useDuesList(book: Book) {
  return useRead({ key: ['duesList', book], topics: duesListTopics }, (db) =>
    readDuesList(db, book),
  );
}
