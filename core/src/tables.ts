import { memoize } from 'es-toolkit/function';
import type { ZodObject } from 'zod';

import { recordSchemas, tableNames, type TableName } from './records';

export type Fields = Record<string, unknown>;

interface TableRules {
  /** Fields that point at a row of another table. */
  parents: Record<string, TableName>;
  /** What a `delete` op sets. A table without it cannot be deleted from. */
  deletion?: Fields;
  /** Fields that only make sense together: an edit of one sends them all. */
  groups?: string[][];
  /** Whether a stored field stands against any later write. */
  isFinal?: (field: string, stored: Fields) => boolean;
}

const deletion = { deleted: true };
const dateAndDay = ['date', 'day'];

export const tableRules: Record<TableName, TableRules> = {
  User: { parents: {} },
  Shop: { parents: {} },
  Book: { parents: { shopId: 'Shop' } },
  Contact: { parents: { bookId: 'Book' }, deletion },
  Product: { parents: { shopId: 'Shop' }, deletion },
  Invoice: {
    parents: { shopId: 'Shop', contactId: 'Contact' },
    deletion: { status: 'deleted' },
    isFinal: (field, stored) => field !== 'status' || stored.status === 'deleted',
  },
  LedgerEntry: {
    parents: { contactId: 'Contact', bookId: 'Book', invoiceId: 'Invoice' },
    deletion,
    groups: [['amountPaisa', 'type', 'purpose'], dateAndDay],
  },
  EntryEdit: { parents: { entryId: 'LedgerEntry' } },
  CashEntry: {
    parents: { bookId: 'Book', invoiceId: 'Invoice' },
    deletion,
    groups: [['amountPaisa', 'direction'], dateAndDay],
  },
  StockMove: { parents: { productId: 'Product', invoiceId: 'Invoice' } },
};

/** Each table's synced fields, without `id`. */
export const syncedFields = Object.fromEntries(
  tableNames.map((table) => [
    table,
    Object.keys(recordSchemas[table].shape).filter((field) => field !== 'id'),
  ]),
) as Record<TableName, string[]>;

/** The schema of an edit, in which any field may be left out. */
export const patchSchemaOf = memoize((table: TableName) => {
  const schema: ZodObject = recordSchemas[table];
  return schema.partial();
});
