import { mkdtempSync, readdirSync, rmSync, cpSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { databases } from '@/device/expo/databases';

import { sqlite } from './sqlite-in-node';

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite-in-node'));

beforeEach(() => {
  Object.assign(sqlite, { folder: mkdtempSync(`${tmpdir()}/phone-`), prepared: [], live: 0 });
});

afterEach(() => rmSync(sqlite.folder, { recursive: true }));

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
  expect(sqlite.prepared.filter((sql) => sql === 'SELECT ?')).toHaveLength(1);
  expect(sqlite.live).toBe(100);
  await connection.close();
});

test('a statement that fails reports its own error, and is not kept', async () => {
  const connection = await databases.open('shop.db');
  await connection.exec('CREATE TABLE entry (amount NOT NULL)');
  await expect(connection.query('INSERT INTO entry VALUES (?)', [null])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_NOTNULL',
  });
  expect(sqlite.live).toBe(0);
  await connection.query('INSERT INTO entry VALUES (?)', [5]);
  await connection.close();
  expect(sqlite.live).toBe(0);
});

test('removing leaves no file, not even the WAL of an app that was killed', async () => {
  const { folder } = sqlite;
  const connection = await databases.open('live.db');
  await connection.exec("CREATE TABLE contact (name); INSERT INTO contact VALUES ('রহিম')");
  for (const end of ['', '-wal', '-shm'])
    cpSync(`${folder}/live.db${end}`, `${folder}/killed.db${end}`);
  await connection.close();

  for (const name of ['live.db', 'killed.db', 'missing.db']) await databases.remove(name);
  expect(readdirSync(folder)).toEqual([]);
});
