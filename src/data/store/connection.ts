export type SqlValue = string | number | null;

/** One open SQLite file. The store never overlaps two calls. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  close(): Promise<void>;
}

export async function inTransaction<T>(connection: SqlConnection, job: () => Promise<T>) {
  await connection.exec('BEGIN');
  try {
    const result = await job();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do it again.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
