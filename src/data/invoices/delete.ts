import { dayOf } from '@bakinama/core/days';
import { derivedId } from '@bakinama/core/ids';
import { eq } from 'drizzle-orm';

import { stockMoves } from '../schema/trade';
import { act, type Action } from '../store/action';
import type { Store } from '../store/store';
import { syncedTables } from '../store/synced-tables';

/** A reversal's id follows from its move's, so stock returns once however many phones delete. */
async function reverseStock(action: Action, invoiceId: string, date: number) {
  const moves = await action.tx
    .select()
    .from(stockMoves)
    .where(eq(stockMoves.invoiceId, invoiceId));
  const storedIds = new Set(moves.map((move) => move.id));
  for (const move of moves) {
    const id = derivedId(move.id, 'reversal');
    // Another phone's reversal can be pulled before the invoice's new status.
    if (move.reason === 'reversal' || storedIds.has(id)) continue;
    await action.create('StockMove', {
      id,
      invoiceId,
      productId: move.productId,
      qtyDelta: -move.qtyDelta,
      reason: 'reversal',
      date,
      day: dayOf(date),
    });
  }
}

/** Deletes an invoice for good and reverses all its postings. A second time does nothing. */
export function deleteInvoice(store: Store, id: string): Promise<void> {
  return act(store, async (action) => {
    await action.remove('Invoice', id);
    await reverseStock(action, id, store.now());
    for (const name of ['CashEntry', 'LedgerEntry'] as const) {
      const table = syncedTables[name];
      const posted = await action.tx
        .select({ id: table.id })
        .from(table)
        .where(eq(table.invoiceId, id));
      for (const row of posted) await action.remove(name, row.id);
    }
  });
}
