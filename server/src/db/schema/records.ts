import type { FieldTimes } from '@bakinama/core/merge';
import {
  bookKinds,
  cashDirections,
  contactRoles,
  digitStyles,
  entryEditKinds,
  entryPurposes,
  entryTypes,
  invoiceKinds,
  invoiceStatuses,
  languages,
  stockReasons,
  type EntryValues,
  type InvoiceLine,
  type NewRecord,
  type TableName,
} from '@bakinama/core/records';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumnBuilderBase,
} from 'drizzle-orm/pg-core';

function int64() {
  return bigint({ mode: 'number' }).notNull();
}

function quantity() {
  return numeric({ precision: 12, scale: 3, mode: 'number' });
}

function dated() {
  return { date: int64(), day: date().notNull() };
}

function syncedTable<C extends Record<string, PgColumnBuilderBase>>(name: TableName, fields: C) {
  const common = {
    ownerId: uuid().notNull(),
    id: uuid().notNull(),
    /** When the server last changed the row, in microseconds. Pulls go by it. */
    stamp: int64(),
    updatedAt: int64(),
    fieldTimes: jsonb().$type<FieldTimes>(),
  };
  return pgTable(name, { ...common, ...fields }, (row) => [
    primaryKey({ columns: [row.ownerId, row.id] }),
    // Every row meets the condition. It keeps the planner from using this index to find an id.
    index(`${name}_stamp`)
      .on(row.ownerId, row.stamp)
      .where(sql`stamp > 0`),
  ]);
}

export const users = syncedTable('User', {
  displayName: text().notNull(),
  language: text({ enum: languages }).notNull(),
  digitStyle: text({ enum: digitStyles }).notNull(),
  reminderTime: text().notNull(),
  smsTemplate: text(),
});

export const shops = syncedTable('Shop', {
  name: text().notNull(),
  type: text().notNull(),
  address: text(),
  invoicePrefix: text().notNull(),
  nextInvoiceNo: integer().notNull(),
  createdAt: int64(),
});

export const books = syncedTable('Book', {
  shopId: uuid().notNull(),
  kind: text({ enum: bookKinds }).notNull(),
  name: text().notNull(),
  archived: boolean().notNull(),
  isMain: boolean(),
});

export const contacts = syncedTable('Contact', {
  bookId: uuid().notNull(),
  name: text().notNull(),
  role: text({ enum: contactRoles }),
  phone: text(),
  photoUrl: text(),
  address: text(),
  note: text(),
  nextPayDate: date(),
  remindedOn: date(),
  archived: boolean().notNull(),
  deleted: boolean().notNull(),
});

export const products = syncedTable('Product', {
  shopId: uuid().notNull(),
  name: text().notNull(),
  unit: text().notNull(),
  buyPricePaisa: int64(),
  sellPricePaisa: int64(),
  lowStockAt: quantity(),
  deleted: boolean().notNull(),
});

export const invoices = syncedTable('Invoice', {
  shopId: uuid().notNull(),
  number: text().notNull(),
  runningNo: integer(),
  kind: text({ enum: invoiceKinds }).notNull(),
  contactId: uuid(),
  lines: jsonb().$type<InvoiceLine[]>().notNull(),
  discountPaisa: int64(),
  totalPaisa: int64(),
  paidPaisa: int64(),
  status: text({ enum: invoiceStatuses }).notNull(),
  ...dated(),
});

export const ledgerEntries = syncedTable('LedgerEntry', {
  contactId: uuid().notNull(),
  bookId: uuid().notNull(),
  invoiceId: uuid(),
  type: text({ enum: entryTypes }).notNull(),
  purpose: text({ enum: entryPurposes }).notNull(),
  amountPaisa: int64(),
  ...dated(),
  note: text(),
  photoUrl: text(),
  deleted: boolean().notNull(),
});

export const entryEdits = syncedTable('EntryEdit', {
  entryId: uuid().notNull(),
  kind: text({ enum: entryEditKinds }).notNull(),
  before: jsonb().$type<EntryValues>().notNull(),
  after: jsonb().$type<EntryValues>().notNull(),
  ...dated(),
});

export const cashEntries = syncedTable('CashEntry', {
  bookId: uuid().notNull(),
  direction: text({ enum: cashDirections }).notNull(),
  category: text().notNull(),
  amountPaisa: int64(),
  ...dated(),
  note: text(),
  invoiceId: uuid(),
  deleted: boolean().notNull(),
});

export const stockMoves = syncedTable('StockMove', {
  productId: uuid().notNull(),
  qtyDelta: quantity().notNull(),
  reason: text({ enum: stockReasons }).notNull(),
  note: text(),
  invoiceId: uuid(),
  ...dated(),
});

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
