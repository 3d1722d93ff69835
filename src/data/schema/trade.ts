import {
  invoiceKinds,
  invoiceStatuses,
  stockReasons,
  type InvoiceLine,
} from '@bakinama/core/records';
import { isNotNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { datedColumns, flag, syncedColumns } from './synced-columns';

export const products = sqliteTable(
  'Product',
  {
    ...syncedColumns,
    shopId: text().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    buyPricePaisa: integer().notNull(),
    sellPricePaisa: integer().notNull(),
    lowStockAt: real(),
    deleted: flag().notNull(),

    // Derived on this phone.
    searchKey: text().notNull(),
    soundKey: text().notNull(),
    stockThousandths: integer().notNull().default(0),
  },
  (product) => [
    index('Product_shop').on(product.shopId, product.deleted, product.searchKey, product.id),
  ],
);

export const stockMoves = sqliteTable(
  'StockMove',
  {
    ...syncedColumns,
    productId: text().notNull(),
    qtyDelta: real().notNull(),
    reason: text({ enum: stockReasons }).notNull(),
    note: text(),
    invoiceId: text(),
    ...datedColumns,

    // Derived on this phone.
    deltaThousandths: integer().notNull(),
  },
  (move) => [
    index('StockMove_product').on(move.productId, move.date, move.id, move.deltaThousandths),
    index('StockMove_invoice').on(move.invoiceId).where(isNotNull(move.invoiceId)),
  ],
);

export const invoices = sqliteTable(
  'Invoice',
  {
    ...syncedColumns,
    shopId: text().notNull(),
    number: text().notNull(),
    runningNo: integer(),
    kind: text({ enum: invoiceKinds }).notNull(),
    contactId: text(),
    discountPaisa: integer().notNull(),
    totalPaisa: integer().notNull(),
    paidPaisa: integer().notNull(),
    status: text({ enum: invoiceStatuses }).notNull(),
    ...datedColumns,
    lines: text({ mode: 'json' }).$type<InvoiceLine[]>().notNull(),

    // Derived on this phone.
    costPaisa: integer().notNull(),
  },
  (invoice) => [
    index('Invoice_shop').on(invoice.shopId, invoice.day, invoice.date, invoice.id),
    // The last three let a period's profit be added up without reading any invoice's lines.
    index('Invoice_kind').on(
      invoice.shopId,
      invoice.kind,
      invoice.day,
      invoice.date,
      invoice.id,
      invoice.status,
      invoice.totalPaisa,
      invoice.costPaisa,
    ),
    index('Invoice_number').on(invoice.shopId, invoice.runningNo),
  ],
);

export type Product = typeof products.$inferSelect;
export type StockMove = typeof stockMoves.$inferSelect;
export type Invoice = typeof invoices.$inferSelect;
