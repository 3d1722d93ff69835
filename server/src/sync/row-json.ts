import type { Row } from '@bakinama/core/merge';
import type { TableName } from '@bakinama/core/records';
import { getTableColumns, type Column } from 'drizzle-orm';

import { syncedTables } from '../db/schema/records';

/** The columns that travel: all but the owner and the stamp. */
export function wireColumns(table: TableName): Column[] {
  return Object.values<Column>(getTableColumns(syncedTables[table])).filter(
    ({ name }) => name !== 'ownerId' && name !== 'stamp',
  );
}

/** A cast is much cheaper than `to_json`, which only text and dates need. */
function member(column: Column): string {
  const { name } = column;
  if (column.getSQLType() === 'uuid') return `',"${name}":"' || "${name}"::text || '"'`;
  const value = column.dataType === 'string' ? `to_json("${name}")` : `"${name}"`;
  return `',"${name}":' || ${value}::text`;
}

/**
 * SQL for a row as the JSON text of the wire, so that a pull never becomes objects in Node. A null
 * column is left out, since `concat` skips nulls; a null inside a JSON column stays as it was sent.
 */
export function rowJson(table: TableName): string {
  const members = wireColumns(table)
    .filter(({ name }) => name !== 'id')
    .map(member);
  return `concat('{"id":"', id, '"', ${members.join(', ')}, '}')`;
}

/** Reads rows that `string_agg` has joined with commas. It gives null for none. */
export function parseRows(joined: string | null): Row[] {
  return JSON.parse(`[${joined ?? ''}]`);
}
