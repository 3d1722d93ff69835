import { setTimeout as sleep } from 'node:timers/promises';

import { createScratchDatabase } from '../../dev/server/database';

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
