import { applyMigrations } from '@bakinama/server/db/database';

import { scratchDatabaseUrl } from '../server/helpers';
import { runSql } from '../support/server';
import { readDump, RELEASE_VERSIONS } from './dumps';

const TABLES_QUERY = `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`;
const COLUMNS_QUERY = `SELECT table_name, column_name, data_type, is_nullable, column_default
  FROM information_schema.columns WHERE table_schema = 'public' ORDER BY table_name, column_name`;
const INDEXES_QUERY = `SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY indexname`;

/** Returns the URL of a temporary database that contains the dump of `version`. */
async function loadDump(version) {
  const databaseUrl = await scratchDatabaseUrl();
  await runSql(databaseUrl, readDump(version, 'server.sql'));
  return databaseUrl;
}

async function readSchema(databaseUrl) {
  return {
    columns: await runSql(databaseUrl, COLUMNS_QUERY),
    indexes: await runSql(databaseUrl, INDEXES_QUERY),
  };
}

async function readRowsByTable(databaseUrl) {
  const rowsByTable = {};
  for (const { tablename } of await runSql(databaseUrl, TABLES_QUERY)) {
    const rowsQuery = `SELECT * FROM "${tablename}" AS record ORDER BY record::text`;
    rowsByTable[tablename] = await runSql(databaseUrl, rowsQuery);
  }
  return rowsByTable;
}

describe.each(RELEASE_VERSIONS)('migrating a server database from release %s', (version) => {
  test('preserves every stored value', async () => {
    const databaseUrl = await loadDump(version);
    const expectedRows = await readRowsByTable(databaseUrl);

    await applyMigrations(databaseUrl);

    expect(await readRowsByTable(databaseUrl)).toMatchObject(expectedRows);
  });

  test('produces the schema of a new database', async () => {
    const databaseUrl = await loadDump(version);
    const newDatabaseUrl = await scratchDatabaseUrl();

    await applyMigrations(databaseUrl);
    await applyMigrations(newDatabaseUrl);

    expect(await readSchema(databaseUrl)).toEqual(await readSchema(newDatabaseUrl));
  });
});
