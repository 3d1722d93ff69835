import { linePaisa, signedPaisa, toThousandths } from '@bakinama/core/money';
import type { NewRecord, TableName } from '@bakinama/core/records';
import { searchKey, soundKey } from '@bakinama/core/search';
import type { Fields } from '@bakinama/core/tables';
import { sumBy } from 'es-toolkit/math';

import { cashEntries } from '../schema/cash';
import { contacts, entryEdits, ledgerEntries } from '../schema/ledger';
import { books, shops, users } from '../schema/shops';
import { invoices, products, stockMoves } from '../schema/trade';
import type { SqlValue } from './connection';

export const syncedTables = {
  User: users,
  Shop: shops,
  Book: books,
  Contact: contacts,
  Product: products,
  Invoice: invoices,
  LedgerEntry: ledgerEntries,
  EntryEdit: entryEdits,
  CashEntry: cashEntries,
  StockMove: stockMoves,
} satisfies { [T in TableName]: { $inferSelect: Required<NewRecord<T>> } };

const nameKeys = {
  searchKey: ({ name }: { name: string }) => searchKey(name),
  soundKey: ({ name }: { name: string }) => soundKey(name),
};

const derivations: { [T in TableName]?: Record<string, (row: NewRecord<T>) => SqlValue> } = {
  Contact: {
    ...nameKeys,
    addressKey: ({ address }) => (address ? searchKey(address) : null),
    addressSoundKey: ({ address }) => (address ? soundKey(address) : null),
  },
  Product: nameKeys,
  Invoice: {
    costPaisa: ({ lines }) => sumBy(lines, (line) => linePaisa(line.qty, line.unitCostPaisa)),
  },
  LedgerEntry: {
    signedPaisa: (entry) => (entry.deleted ? 0 : signedPaisa(entry)),
    searchKey: ({ note }) => (note ? searchKey(note) : null),
  },
  CashEntry: {
    signedPaisa: ({ deleted, direction, amountPaisa }) =>
      deleted ? 0 : amountPaisa * (direction === 'in' ? 1 : -1),
  },
  StockMove: { deltaThousandths: ({ qtyDelta }) => toThousandths(qtyDelta) },
};

/** The columns that this phone computes from a row's own fields, each with its formula. */
export function derivedColumns(table: TableName) {
  return (derivations[table] ?? {}) as Record<string, (row: Fields) => SqlValue>;
}
