import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { createScratchDatabase } from '../../dev/server/database';
import { runSql } from '../support/server';

const opened = [];

afterEach(async () => {
  for (const resource of opened.splice(0).reverse()) await resource.close();
});

/** Closes what `opening` resolves to, once the test ends. */
export async function forThisTest(opening) {
  const resource = await opening;
  opened.push(resource);
  return resource;
}

export async function scratchDatabaseUrl() {
  const { url, drop } = await createScratchDatabase();
  opened.push({ close: drop });
  return url;
}

/** Makes every write to `table` wait, until the function that it returns is called. */
export async function holdWrites(connectionString, table) {
  const client = new Client({ connectionString });
  await client.connect();
  opened.push({ close: () => client.end() });
  await client.query(`BEGIN; LOCK "${table}" IN SHARE MODE`);
  return () => client.query('ROLLBACK');
}

export async function heldWrites(connectionString) {
  const waiting = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return (await runSql(connectionString, waiting)).length;
}

/** Waits for as long as the test may run. */
export async function until(condition) {
  while (!(await condition())) await sleep(20, undefined, { ref: false });
}

/** Every row of every table, as text. */
export async function dumpOf({ sql }) {
  const tables = await sql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(
    ({ tablename }) => `SELECT '${tablename}' AS table, t::text AS text FROM "${tablename}" t`,
  );
  return sql(selects.join(' UNION ALL '));
}
