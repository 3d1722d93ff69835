import {
  foldPush,
  idsNamedBy,
  perTable,
  type PerTable,
  type RowsById,
} from '@bakinama/core/api/fold-push';
import type { ReadOp } from '@bakinama/core/api/read-push';
import type { PushReply } from '@bakinama/core/protocol';
import { tableNames } from '@bakinama/core/records';

import { nextStamp, withAccountLock } from '../account/accounts';
import { only, type Database, type Tx } from '../db/database';
import { parseRows, rowJson, wireColumns } from './row-json';

/** A subquery per id leaves the planner no choice but the primary key. */
const lookups = tableNames.map(
  (table, index) => `(
    SELECT string_agg(
      (SELECT ${rowJson(table)} FROM "${table}" WHERE "ownerId" = $1 AND id = wanted), ',')
    FROM unnest($${index + 2}::uuid[]) AS wanted
  ) AS "${table}"`,
);
const load = { name: 'load', text: `SELECT ${lookups.join()}` };

const upserts = perTable((table) => {
  const columns = wireColumns(table).map(({ name }) => `"${name}"`);
  const updated = ['stamp', ...columns.filter((column) => column !== '"id"')];
  const text = `
    INSERT INTO "${table}" ("ownerId", stamp, ${columns.join()})
    SELECT $1::uuid, $2::bigint, ${columns.join()} FROM json_populate_recordset(NULL::"${table}", $3)
    ON CONFLICT ("ownerId", id)
    DO UPDATE SET ${updated.map((column) => `${column} = excluded.${column}`).join()}`;
  return { name: `upsert ${table}`, text };
});

async function loadRows(tx: Tx, ownerId: string, ids: PerTable<Set<string>>) {
  const values = [ownerId, ...tableNames.map((table) => [...ids[table]])];
  const found = only((await tx.$client.query<PerTable<string | null>>({ ...load, values })).rows);
  return perTable(
    (table): RowsById => new Map(parseRows(found[table]).map((row) => [row.id, row])),
  );
}

/** Applies a push in one transaction. All the rows that it changes share one stamp. */
export function push(db: Database, ownerId: string, ops: ReadOp[]): Promise<PushReply> {
  return withAccountLock(db, ownerId, async (tx) => {
    const stored = await loadRows(tx, ownerId, idsNamedBy(ops));
    const { changed, accepted, conflicts } = foldPush(ownerId, ops, stored);

    const tables = tableNames.filter((table) => changed[table].size > 0);
    if (tables.length > 0) {
      const stamp = await nextStamp(tx, ownerId);
      for (const table of tables) {
        const rows = JSON.stringify([...changed[table].values()]);
        await tx.$client.query({ ...upserts[table], values: [ownerId, stamp, rows] });
      }
    }
    return { accepted, conflicts, serverTime: Date.now() };
  });
}
