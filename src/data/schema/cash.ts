import { cashDirections } from '@bakinama/core/records';
import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { datedColumns, flag, syncedColumns } from './synced-columns';

export const cashEntries = sqliteTable(
  'CashEntry',
  {
    ...syncedColumns,
    bookId: text().notNull(),
    direction: text({ enum: cashDirections }).notNull(),
    category: text().notNull(),
    amountPaisa: integer().notNull(),
    ...datedColumns,
    note: text(),
    invoiceId: text(),
    deleted: flag().notNull(),

    // Derived on this phone.
    /** What the entry adds to the cash in hand: zero once it is deleted. */
    signedPaisa: integer().notNull(),
  },
  (entry) => [
    index('CashEntry_book').on(entry.bookId, entry.day, entry.date, entry.signedPaisa),
    index('CashEntry_expense')
      .on(entry.bookId, entry.day, entry.signedPaisa)
      .where(sql`${entry.invoiceId} is null and ${entry.signedPaisa} < 0`),
    index('CashEntry_invoice').on(entry.invoiceId).where(isNotNull(entry.invoiceId)),
  ],
);

export type CashEntry = typeof cashEntries.$inferSelect;
