import steps from '../migrations/steps.json';
import { inTransaction, type SqlConnection } from './connection';
import { rebuildIndexes } from './indexes';

export class NewerDatabaseError extends Error {
  constructor() {
    super('The database was written by a newer version of the app');
  }
}

/** Applies the missing migrations. `user_version` counts the applied ones and commits with each. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const applied = Number(row?.[0]);
  if (applied > steps.length) throw new NewerDatabaseError();
  if (applied > 0 && applied < steps.length) {
    // An update can arrive in the middle of a restore, and its migrations expect every index.
    await inTransaction(connection, () => rebuildIndexes(connection));
  }
  for (const [offset, sql] of steps.slice(applied).entries()) {
    await inTransaction(connection, () =>
      connection.exec(`${sql}\nPRAGMA user_version = ${applied + offset + 1};`),
    );
  }
}
