import type { DayRange } from '@bakinama/core/days';
import type { BookKind } from '@bakinama/core/records';
import { and, between, eq, inArray, isNull, sql } from 'drizzle-orm';

import { readCashByCategory, readCashTotals } from '../cash/reads';
import { readLedgerTotals } from '../entries/totals';
import { cashEntries } from '../schema/cash';
import { books } from '../schema/shops';
import { invoices } from '../schema/trade';
import type { Db, Topic } from '../store/store';
import { booksOfKind } from '../workspace';
import { sumOf } from './sum';

export const reportTopics: Topic[] = ['Book', 'LedgerEntry', 'CashEntry', 'Invoice'];

/** Archived books count too. */
async function readBookIds(db: Db, kind: BookKind, shopId: string): Promise<string[]> {
  return booksOfKind(await db.select().from(books), { kind, shopId }).map(({ id }) => id);
}

/** Sales, less what the goods cost, less the cash spent on anything but invoiced purchases. */
async function readProfit(db: Db, shopId: string, cashBookIds: string[], { from, to }: DayRange) {
  const [sold] = await db
    .select({ salesPaisa: sumOf(invoices.totalPaisa), costPaisa: sumOf(invoices.costPaisa) })
    .from(invoices)
    .where(
      and(
        eq(invoices.shopId, shopId),
        eq(invoices.kind, 'sale'),
        between(invoices.day, from, to),
        eq(invoices.status, 'active'),
      ),
    );
  const [spent] = await db
    .select({ paisa: sumOf(sql`-${cashEntries.signedPaisa}`) })
    .from(cashEntries)
    .where(
      and(
        inArray(cashEntries.bookId, cashBookIds),
        between(cashEntries.day, from, to),
        isNull(cashEntries.invoiceId),
        sql`${cashEntries.signedPaisa} < 0`,
      ),
    );
  const { salesPaisa = 0, costPaisa = 0 } = sold ?? {};
  const expensesPaisa = spent?.paisa ?? 0;
  return {
    salesPaisa,
    costPaisa,
    expensesPaisa,
    profitPaisa: salesPaisa - costPaisa - expensesPaisa,
  };
}

async function readShopReport(db: Db, shopId: string, range: DayRange) {
  const cashBookIds = await readBookIds(db, 'cash', shopId);
  return {
    kind: 'shop',
    ledger: await readLedgerTotals(db, { bookIds: await readBookIds(db, 'ledger', shopId) }, range),
    cash: await readCashTotals(db, cashBookIds, range),
    ...(await readProfit(db, shopId, cashBookIds, range)),
  } as const;
}

/** Covers every personal book of the account, whichever shop is open. */
async function readPersonalReport(db: Db, shopId: string, range: DayRange) {
  const bookIds = await readBookIds(db, 'personal', shopId);
  return {
    kind: 'personal',
    ledger: await readLedgerTotals(db, { bookIds }, range),
    cash: await readCashTotals(db, bookIds, range),
    categories: await readCashByCategory(db, bookIds, range),
  } as const;
}

export type ShopReport = Awaited<ReturnType<typeof readShopReport>>;
export type PersonalReport = Awaited<ReturnType<typeof readPersonalReport>>;
export type Report = ShopReport | PersonalReport;

export interface ReportScope {
  kind: Report['kind'];
  shopId: string;
}

export function readReport(
  db: Db,
  { kind, shopId }: ReportScope,
  range: DayRange,
): Promise<Report> {
  return (kind === 'shop' ? readShopReport : readPersonalReport)(db, shopId, range);
}
