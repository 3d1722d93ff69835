import type { SqlConnection } from './connection';

/**
 * Drops the secondary indexes, because building one after many inserts is quicker than keeping it
 * up to date. Their definitions wait in the database, so a kill loses none. Call both functions
 * inside a transaction.
 */
export async function setIndexesAside(connection: SqlConnection): Promise<void> {
  const names = await connection.query(
    `INSERT INTO DroppedIndex SELECT name, sql FROM sqlite_master
     WHERE sql LIKE 'CREATE INDEX%' RETURNING name`,
    [],
  );
  for (const [name] of names) await connection.exec(`DROP INDEX "${name}"`);
}

export async function rebuildIndexes(connection: SqlConnection): Promise<void> {
  const definitions = await connection.query('DELETE FROM DroppedIndex RETURNING definition', []);
  for (const [definition] of definitions) await connection.exec(String(definition));
}
