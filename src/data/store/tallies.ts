import type { Row } from '@bakinama/core/merge';
import type { TableName } from '@bakinama/core/records';

import type { Tx } from './store';
import { derivedColumns } from './synced-tables';

/** A row before and after a write. A new row has no `before`, and an erased one no `after`. */
export interface RowChange {
  before?: Row;
  after?: Row;
}

/** A parent's cached `total`: the sum of `part` over the children that point at it by `key`. */
interface Tally {
  parent: TableName;
  total: string;
  child: TableName;
  key: string;
  part: string;
  /** More cached columns of the parent, as SQL assignments. */
  alsoSet: string[];
}

function lastEntry(column: string): string {
  return `(SELECT ${column} FROM LedgerEntry WHERE contactId = Contact.id AND deleted = 0
    ORDER BY day DESC, date DESC LIMIT 1)`;
}

const tallies: Tally[] = [
  {
    parent: 'Contact',
    total: 'balancePaisa',
    child: 'LedgerEntry',
    key: 'contactId',
    part: 'signedPaisa',
    alsoSet: [
      `lastEntryDay = ${lastEntry('day')}`,
      `activeAt = coalesce(${lastEntry('date')}, updatedAt)`,
    ],
  },
  {
    parent: 'Product',
    total: 'stockThousandths',
    child: 'StockMove',
    key: 'productId',
    part: 'deltaThousandths',
    alsoSet: [],
  },
];

function update({ parent, total, alsoSet }: Tally, value: string): string {
  return `UPDATE ${parent} SET ${[`${total} = ${value}`, ...alsoSet].join(', ')}`;
}

function recount(tally: Tally): string {
  const { parent, child, key, part } = tally;
  return update(
    tally,
    `(SELECT coalesce(sum(${part}), 0) FROM ${child} WHERE ${key} = ${parent}.id)`,
  );
}

/** Moves each total by what changed, so that the cost does not grow with the parent's history. */
async function addDifferences(tx: Tx, tally: Tally, changes: RowChange[]) {
  const partOf = derivedColumns(tally.child)[tally.part];
  const differences: Record<string, number> = {};
  function add(row: Row | undefined, sign: number) {
    if (!row) return;
    const parentId = String(row[tally.key]);
    differences[parentId] = (differences[parentId] ?? 0) + sign * Number(partOf?.(row));
  }
  for (const { before, after } of changes) {
    add(before, -1);
    add(after, 1);
  }
  await tx.connection.query(
    `${update(tally, `${tally.total} + difference.value`)}
     FROM json_each(?) AS difference WHERE ${tally.parent}.id = difference.key`,
    [JSON.stringify(differences)],
  );
  tx.touch(tally.parent);
}

/** A pulled parent may arrive after its children. */
async function countNewParents(tx: Tx, tally: Tally, changes: RowChange[]) {
  const ids = changes.filter(({ before }) => !before).map(({ after }) => after?.id);
  if (ids.length === 0) return;
  await tx.connection.query(`${recount(tally)} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}

/** Keeps contact balances and stock true after rows of `table` were written. */
export async function updateTallies(tx: Tx, table: TableName, changes: RowChange[]) {
  for (const tally of tallies) {
    if (table === tally.child) await addDifferences(tx, tally, changes);
    if (table === tally.parent) await countNewParents(tx, tally, changes);
  }
}

/** Counts every balance and stock afresh, after rows were stored without `updateTallies`. */
export async function recountTallies(tx: Tx) {
  for (const tally of tallies) {
    await tx.connection.exec(recount(tally));
    tx.touch(tally.parent);
  }
}
