import MurmurHash3 from 'imurmurhash';
import stringify from 'safe-stable-stringify';

import type { Row } from './merge';
import type { TableName } from './records';
import { syncedFields } from './tables';

export interface TableDigest {
  count: number;
  checksum: string;
}

export const emptyDigest: TableDigest = { count: 0, checksum: '0' };

const CHECKSUM_RANGE = 2 ** 52;

/**
 * Adds rows to a table's digest. The checksum is the sum of one hash per row, over its id, time and
 * every synced value, so rows may come in any order and in pages of any size.
 */
export function addToDigest(digest: TableDigest, table: TableName, rows: Row[]): TableDigest {
  let sum = parseInt(digest.checksum, 16);
  for (const row of rows) {
    const values = syncedFields[table].map((field) => row[field] ?? null);
    sum = (sum + MurmurHash3(stringify([row.id, row.updatedAt, values])).result()) % CHECKSUM_RANGE;
  }
  return { count: digest.count + rows.length, checksum: sum.toString(16) };
}
