import type { BookKind } from '@bakinama/core/records';

import { books, type Book } from './schema/shops';
import { act } from './store/action';
import type { Store } from './store/store';
import { booksOfKind, closeBook } from './workspace';

export function addBook(
  store: Store,
  book: { shopId: string; kind: BookKind; name: string },
): Promise<string> {
  return act(store, (action) => action.create('Book', { ...book, archived: false }));
}

export function renameBook(store: Store, id: string, name: string) {
  return act(store, (action) => action.update('Book', id, { name }));
}

/** Why a book cannot be archived, or null if it can. */
export function archiveObstacle(allBooks: Book[], book: Book) {
  if (book.kind === 'cash' && book.isMain) return 'takesInvoices';
  const hasOther = booksOfKind(allBooks, book).some(
    ({ id, archived }) => id !== book.id && !archived,
  );
  return hasOther ? null : 'lastOfKind';
}

export function setBookArchived(store: Store, book: Book, archived: boolean): Promise<void> {
  return act(store, async (action) => {
    const obstacle = archived && archiveObstacle(await action.tx.select().from(books), book);
    if (obstacle) throw new Error(`This book cannot be archived: ${obstacle}`);
    await action.update('Book', book.id, { archived });
    if (archived) await closeBook(action.tx, book.id);
  });
}
