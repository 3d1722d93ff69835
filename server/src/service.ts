import type { Express } from 'express';

import { createTurns } from './account/turns';
import { applyMigrations, openDatabase } from './db/database';
import { sweepExpired } from './db/sweep';
import { createKeyedHash } from './hashes';
import { createApp } from './http/app';
import { createLog, describeError, type Log } from './log';
import type { Outlets } from './outlets/outlets';
import { createLimits } from './rate-limits';
import type { Settings } from './settings';

const SWEEP_EVERY_MS = 60 * 60 * 1000;

interface Service {
  app: Express;
  log: Log;
  close(): Promise<void>;
}

/** The API on a migrated database, ready for an entry point to put on a port. */
export async function openService(settings: Settings, outlets: Outlets): Promise<Service> {
  await applyMigrations(settings.DATABASE_URL).catch((error) => {
    const { message, code }: NodeJS.ErrnoException = error.cause ?? error;
    throw new Error(`DATABASE_URL: ${message || code}`);
  });

  const log = createLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const limits = createLimits(db, settings);
  const hash = createKeyedHash(settings.AUTH_SECRET);
  const sweeper = setInterval(() => {
    sweepExpired(db).catch((error) => log.warn(describeError(error), 'The sweep failed'));
  }, SWEEP_EVERY_MS);

  return {
    app: createApp({ ...outlets, settings, db, log, limits, hash, inTurn: createTurns() }),
    log,
    close() {
      clearInterval(sweeper);
      return db.$client.end();
    },
  };
}
