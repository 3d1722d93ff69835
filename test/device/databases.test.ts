import { mkdtempSync, readdirSync, rmSync, cpSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { databases } from '@/device/expo/databases';

const mockPhone = { folder: '', prepared: [], live: 0 };

// As on a phone, deleting removes the main file alone, and finalizing repeats the last error.
jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: (name) =>
    jest.requireActual('fs/promises').rm(`${mockPhone.folder}/${name}`),
  async openDatabaseAsync(name) {
    const database = jest.requireActual('better-sqlite3')(`${mockPhone.folder}/${name}`);
    return {
      execAsync: async (sql) => void database.exec(sql),
      closeAsync: async () => void database.close(),
      async prepareAsync(sql) {
        const statement = database.prepare(sql);
        mockPhone.prepared.push(sql);
        mockPhone.live++;
        let failed = false;
        return {
          async executeForRawResultAsync(params) {
            failed = true;
            const rows = statement.reader
              ? statement.raw().all(params)
              : statement.run(params) && [];
            failed = false;
            return { getAllAsync: async () => rows };
          },
          async finalizeAsync() {
            mockPhone.live--;
            if (failed) throw new Error('constraint failed');
          },
        };
      },
    };
  },
}));

beforeEach(() => {
  Object.assign(mockPhone, { folder: mkdtempSync(`${tmpdir()}/phone-`), prepared: [], live: 0 });
});

afterEach(() => rmSync(mockPhone.folder, { recursive: true }));

test('a database is opened in WAL mode with full syncing', async () => {
  const connection = await databases.open('shop.db');
  expect(await connection.query('PRAGMA journal_mode', [])).toEqual([['wal']]);
  expect(await connection.query('PRAGMA synchronous', [])).toEqual([[2]]);
  await connection.close();
});

test('a statement in steady use is prepared once, and at most 100 are kept', async () => {
  const connection = await databases.open('shop.db');
  for (let index = 0; index < 250; index++) {
    await connection.query(`SELECT ${index}`, []);
    expect(await connection.query('SELECT ?', [index])).toEqual([[index]]);
  }
  expect(mockPhone.prepared.filter((sql) => sql === 'SELECT ?')).toHaveLength(1);
  expect(mockPhone.live).toBe(100);
  await connection.close();
});

test('a statement that failed does not stop the database from closing', async () => {
  const connection = await databases.open('shop.db');
  await connection.exec('CREATE TABLE entry (amount NOT NULL)');
  await expect(connection.query('INSERT INTO entry VALUES (?)', [null])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });
  await connection.query('SELECT 1', []);
  await connection.close();
  expect(mockPhone.live).toBe(0);
});

test('removing leaves no file, not even the WAL of an app that was killed', async () => {
  const { folder } = mockPhone;
  const connection = await databases.open('live.db');
  await connection.exec("CREATE TABLE contact (name); INSERT INTO contact VALUES ('রহিম')");
  for (const end of ['', '-wal', '-shm'])
    cpSync(`${folder}/live.db${end}`, `${folder}/killed.db${end}`);
  await connection.close();

  for (const name of ['live.db', 'killed.db', 'missing.db']) await databases.remove(name);
  expect(readdirSync(folder)).toEqual([]);
});
