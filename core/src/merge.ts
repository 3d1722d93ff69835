import { isEqual } from 'es-toolkit/predicate';

import type { TableName } from './records';
import { syncedFields, tableRules, type Fields } from './tables';

/** When each field was last written, for the fields that are older than the row's `updatedAt`. */
export type FieldTimes = Record<string, number>;

/** A whole row, or the part of one that a write sets, with the times of its fields. */
export interface Row extends Fields {
  id: string;
  updatedAt: number;
  fieldTimes?: FieldTimes | null;
}

export interface Merged {
  row: Row;
  /** Whether `row` differs from the stored one, in a value or a time. */
  changed: boolean;
  /** The incoming fields that lost to a different value. */
  lost: string[];
}

export function fieldTime(row: Row, field: string): number {
  return row.fieldTimes?.[field] ?? row.updatedAt;
}

/** The synced part of a row, with null for each optional field that was left out. */
export function wholeRow(table: TableName, row: Row): Row {
  const whole: Row = { id: row.id, updatedAt: row.updatedAt, fieldTimes: row.fieldTimes ?? null };
  for (const field of syncedFields[table]) whole[field] = row[field] ?? null;
  return whole;
}

/**
 * The later write wins, field by field, and `stored` wins ties. A field that `incoming` leaves
 * undefined is not part of the write. The phone passes the server's row as `stored`.
 */
export function mergeRow(table: TableName, stored: Row, incoming: Row): Merged {
  const { isFinal } = tableRules[table];
  const row = wholeRow(table, stored);
  const times: [string, number][] = [];
  const lost: string[] = [];
  let changed = false;

  for (const field of syncedFields[table]) {
    const value = incoming[field];
    const isSet = value !== undefined;
    const wins =
      isSet && fieldTime(incoming, field) > fieldTime(stored, field) && !isFinal?.(field, stored);
    if (wins) {
      row[field] = value;
      changed = true;
    } else if (isSet && !isEqual(value, row[field])) {
      lost.push(field);
    }
    times.push([field, fieldTime(wins ? incoming : stored, field)]);
  }

  row.updatedAt = Math.max(...times.map(([, time]) => time));
  const older = times.filter(([, time]) => time < row.updatedAt);
  row.fieldTimes = older.length > 0 ? Object.fromEntries(older) : null;
  return { row, changed, lost };
}

/** The fields that an edit sends: those that differ, and those that travel with them. */
export function editedFields(table: TableName, current: Fields, patch: Fields): Fields {
  const differing = syncedFields[table].filter(
    (field) => patch[field] !== undefined && !isEqual(patch[field], current[field]),
  );
  const companions = (tableRules[table].groups ?? [])
    .filter((group) => group.some((field) => differing.includes(field)))
    .flat();
  return Object.fromEntries([
    ...companions.map((field) => [field, current[field]]),
    ...differing.map((field) => [field, patch[field]]),
  ]);
}
