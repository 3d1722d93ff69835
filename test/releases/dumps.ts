import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each version has a directory here with SQL dumps of databases that the release wrote. */
export const RELEASE_VERSIONS = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

export function readDump(version, fileName) {
  return readFileSync(join(__dirname, version, fileName), 'utf8');
}
