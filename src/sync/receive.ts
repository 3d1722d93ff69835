import { mergeRow, wholeRow, type Row } from '@bakinama/core/merge';
import type { TableName } from '@bakinama/core/records';
import { isEqual } from 'es-toolkit/predicate';

import { clockOffset } from '@/data/store/action';
import { applyChanges, loadRows } from '@/data/store/rows';
import type { Tx } from '@/data/store/store';
import type { RowChange } from '@/data/store/tallies';

import { readOpsByRow, replay } from './queue';

/**
 * Merges the server's rows into the phone's. Unsent ops are laid over the result, so that a value
 * which loses to one comes back if it is discarded. Returns the ids of the rows in which the
 * server lacks nothing that it has acknowledged.
 */
export async function receiveRows(tx: Tx, table: TableName, rows: Row[]): Promise<string[]> {
  const ids = rows.map(({ id }) => id);
  const local = await loadRows(tx, table, ids);
  const opsByRow = await readOpsByRow(tx, ids);
  const changes: RowChange[] = [];
  const intact: string[] = [];

  for (const row of rows) {
    const before = local.get(row.id);
    const ops = opsByRow[row.id];
    const acknowledged = ops ? ops[0]?.before : before;
    const pulled = wholeRow(table, row);
    const merged = acknowledged ? mergeRow(table, pulled, acknowledged) : undefined;
    const base = merged?.row ?? pulled;
    const after = (ops && (await replay(tx, base, ops))) ?? base;
    if (!merged?.changed) intact.push(row.id);
    if (!isEqual(before, after)) changes.push({ before, after });
  }
  await applyChanges(tx, table, changes);
  return intact;
}

export function noteServerTime(tx: Tx, serverTime: number, phoneTime: number): Promise<void> {
  return clockOffset.write(tx, serverTime - phoneTime);
}
