import { PERSONAL_SHOP_TYPE } from '@bakinama/core/records';
import { asc, desc } from 'drizzle-orm';
import { omitBy } from 'es-toolkit/object';

import { books, shops, type Book, type Shop } from './schema/shops';
import { localValue } from './store/local-value';
import type { Db, Store, Topic, Tx } from './store/store';

interface Selection {
  shopId?: string;
  bookId?: string;
  cashBookId?: string;
}

export const selection = localValue<Selection>('selection', {});

/** The open shop and books, to which every tab is scoped. */
export interface Workspace {
  shops: Shop[];
  /** Every book of the account, archived ones too, main books first. */
  allBooks: Book[];
  shop: Shop;
  /** True when the open "shop" only holds a personal book. */
  isPersonalOnly: boolean;
  /** The shop's ledgers, then the owner's personal books. Archived ones are included. */
  ledgerBooks: Book[];
  book: Book;
  /** The shop's cash books, then the owner's personal books. Archived ones are included. */
  cashBooks: Book[];
  cashBook: Book;
}

export const workspaceTopics: Topic[] = ['Shop', 'Book', selection.topic];

export function isPersonalShop(shop: Pick<Shop, 'type'>): boolean {
  return shop.type === PERSONAL_SHOP_TYPE;
}

/** A shop's books of one kind. Personal books are the owner's, whichever shop is open. */
export function booksOfKind(
  allBooks: Book[],
  { kind, shopId }: Pick<Book, 'kind' | 'shopId'>,
): Book[] {
  return allBooks.filter(
    (book) => book.kind === kind && (kind === 'personal' || book.shopId === shopId),
  );
}

function openBook(choices: Book[], chosenId: string | undefined): Book | undefined {
  return (
    choices.find(({ id }) => id === chosenId) ??
    choices.find(({ archived }) => !archived) ??
    choices[0]
  );
}

/** Null until the account has a shop with a book. */
export async function readWorkspace(db: Db): Promise<Workspace | null> {
  const chosen = await selection.read(db);
  const allShops = await db.select().from(shops).orderBy(asc(shops.createdAt), asc(shops.id));
  const allBooks = await db.select().from(books).orderBy(desc(books.isMain), asc(books.id));
  const shop =
    allShops.find(({ id }) => id === chosen.shopId) ??
    allShops.find((each) => !isPersonalShop(each)) ??
    allShops[0];
  if (!shop) return null;

  const booksOf = (kind: Book['kind']) => booksOfKind(allBooks, { kind, shopId: shop.id });
  const ledgerBooks = [...booksOf('ledger'), ...booksOf('personal')];
  const cashBooks = [...booksOf('cash'), ...booksOf('personal')];
  const book = openBook(ledgerBooks, chosen.bookId);
  const cashBook = openBook(cashBooks, chosen.cashBookId) ?? book;
  if (!book || !cashBook) return null;

  const isPersonalOnly = isPersonalShop(shop);
  return {
    shops: allShops,
    allBooks,
    shop,
    isPersonalOnly,
    ledgerBooks,
    book,
    cashBooks,
    cashBook,
  };
}

/** Opens a shop at its own first ledger and cash book, or at the given ledger. */
export function selectShop(store: Store, { shopId, bookId }: { shopId: string; bookId?: string }) {
  return store.transact((tx) => selection.write(tx, { shopId, bookId }));
}

export function selectBooks(store: Store, choice: Omit<Selection, 'shopId'>) {
  return store.transact(async (tx) =>
    selection.write(tx, { ...(await selection.read(tx)), ...choice }),
  );
}

/** If this book is open, its tab goes back to the shop's first one. */
export async function closeBook(tx: Tx, bookId: string): Promise<void> {
  await selection.write(
    tx,
    omitBy(await selection.read(tx), (id) => id === bookId),
  );
}
