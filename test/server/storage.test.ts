import { recordSchemas, tableNames } from '@bakinama/core/records';

import { everyOtherRecord, JPEG, ownerWithShop, upsert } from '../support/ops';
import { runSql, startServerOn, startTestServer } from '../support/server';
import { dumpOf, forThisTest, scratchDatabaseUrl, until } from './helpers';

test('servers that start together migrate once, to a column for every synced field', async () => {
  const url = await scratchDatabaseUrl();
  const [server] = await Promise.all([1, 2, 3].map(() => forThisTest(startServerOn(url))));
  for (const table of tableNames) {
    const columns = await server.sql(
      'SELECT column_name AS name FROM information_schema.columns WHERE table_name = $1',
      [table],
    );
    const fields = Object.keys(recordSchemas[table].shape);
    expect(new Set(columns.map(({ name }) => name))).toEqual(
      new Set([...fields, 'ownerId', 'stamp', 'updatedAt', 'fieldTimes']),
    );
  }
});

test('deleting an account leaves only its id, even while it is being written to', async () => {
  const server = await forThisTest(startTestServer());
  const owner = await ownerWithShop(server);
  await owner.push(everyOtherRecord(owner));
  const writes = () => [
    owner.push([upsert('Shop', owner.shop, Date.now())]),
    owner.call('POST', '/media', { body: JPEG }),
    server.refresh(owner.refreshToken),
  ];
  await Promise.all(writes());

  const replies = await Promise.all([...writes(), owner.call('DELETE', '/account'), ...writes()]);
  for (const { status } of replies) expect([200, 201, 204, 401]).toContain(status);
  expect((await dumpOf(server)).filter(({ table }) => table !== 'RateLimit')).toEqual([
    { table: 'DeletedAccount', text: `(${owner.user.id})` },
  ]);
});

test.each([
  ['its clock has gone back', '"lastStamp" + 1e12'],
  ['it is restored from an old dump', '"lastStamp" - 1e12'],
])("the server's next stamp passes every cursor after %s", async (_event, lastStamp) => {
  const server = await forThisTest(startTestServer());
  const owner = await ownerWithShop(server);
  const before = (await owner.pull()).body.until;
  await server.sql(`UPDATE "Account" SET "lastStamp" = ${lastStamp}`);
  const cursor = Math.max(before, (await owner.pull()).body.until);

  await owner.push([upsert('LedgerEntry', owner.entry())]);
  expect((await owner.pull(cursor)).body.changes.LedgerEntry).toHaveLength(1);
});

test('the digest notices one paisa changed behind its back', async () => {
  const server = await forThisTest(startTestServer());
  const owner = await ownerWithShop(server);
  await owner.push([upsert('LedgerEntry', owner.entry())]);
  const digest = async () => (await owner.call('GET', '/sync/digest')).body.tables.LedgerEntry;
  const before = await digest();
  await server.sql('UPDATE "LedgerEntry" SET "amountPaisa" = "amountPaisa" + 1');
  expect((await digest()).checksum).not.toBe(before.checksum);
});

test.each(['no', 'stale', 'fresh'])(
  'with %s statistics, a small push or pull reads few rows of a large account',
  async (statistics) => {
    const url = await scratchDatabaseUrl();
    /** A connection reports its counts when it ends. */
    async function rowsReadUpToClosing(server) {
      await server.close();
      const connections = 'SELECT FROM pg_stat_activity WHERE datname = current_database()';
      await until(async () => (await runSql(url, connections)).length === 1);
      const read = `SELECT (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes)
        + (SELECT sum(seq_tup_read) FROM pg_stat_user_tables) AS count`;
      return Number((await runSql(url, read))[0].count);
    }

    const seeding = await startServerOn(url);
    const { accessToken: token, entry, push } = await ownerWithShop(seeding);
    await push([upsert('LedgerEntry', entry())]);
    if (statistics === 'stale') await seeding.sql('ANALYZE');
    for (let batch = 0; batch < 50; batch += 1) {
      await push(Array.from({ length: 100 }, () => upsert('LedgerEntry', entry())));
    }
    if (statistics === 'fresh') await seeding.sql('ANALYZE');
    const [{ lastStamp }] = await seeding.sql('SELECT "lastStamp" FROM "Account"');
    const before = await rowsReadUpToClosing(seeding);

    const server = await startServerOn(url);
    const body = { ops: [upsert('LedgerEntry', entry())] };
    await server.call('POST', '/sync/push', { token, body });
    await server.call('GET', '/sync/pull?since=1&limit=10', { token });
    const pulled = await server.call('GET', `/sync/pull?since=${lastStamp}`, { token });
    const rowsRead = (await rowsReadUpToClosing(server)) - before;

    expect(pulled.body.changes.LedgerEntry).toHaveLength(1);
    expect(rowsRead).toBeGreaterThan(0);
    expect(rowsRead).toBeLessThan(200);
  },
);
