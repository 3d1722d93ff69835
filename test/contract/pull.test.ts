import { randomUUID } from 'node:crypto';

import { addToDigest, emptyDigest } from '@bakinama/core/digest';
import { digestReply, pullReply } from '@bakinama/core/protocol';
import { tableNames } from '@bakinama/core/records';

import { everyOtherRecord, ownerWithShop, remove, T0, upsert } from '../support/ops';
import { describeBoth, refusal } from './both';

describeBoth((api) => {
  let owner;
  let cursor;
  beforeEach(async () => {
    owner = await ownerWithShop(api);
    cursor = (await owner.pull()).body.until;
  });

  const pushEntries = (length) =>
    owner.push(Array.from({ length }, () => upsert('LedgerEntry', owner.entry())));

  async function nextPage(limit) {
    const page = pullReply.parse((await owner.pull(cursor, limit)).body);
    cursor = page.until;
    return { entries: page.changes.LedgerEntry ?? [], hasMore: page.hasMore };
  }

  test('every record comes back exactly as it was sent, and the digest agrees', async () => {
    const ops = everyOtherRecord(owner);
    await owner.push(ops);
    const { changes, until, total } = (await owner.pull()).body;
    for (const { table, payload } of [...owner.ops, ...ops]) {
      expect(changes[table]).toEqual([{ ...payload, updatedAt: T0 }]);
    }
    expect(total).toBe(tableNames.length);
    expect((await owner.push(ops)).body.conflicts).toEqual([]);

    const digest = digestReply.parse((await owner.call('GET', '/sync/digest')).body);
    expect(digest.until).toBe(until);
    for (const table of tableNames) {
      expect(digest.tables[table]).toEqual(addToDigest(emptyDigest, table, changes[table]));
    }
  });

  test("a digest covers all of a large table, and none of another account's", async () => {
    for (const count of [1000, 1000, 1]) await pushEntries(count);
    const digestOf = async ({ call }) => (await call('GET', '/sync/digest')).body.tables;
    expect((await digestOf(owner)).LedgerEntry).toEqual({
      ...addToDigest(emptyDigest, 'LedgerEntry', await owner.rows('LedgerEntry')),
      count: 2001,
    });
    expect((await digestOf(await api.signIn())).LedgerEntry).toEqual(emptyDigest);
  });

  test('a row written long ago and pushed now is after the cursor', async () => {
    await owner.push([upsert('LedgerEntry', owner.entry(), 1)]);
    expect(await nextPage()).toMatchObject({ entries: [{ updatedAt: 1 }], hasMore: false });
    expect(await nextPage()).toEqual({ entries: [], hasMore: false });
  });

  test('a page ends between pushes, and exceeds its limit only for a single push', async () => {
    for (const count of [2, 1, 2, 5, 3, 4]) await pushEntries(count);
    for (const [count, hasMore] of [
      [3, true],
      [2, true],
      [5, true],
      [3, true],
      [4, false],
    ]) {
      const page = await nextPage(3);
      expect([page.entries.length, page.hasMore]).toEqual([count, hasMore]);
    }
  });

  test('a row that changes after its page comes again, deleted or not', async () => {
    const id = randomUUID();
    await owner.push([upsert('LedgerEntry', owner.entry({ id }))]);
    await pushEntries(1);
    expect((await nextPage(1)).entries).toMatchObject([{ id, deleted: false }]);
    await owner.push([remove('LedgerEntry', id)]);
    expect((await nextPage(1)).hasMore).toBe(true);
    expect(await nextPage(1)).toMatchObject({ entries: [{ id, deleted: true }], hasMore: false });
  });

  test('pulling during parallel pushes yields each row once', async () => {
    let isPushing = true;
    const writers = [1, 2, 3, 4].map(async () => {
      for (let round = 0; round < 10; round += 1) await pushEntries(3);
    });
    const written = Promise.all(writers).finally(() => (isPushing = false));
    const pages = [];
    while (isPushing) pages.push((await nextPage(7)).entries);
    await written;
    pages.push((await nextPage()).entries);

    expect(pages.filter(({ length }) => length % 3 !== 0)).toEqual([]);
    const ids = pages.flat().map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([120, 120]);
  });

  test('a cursor that is ahead of the account is brought back, and skips nothing', async () => {
    cursor = Number.MAX_SAFE_INTEGER;
    expect(await nextPage()).toEqual({ entries: [], hasMore: false });
    await pushEntries(1);
    expect((await nextPage()).entries).toHaveLength(1);
  });

  test('a page holds 1,000 rows by default and 5,000 at most', async () => {
    for (const count of [1000, 1000, 1000, 1000, 1000, 1]) await pushEntries(count);
    const { body } = await owner.call('GET', `/sync/pull?since=${cursor}`);
    expect(body.changes.LedgerEntry.length).toBe(1000);
    expect((await nextPage(1e9)).entries.length).toBe(5000);
  });

  test.each([
    'since=-1',
    'since=1.5',
    'since=x',
    `since=${'9'.repeat(20)}`,
    'limit=0',
    'limit=%00',
  ])('%s is a bad request', async (query) => {
    expect(await owner.call('GET', `/sync/pull?${query}`)).toMatchObject(refusal(400));
  });
});
