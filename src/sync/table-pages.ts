import type { Row } from '@bakinama/core/merge';
import { tableNames, type TableName } from '@bakinama/core/records';

import { selectRows } from '@/data/store/rows';
import type { Db, Store } from '@/data/store/store';

import { readOpsByRow } from './queue';

const PAGE_ROWS = 500;

async function readPage(db: Db, table: TableName, afterId: string) {
  const rows = await selectRows(db, table, 'WHERE id > ? ORDER BY id LIMIT ?', [
    afterId,
    PAGE_ROWS,
  ]);
  const opsByRow = await readOpsByRow(
    db,
    rows.map(({ id }) => id),
  );
  const acknowledged = rows.flatMap((row) => {
    const firstOp = opsByRow[row.id]?.[0];
    return firstOp ? (firstOp.before ?? []) : row;
  });
  return { acknowledged, lastId: rows[PAGE_ROWS - 1]?.id };
}

/**
 * Visits every row as it stands without its unsent ops, parents first. Each page is a short read
 * of its own, so the user can carry on saving.
 */
export async function forEachAcknowledgedPage(
  store: Store,
  visit: (table: TableName, rows: Row[]) => Promise<void> | void,
): Promise<void> {
  for (const table of tableNames) {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const from: string = afterId;
      const { acknowledged, lastId } = await store.read((db) => readPage(db, table, from));
      await visit(table, acknowledged);
      afterId = lastId;
    }
  }
}
