import type { NewRecord } from '@bakinama/core/records';

import { act, type Action } from '../store/action';
import type { Store } from '../store/store';
import { readCashEntry } from './reads';

type NewCashEntry = Omit<NewRecord<'CashEntry'>, 'id' | 'deleted' | 'invoiceId'>;

export function addCashEntry(store: Store, entry: NewCashEntry): Promise<string> {
  return act(store, (action) => action.create('CashEntry', { ...entry, deleted: false }));
}

function changeByHand(store: Store, id: string, change: (action: Action) => Promise<boolean>) {
  return act(store, async (action) => {
    const entry = await readCashEntry(action.tx, id);
    if (entry?.invoiceId) throw new Error('A row posted by an invoice changes only through it');
    await change(action);
  });
}

export function editCashEntry(
  store: Store,
  id: string,
  patch: Partial<Omit<NewCashEntry, 'bookId'>>,
) {
  return changeByHand(store, id, (action) => action.update('CashEntry', id, patch));
}

export function deleteCashEntry(store: Store, id: string) {
  return changeByHand(store, id, (action) => action.remove('CashEntry', id));
}

export function restoreCashEntry(store: Store, id: string) {
  return changeByHand(store, id, (action) => action.update('CashEntry', id, { deleted: false }));
}
