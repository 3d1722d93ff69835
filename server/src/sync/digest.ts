import { perTable } from '@bakinama/core/api/fold-push';
import { unauthorized } from '@bakinama/core/api/refusal';
import { addToDigest, emptyDigest, type TableDigest } from '@bakinama/core/digest';
import type { Row } from '@bakinama/core/merge';
import type { DigestReply } from '@bakinama/core/protocol';
import { tableNames, type TableName } from '@bakinama/core/records';
import { eq } from 'drizzle-orm';

import { transaction, type Database, type Tx } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { rowJson } from './row-json';

/** Few enough that other requests wait only milliseconds while they are hashed. */
const ROWS_PER_FETCH = 1000;

async function digestTable(tx: Tx, ownerId: string, table: TableName): Promise<TableDigest> {
  await tx.$client.query(
    `DECLARE "${table}" NO SCROLL CURSOR FOR
     SELECT ${rowJson(table)} AS text FROM "${table}" WHERE "ownerId" = $1 AND stamp > 0`,
    [ownerId],
  );
  let sum = emptyDigest;
  for (;;) {
    const batch = await tx.$client.query<{ text: string }>(`FETCH ${ROWS_PER_FETCH} "${table}"`);
    const rows = batch.rows.map(({ text }): Row => JSON.parse(text));
    sum = addToDigest(sum, table, rows);
    if (rows.length < ROWS_PER_FETCH) return sum;
  }
}

/** Hashes the stored rows themselves, in one snapshot: a running sum would hide a lost row. */
export function digest(db: Database, ownerId: string): Promise<DigestReply> {
  return transaction(db, async (tx) => {
    await tx.$client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const [account] = await tx.select().from(accounts).where(eq(accounts.id, ownerId));
    if (!account) throw unauthorized();

    const tables = perTable(() => emptyDigest);
    for (const table of tableNames) tables[table] = await digestTable(tx, ownerId, table);
    return { tables, until: account.lastStamp, serverTime: Date.now() };
  });
}
