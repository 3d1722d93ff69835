import Database from 'better-sqlite3';

import { migrate } from '@/data/store/migrate';

import { connectionTo } from '../../dev/node/sqlite';
import { readDump, RELEASE_VERSIONS } from './dumps';

function loadDump(version) {
  return new Database().exec(readDump(version, 'device.sql'));
}

function readSchema(database) {
  return database.prepare('SELECT type, name, sql FROM sqlite_master ORDER BY name').all();
}

function readRowsByTable(database) {
  const rowsByTable = {};
  for (const { type, name } of readSchema(database)) {
    if (type === 'table') rowsByTable[name] = database.prepare(`SELECT * FROM "${name}"`).all();
  }
  return rowsByTable;
}

describe.each(RELEASE_VERSIONS)('migrating a device database from release %s', (version) => {
  test('preserves every stored value', async () => {
    const database = loadDump(version);
    const expectedRows = readRowsByTable(database);

    await migrate(connectionTo(database));

    expect(readRowsByTable(database)).toMatchObject(expectedRows);
  });

  test('produces the schema of a new database', async () => {
    const database = loadDump(version);
    const newDatabase = new Database();

    await migrate(connectionTo(database));
    await migrate(connectionTo(newDatabase));

    expect(readSchema(database)).toEqual(readSchema(newDatabase));
  });
});
