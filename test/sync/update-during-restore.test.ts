import steps from '@/data/migrations/steps.json';
import { setIndexesAside } from '@/data/store/indexes';
import { migrate } from '@/data/store/migrate';

import { openNodeSqlite } from '../../dev/node/sqlite';

test("an update's migration finds the indexes that an unfinished restore had dropped", async () => {
  const connection = openNodeSqlite();
  const indexes = async () =>
    (await connection.query("SELECT name FROM sqlite_master WHERE sql LIKE '%INDEX %'", [])).flat();
  await migrate(connection);
  const [first, ...rest] = await indexes();
  await setIndexesAside(connection);
  expect(await indexes()).toEqual([]);

  steps.push(`DROP INDEX ${first};`);
  await migrate(connection);

  expect(await indexes()).toEqual(rest);
});
