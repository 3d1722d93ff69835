import { Client } from 'pg';

import { createScratchDatabase } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/start';
import { apiAt } from './api';

/** Runs one statement on a connection of its own, and returns its rows. */
export async function runSql(connectionString, text, values) {
  const client = new Client({ connectionString });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** The real server on the given database. `settings` are typed: `{ CODE_RESEND_SECONDS: 30 }`. */
export async function startServerOn(databaseUrl, settings = {}) {
  const server = await startDevServer({
    databaseUrl,
    port: 0,
    appOrigins: [],
    settings: { DATABASE_POOL_SIZE: 5, LOG_LEVEL: 'error', ...settings },
  });
  return {
    ...server,
    ...apiAt(server.url, server.sms.lastCode),
    databaseUrl,
    sql: (text, values) => runSql(databaseUrl, text, values),
  };
}

/** The real server on a scratch database, which closing it drops. */
export async function startTestServer(settings = {}) {
  const database = await createScratchDatabase();
  const server = await startServerOn(database.url, settings).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return { ...server, close: () => server.close().finally(database.drop) };
}
