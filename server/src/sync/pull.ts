import type { PerTable } from '@bakinama/core/api/fold-push';
import { unauthorized } from '@bakinama/core/api/refusal';
import type { PullQuery } from '@bakinama/core/api/requests';
import type { PullReply } from '@bakinama/core/protocol';
import { tableNames, type TableName } from '@bakinama/core/records';

import type { Database } from '../db/database';
import { rowJson } from './row-json';

interface Page extends PerTable<string | null> {
  until: string;
  hasMore: boolean;
  total: string | null;
}

/** `stamp > 0` is the condition of the stamp's index. */
function unseen(table: TableName): string {
  return `FROM "${table}" WHERE "ownerId" = $1 AND stamp > 0 AND stamp > $2`;
}

const nextStamps = tableNames.map(
  (table) => `(SELECT stamp ${unseen(table)} ORDER BY stamp LIMIT $3::int + 1)`,
);
const counts = tableNames.map((table) => `(SELECT count(*) ${unseen(table)})`);
const pageRows = tableNames.map(
  (table) => `(
    SELECT string_agg(${rowJson(table)}, ',')
    FROM (SELECT * ${unseen(table)} AND stamp <= page.until ORDER BY stamp) AS ordered
  ) AS "${table}"`,
);

/**
 * One statement, and so one snapshot. It looks one row past the limit, and ends the page just
 * before that row's push, or after the first push if that alone is over the limit. The last page
 * ends at the account's own stamp, which also brings back a cursor from before a restored dump.
 */
const text = `
  WITH ahead AS (
    SELECT stamp FROM (${nextStamps.join(' UNION ALL ')}) AS stamps ORDER BY stamp LIMIT $3::int + 1
  ), page AS MATERIALIZED (
    SELECT "lastStamp", coalesce(
      (SELECT greatest(min(stamp), max(stamp) - 1) FROM ahead HAVING count(*) > $3::int),
      "lastStamp"
    ) AS until
    FROM "Account" WHERE id = $1
  )
  SELECT until, until < "lastStamp" AS "hasMore",
    CASE WHEN $2 = 0 THEN ${counts.join(' + ')} END AS total,
    ${pageRows.join()}
  FROM page`;

/** A `PullReply`, as JSON text. */
export async function pull(db: Database, ownerId: string, query: PullQuery): Promise<string> {
  const values = [ownerId, query.since, query.limit];
  const [page] = (await db.$client.query<Page>({ name: 'pull', text, values })).rows;
  if (!page) throw unauthorized();

  const changes = tableNames.flatMap((table) => (page[table] ? `"${table}":[${page[table]}]` : []));
  const cursor: Omit<PullReply, 'changes'> = {
    until: Number(page.until),
    hasMore: page.hasMore,
    total: page.total === null ? undefined : Number(page.total),
    serverTime: Date.now(),
  };
  return `{"changes":{${changes.join()}},${JSON.stringify(cursor).slice(1)}`;
}
