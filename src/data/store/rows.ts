import type { Row } from '@bakinama/core/merge';
import type { TableName } from '@bakinama/core/records';
import { syncedFields, type Fields } from '@bakinama/core/tables';
import { getTableColumns, type Column } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { SqlValue } from './connection';
import type { Db, Tx } from './store';
import { derivedColumns, syncedTables } from './synced-tables';
import { updateTallies, type RowChange } from './tallies';

const ROWS_PER_STATEMENT = 500;

function quoted(names: string[]): string {
  return names.map((name) => `"${name}"`).join();
}

/** A table's SQL, built once: Drizzle's query builder is too slow for a restore's row counts. */
const layoutOf = memoize((table: TableName) => {
  const names = ['id', 'updatedAt', 'fieldTimes', ...syncedFields[table]];
  const columns = Object.values<Column>(getTableColumns(syncedTables[table])).filter(({ name }) =>
    names.includes(name),
  );
  const synced = columns.map(({ name }) => name);
  const derived = derivedColumns(table);
  const written = [...synced, ...Object.keys(derived)];
  const slots = `(${written.map(() => '?').join()})`;
  const assignments = written
    .filter((name) => name !== 'id')
    .map((name) => `"${name}" = excluded."${name}"`);
  return {
    columns,
    formulas: Object.values(derived),
    select: `SELECT ${quoted(synced)} FROM ${table}`,
    upsert: (count: number) =>
      `INSERT INTO ${table} (${quoted(written)}) VALUES ${Array(count).fill(slots).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
  };
});

const WITH_IDS = 'WHERE id IN (SELECT value FROM json_each(?))';

/** Rows in the form in which they are merged and synced. `clause` is the SQL after `FROM`. */
export async function selectRows(
  db: Db,
  table: TableName,
  clause: string,
  params: SqlValue[],
): Promise<Row[]> {
  const { columns, select } = layoutOf(table);
  const results = await db.connection.query(`${select} ${clause}`, params);
  return results.map((values) => {
    const row: Fields = {};
    columns.forEach((column, index) => {
      const value = values[index];
      row[column.name] = value === null ? null : column.mapFromDriverValue(value);
    });
    return row as Row;
  });
}

export async function loadRows(db: Db, table: TableName, ids: string[]): Promise<Map<string, Row>> {
  const rows = await selectRows(db, table, WITH_IDS, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Stores whole rows with their derived columns. Tallies and the signal are left to the caller. */
export async function upsertRows(tx: Tx, table: TableName, rows: Row[]): Promise<void> {
  const { columns, formulas, upsert } = layoutOf(table);
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const params: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) {
        const value = row[column.name] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
      }
      for (const formula of formulas) params.push(formula(row));
    }
    await tx.connection.query(upsert(batch.length), params);
  }
}

/** The one path by which synced rows change, from a form or a pull. */
export async function applyChanges(tx: Tx, table: TableName, changes: RowChange[]): Promise<void> {
  if (changes.length === 0) return;
  await upsertRows(
    tx,
    table,
    changes.flatMap(({ after }) => after ?? []),
  );
  const erased = changes.filter(({ after }) => !after).map(({ before }) => before?.id);
  if (erased.length > 0) {
    await tx.connection.query(`DELETE FROM ${table} ${WITH_IDS}`, [JSON.stringify(erased)]);
  }
  await updateTallies(tx, table, changes);
  tx.touch(table);
}
