import type { Row } from '@bakinama/core/merge';
import type { NewRecord, TableName } from '@bakinama/core/records';

import { loadRows } from '@/data/store/rows';
import type { Db } from '@/data/store/store';

/** A row as the phone now holds it, with what a screen needs to name it. */
export type Subject = {
  [T in TableName]: { table: T; row: NewRecord<T>; contactName: string | null };
}[TableName];

export async function loadRow(db: Db, table: TableName, id: string): Promise<Row | undefined> {
  return (await loadRows(db, table, [id])).get(id);
}

export async function readSubject(db: Db, table: TableName, id: string): Promise<Subject | null> {
  const row = await loadRow(db, table, id);
  if (!row) return null;
  const contact = row.contactId ? await loadRow(db, 'Contact', String(row.contactId)) : undefined;
  return { table, row, contactName: contact?.name ?? null } as unknown as Subject;
}
