import { eq } from 'drizzle-orm';

import { contacts } from '@/data/schema/ledger';
import { pendingOps } from '@/data/schema/local';
import { act, clockOffset } from '@/data/store/action';
import { migrate, NewerDatabaseError } from '@/data/store/migrate';
import { applyChanges } from '@/data/store/rows';

import { openNodeSqlite } from '../../dev/node/sqlite';
import { openShop } from '../support/shop';

async function shopWithContact() {
  const shop = await openShop();
  const { store, bookId, clock } = shop;
  const person = { bookId, name: 'রহিম', archived: false, deleted: false };
  const contactId = await act(store, (action) => action.create('Contact', person));
  const credit = {
    contactId,
    bookId,
    type: 'credit',
    purpose: 'regular',
    amountPaisa: 500_00,
    date: clock.now,
    day: '2027-01-15',
    deleted: false,
  };
  const contact = (id = contactId) =>
    store.read((db) => db.select().from(contacts).where(eq(contacts.id, id)).get());
  const ops = () => store.read((db) => db.select().from(pendingOps));
  return { ...shop, person, contactId, credit, contact, ops };
}

test('a row, its cached balance and its op commit together, then one signal follows', async () => {
  const { store, credit, contact, ops } = await shopWithContact();
  const heard = [];
  store.onChange((topics) => heard.push([...topics].sort()));

  const id = await act(store, (action) => action.create('LedgerEntry', credit));

  expect(await contact()).toMatchObject({ balancePaisa: 500_00, lastEntryDay: '2027-01-15' });
  expect((await ops()).at(-1).payload).toEqual({ id, ...credit });
  expect(heard).toEqual([['Contact', 'LedgerEntry', 'PendingOp']]);
});

test('an action that fails halfway leaves nothing and signals nothing', async () => {
  const { store, credit, contact, ops } = await shopWithContact();
  const queued = await ops();
  const listener = jest.fn();
  store.onChange(listener);

  const failing = act(store, async (action) => {
    await action.create('LedgerEntry', credit);
    await action.create('LedgerEntry', { ...credit, amountPaisa: 0 });
  });

  await expect(failing).rejects.toThrow();
  expect((await contact()).balancePaisa).toBe(0);
  expect(await ops()).toEqual(queued);
  expect(listener).not.toHaveBeenCalled();
});

test('an edit sends what changed, and an amount takes its type and purpose along', async () => {
  const { store, credit, ops } = await shopWithContact();
  const id = await act(store, (action) => action.create('LedgerEntry', credit));

  await act(store, (action) =>
    action.update('LedgerEntry', id, { ...credit, amountPaisa: 550_00 }),
  );

  expect((await ops()).at(-1).payload).toEqual({
    id,
    amountPaisa: 550_00,
    type: 'credit',
    purpose: 'regular',
  });
});

test('an entry does not touch the time of its contact', async () => {
  const { store, clock, credit, contact } = await shopWithContact();
  const { updatedAt } = await contact();
  clock.now += 60_000;

  await act(store, (action) => action.create('LedgerEntry', credit));

  expect((await contact()).updatedAt).toBe(updatedAt);
});

test('a write takes the corrected clock, and always comes after the row it edits', async () => {
  const { store, clock, contactId, contact } = await shopWithContact();
  const rename = (name) => act(store, (action) => action.update('Contact', contactId, { name }));
  await store.transact((tx) => clockOffset.write(tx, 5000));
  const corrected = clock.now + 5000;

  await rename('করিম');
  expect((await contact()).updatedAt).toBe(corrected);

  clock.now -= 86_400_000;
  await rename('জামাল');
  expect(await contact()).toMatchObject({ name: 'জামাল', updatedAt: corrected + 1 });
});

test('a contact that arrives after its entries gets their balance', async () => {
  const { store, person, credit, contact } = await shopWithContact();
  const id = store.newId();
  const entry = { ...credit, id: store.newId(), contactId: id, updatedAt: 1 };

  await store.transact((tx) => applyChanges(tx, 'LedgerEntry', [{ after: entry }]));
  await store.transact((tx) =>
    applyChanges(tx, 'Contact', [{ after: { ...person, id, updatedAt: 1 } }]),
  );

  expect((await contact(id)).balancePaisa).toBe(500_00);
});

test('opening a database again keeps its rows, and one from a newer app is refused', async () => {
  const connection = openNodeSqlite();
  await openShop(connection);

  await migrate(connection);
  expect(await connection.query('SELECT count(*) FROM Book', [])).toEqual([[3]]);

  await connection.exec('PRAGMA user_version = 999');
  await expect(migrate(connection)).rejects.toThrow(NewerDatabaseError);
});
