import { randomBytes } from 'node:crypto';

import { readEnvironment } from '@bakinama/server/settings';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/bakinama';
const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', '23505'];

export function devDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL || DEFAULT_URL;
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function create(url: string): Promise<void> {
  const name = escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
  await run(
    withDatabase(url, 'postgres'),
    `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
  ).catch((error) => {
    if (!CREATED_MEANWHILE.includes(error.code)) throw error;
  });
}

/** Creates the database if it is missing. Its error says what to set, in two lines. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'SELECT 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return create(url);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL: ${message || code}.\n` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/bakinama in .env.',
    );
  }
}

/** An empty database of its own, on the development database's server. */
export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `bakinama_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(devDatabaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    drop: () => run(withDatabase(url, 'postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
