import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each version has a directory here with SQL dumps of databases that the release wrote. */
export const RELEASE_VERSIONS = ['1.0.0'];

export function readDump(version, fileName) {
  return readFileSync(join(__dirname, version, fileName), 'utf8');
}
