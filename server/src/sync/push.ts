import {
  foldPush,
  idsNamedBy,
  perTable,
  type PerTable,
  type RowsById,
} from '@bakinama/core/api/fold-push';
import type { ReadOp } from '@bakinama/core/api/read-push';
import type { PushReply } from '@bakinama/core/protocol';
import { tableNames, type TableName } from '@bakinama/core/records';

import { nextStamp, withAccountLock } from '../account/accounts';
import { only, type Database, type Tx } from '../db/database';
import { parseRows, rowJson, wireColumns } from './row-json';

/** A subquery per id leaves the planner no choice but the primary key. */
function lookup(table: TableName, json: string, parameter: number): string {
  return `(
    SELECT string_agg((SELECT ${json} FROM "${table}" WHERE "ownerId" = $1 AND id = wanted), ',')
    FROM unnest($${parameter}::uuid[]) AS wanted)`;
}

/** A parent comes as its id alone, and first, so that the whole row replaces it if it is written. */
const lookups = tableNames.map((table, index) => {
  const parents = lookup(table, `'{"id":"' || id::text || '"}'`, 2 * index + 2);
  return `concat_ws(',', ${parents}, ${lookup(table, rowJson(table), 2 * index + 3)}) AS "${table}"`;
});
const load = { name: 'load', text: `SELECT ${lookups.join()}` };

/** `insert` skips the conflict check, so it is faster, but it requires that every row is new. */
const writeStatements = perTable((table) => {
  const columns = wireColumns(table).map(({ name }) => `"${name}"`);
  const updated = ['stamp', ...columns.filter((column) => column !== '"id"')];
  const insertSql = `
    INSERT INTO "${table}" ("ownerId", stamp, ${columns.join()})
    SELECT $1::uuid, $2::bigint, ${columns.join()} FROM json_populate_recordset(NULL::"${table}", $3)`;
  const upsertSql = `${insertSql}
    ON CONFLICT ("ownerId", id)
    DO UPDATE SET ${updated.map((column) => `${column} = excluded.${column}`).join()}`;
  return {
    insert: { name: `insert ${table}`, text: insertSql },
    upsert: { name: `upsert ${table}`, text: upsertSql },
  };
});

async function loadRows(tx: Tx, ownerId: string, ops: ReadOp[]) {
  const ids = idsNamedBy(ops);
  const lists = tableNames.flatMap((table) => [[...ids[table].parents], [...ids[table].written]]);
  const values = [ownerId, ...lists];
  const found = only((await tx.$client.query<PerTable<string | null>>({ ...load, values })).rows);
  return perTable(
    (table): RowsById => new Map(parseRows(found[table]).map((row) => [row.id, row])),
  );
}

/** Applies a push in one transaction. All the rows that it changes share one stamp. */
export function push(db: Database, ownerId: string, ops: ReadOp[]): Promise<PushReply> {
  return withAccountLock(db, ownerId, async (tx) => {
    const stored = await loadRows(tx, ownerId, ops);
    const { changed, accepted, conflicts } = foldPush(ownerId, ops, stored);

    const tables = tableNames.filter((table) => changed[table].size > 0);
    if (tables.length > 0) {
      const stamp = await nextStamp(tx, ownerId);
      for (const table of tables) {
        const rows = [...changed[table].values()];
        const hasExistingRow = rows.some(({ id }) => stored[table].has(id));
        const statement = writeStatements[table][hasExistingRow ? 'upsert' : 'insert'];
        await tx.$client.query({ ...statement, values: [ownerId, stamp, JSON.stringify(rows)] });
      }
    }
    return { accepted, conflicts, serverTime: Date.now() };
  });
}
