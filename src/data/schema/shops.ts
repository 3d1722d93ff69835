import { bookKinds, digitStyles, languages } from '@bakinama/core/records';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag, syncedColumns } from './synced-columns';

export const users = sqliteTable('User', {
  ...syncedColumns,
  displayName: text().notNull(),
  language: text({ enum: languages }).notNull(),
  digitStyle: text({ enum: digitStyles }).notNull(),
  reminderTime: text().notNull(),
  smsTemplate: text(),
});

export const shops = sqliteTable('Shop', {
  ...syncedColumns,
  name: text().notNull(),
  type: text().notNull(),
  address: text(),
  invoicePrefix: text().notNull(),
  nextInvoiceNo: integer().notNull(),
  createdAt: integer().notNull(),
});

export const books = sqliteTable('Book', {
  ...syncedColumns,
  shopId: text().notNull(),
  kind: text({ enum: bookKinds }).notNull(),
  name: text().notNull(),
  archived: flag().notNull(),
  isMain: flag(),
});

export type Shop = typeof shops.$inferSelect;
export type Book = typeof books.$inferSelect;
