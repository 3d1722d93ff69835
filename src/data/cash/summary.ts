import type { DayRange } from '@bakinama/core/days';

import { readLedgerTotals } from '../entries/totals';
import { books, type Book } from '../schema/shops';
import type { Db } from '../store/store';
import { booksOfKind } from '../workspace';
import { readCashBefore, readCashTotals } from './reads';

/** A ledger payment posts no cash row, so the shop's main cash book shows them beside its own. */
async function readDues(db: Db, { shopId }: Book, range: DayRange, closingPaisa: number) {
  const ledgers = booksOfKind(await db.select().from(books), { kind: 'ledger', shopId });
  const { regular, debt } = await readLedgerTotals(
    db,
    { bookIds: ledgers.map(({ id }) => id) },
    range,
  );
  return {
    collectedPaisa: regular.payment,
    paidPaisa: debt.credit,
    combinedPaisa: closingPaisa + regular.payment - debt.credit,
  };
}

export async function readCashSummary(db: Db, book: Book, range: DayRange) {
  const openingPaisa = await readCashBefore(db, book.id, range.from);
  const { inPaisa, outPaisa } = await readCashTotals(db, [book.id], range);
  const closingPaisa = openingPaisa + inPaisa - outPaisa;
  const dues =
    book.kind === 'cash' && book.isMain ? await readDues(db, book, range, closingPaisa) : null;
  return { openingPaisa, inPaisa, outPaisa, closingPaisa, dues };
}
