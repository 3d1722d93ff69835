import type { InTurn } from './account/turns';
import type { Database } from './db/database';
import type { KeyedHash } from './hashes';
import type { Log } from './log';
import type { Outlets } from './outlets/outlets';
import type { Limits } from './rate-limits';
import type { Settings } from './settings';

/** What every part of a running server shares. */
export interface Context extends Outlets {
  settings: Settings;
  db: Database;
  log: Log;
  limits: Limits;
  hash: KeyedHash;
  inTurn: InTurn;
}
