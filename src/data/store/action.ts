import { editedFields, mergeRow, wholeRow, type Row } from '@bakinama/core/merge';
import type { Op } from '@bakinama/core/protocol';
import { recordSchemas, type NewRecord, type TableName } from '@bakinama/core/records';
import { patchSchemaOf, tableRules, type Fields } from '@bakinama/core/tables';

import { pendingOps } from '../schema/local';
import { localValue } from './local-value';
import { setPhotoState } from './photo-state';
import { applyChanges, loadRows } from './rows';
import type { Store, Tx } from './store';

/** The server's clock minus the phone's, at the last sync. */
export const clockOffset = localValue('clockOffset', 0);

/** One thing that the user did. Its writes commit together, and reach the server together. */
export interface Action {
  tx: Tx;
  /** When the user did it, by the phone's own clock. */
  createdAt: number;
  /** Returns the new row's id, which is made here unless it is given. */
  create<T extends TableName>(
    table: T,
    fields: Omit<NewRecord<T>, 'id'> & { id?: string },
  ): Promise<string>;
  /** Sends only what differs; null clears a field. Returns whether anything differed. */
  update<T extends TableName>(
    table: T,
    id: string,
    patch: Partial<Omit<NewRecord<T>, 'id'>>,
  ): Promise<boolean>;
  /** Flags the row as deleted. Returns false if it already was. */
  remove(table: TableName, id: string): Promise<boolean>;
}

/** Runs `job` as one transaction that holds its rows, the cached balances and its PendingOps. */
export function act<R>(store: Store, job: (action: Action) => Promise<R>): Promise<R> {
  return store.transact((tx) => actIn(store, tx, job));
}

/** As `act`, inside a transaction that is already open. */
export async function actIn<R>(store: Store, tx: Tx, job: (action: Action) => Promise<R>) {
  const actionId = store.newId();
  const createdAt = store.now();
  const now = createdAt + (await clockOffset.read(tx));

  async function commit(op: Omit<Op, 'id' | 'fieldTimes'>, after: Row, before?: Row) {
    await applyChanges(tx, op.table, [{ before, after }]);
    await tx
      .insert(pendingOps)
      .values({ ...op, id: store.newId(), actionId, rowId: after.id, before, createdAt });
    tx.touch('PendingOp');
    const { photoUrl } = op.payload;
    if (typeof photoUrl === 'string') await setPhotoState(tx, photoUrl, 'unsent');
  }

  async function edit(op: Op['op'], table: TableName, id: string, patch: Fields) {
    const before = (await loadRows(tx, table, [id])).get(id);
    if (!before) throw new Error(`There is no ${table} with this id`);
    const fields = editedFields(table, before, patchSchemaOf(table).parse(patch));
    if (Object.keys(fields).length === 0) return false;

    const updatedAt = Math.max(now, before.updatedAt + 1);
    const { row } = mergeRow(table, before, { ...fields, id, updatedAt });
    const payload = op === 'delete' ? { id } : { id, ...fields };
    await commit({ table, op, payload, updatedAt }, row, before);
    return true;
  }

  return job({
    tx,
    createdAt,
    async create(table, fields) {
      const { id = store.newId() } = fields;
      // Two phones can create a derived id, and then the merge needs the empty fields too.
      const given = fields.id ? wholeRow(table, { ...fields, id, updatedAt: now }) : fields;
      const payload = recordSchemas[table].parse({ ...given, id });
      const row = wholeRow(table, { ...payload, updatedAt: now });
      await commit({ table, op: 'upsert', payload, updatedAt: now }, row);
      return payload.id;
    },
    update: (table, id, patch) => edit('upsert', table, id, patch),
    remove(table, id) {
      const { deletion } = tableRules[table];
      if (!deletion) throw new Error(`A ${table} cannot be deleted`);
      return edit('delete', table, id, deletion);
    },
  });
}
