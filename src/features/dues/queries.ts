import { partition } from 'es-toolkit/array';

import type { DueSide } from '@/data/dues/due';
import { hasDatedDues, readDuePage, readDueTotals } from '@/data/dues/reads';
import type { Contact } from '@/data/schema/ledger';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { useToday, useWorkspace } from '@/providers/contexts';

/** Today's totals in the open book, and in all the others. */
export function useDueTotals() {
  const today = useToday();
  const { book } = useWorkspace();
  const { data } = useRead(
    { key: ['dueTotals', today], topics: ['Contact'], keepPrevious: true },
    (db) => readDueTotals(db, today),
  );
  const [here, elsewhere] = partition(data ?? [], ({ bookId }) => bookId === book.id);
  return { here, elsewhere, isRead: data !== undefined };
}

export function useDueRound(sides: readonly DueSide[]) {
  const round = { bookId: useWorkspace().book.id, today: useToday(), sides };
  return usePagedRead<Contact, Contact>({ key: ['dues', round], topics: ['Contact'] }, (db, last) =>
    readDuePage(db, round, last),
  );
}

/** Whether any book has a date that a notification is wanted for. */
export function useHasDatedDues(): boolean {
  return useRead({ key: ['hasDatedDues'], topics: ['Contact'] }, hasDatedDues).data ?? false;
}
