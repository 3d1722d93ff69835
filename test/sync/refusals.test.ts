import { act } from '@/data/store/action';
import { readRefusedActions } from '@/sync/refusals';
import { discardAction, resendAction } from '@/sync/resolve';

import { lines } from '../support/phone';
import { dated, edit, openAccount, requestsTo, signedInPhone, time } from './setup';

async function strictAccount() {
  const account = await openAccount();
  account.phone.line = lines.forbids('bad');
  return account;
}

async function refusedAfterSync(phone) {
  await phone.sync();
  return phone.store.read(readRefusedActions);
}

async function expectVerified(phone) {
  await time.pass(1000);
  expect(phone.status).toMatchObject({ pending: 0, refused: 0, lostEdits: 0 });
  await phone.syncNow();
  expect(phone.status.verification.outcome).toBe('matched');
}

test("a refused customer's entries wait, unsent, and other customers' go on", async () => {
  const { phone, addContact, credit, onServer } = await strictAccount();
  const contactId = await addContact(phone, 'bad');
  const waitingId = await credit(phone, 1, { contactId });
  const freeId = await credit(phone, 2);
  await phone.sync();
  phone.requests.length = 0;

  await edit(phone, 'LedgerEntry', waitingId, { note: 'চাল' });
  await phone.start();

  expect(await refusedAfterSync(phone)).toMatchObject([
    { subject: { table: 'Contact' }, field: 'name', waiting: 2, dependent: 2 },
  ]);
  expect(requestsTo(phone, '/sync/push')).toEqual([]);
  expect(await onServer('LedgerEntry')).toMatchObject([{ id: freeId }]);
  expect(phone.status).toMatchObject({ pending: 3, refused: 1 });
});

test('an action that came before a refused one on the same row is sent', async () => {
  const { phone, credit, onServer } = await strictAccount();
  const id = await credit(phone, 5);
  await edit(phone, 'LedgerEntry', id, { note: 'bad' });

  expect(await refusedAfterSync(phone)).toMatchObject([{ change: 'edit' }]);
  expect(await onServer('LedgerEntry')).toMatchObject([{ id, note: null }]);
});

test('a resent action carries the correction, and frees what waited', async () => {
  const { phone, addContact, credit, onServer } = await strictAccount();
  const contactId = await addContact(phone, 'bad');
  await credit(phone, 1, { contactId });
  const [refused] = await refusedAfterSync(phone);

  await edit(phone, 'Contact', contactId, { name: 'করিম' });
  await resendAction(phone.store, refused.id);

  await expectVerified(phone);
  expect(await onServer('Contact')).toContainEqual(expect.objectContaining({ name: 'করিম' }));
  expect(await onServer('LedgerEntry')).toHaveLength(1);
});

test("correcting an entry also clears the refused value from the entry's history", async () => {
  const { phone, credit, entry, onServer } = await strictAccount();
  const entryId = await credit(phone, 5, { note: 'bad' });
  const [refused] = await refusedAfterSync(phone);
  await act(phone.store, async (action) => {
    await action.update('LedgerEntry', entryId, { note: 'good' });
    const [before, after] = [entry(5, { note: 'bad' }), entry(5, { note: 'good' })];
    await action.create('EntryEdit', { entryId, kind: 'edit', before, after, ...dated });
  });

  await resendAction(phone.store, refused.id);

  await expectVerified(phone);
  expect(await onServer('LedgerEntry')).toMatchObject([{ note: 'good' }]);
});

test('an action that is resent unchanged is refused again, and a second tap does nothing', async () => {
  const { phone, credit, balance } = await strictAccount();
  await credit(phone, 5, { note: 'bad' });
  const [refused] = await refusedAfterSync(phone);

  await resendAction(phone.store, refused.id);
  await discardAction(phone.store, refused.id);

  expect(await refusedAfterSync(phone)).toEqual([refused]);
  expect(await balance(phone)).toBe(5);
});

test('discarding a new customer takes their entries along, and no other', async () => {
  const { phone, addContact, credit } = await strictAccount();
  const contactId = await addContact(phone, 'bad');
  await edit(phone, 'LedgerEntry', await credit(phone, 1, { contactId }), { note: 'চাল' });
  const keptId = await credit(phone, 2);
  const [refused] = await refusedAfterSync(phone);

  await discardAction(phone.store, refused.id);

  await expectVerified(phone);
  expect(await phone.sql('SELECT name FROM Contact')).toEqual([['রহিম']]);
  expect(await phone.sql('SELECT id FROM LedgerEntry')).toEqual([[keptId]]);
});

test('discarding an edit keeps the credits and edits that waited behind it', async () => {
  const { phone, contactId, credit, balance } = await strictAccount();
  await edit(phone, 'Contact', contactId, { name: 'bad' });
  await credit(phone, 70);
  await edit(phone, 'Contact', contactId, { address: 'মিরপুর' });
  const [refused] = await refusedAfterSync(phone);
  expect(refused).toMatchObject({ waiting: 2, dependent: 0 });

  await discardAction(phone.store, refused.id);

  await expectVerified(phone);
  expect(await phone.sql('SELECT name, address FROM Contact')).toEqual([['রহিম', 'মিরপুর']]);
  expect(await balance(phone)).toBe(70);
});

test('a pulled value that lost to a refused edit comes back when that is discarded', async () => {
  const { phone, number, credit, balance } = await strictAccount();
  const id = await credit(phone, 500);
  await phone.sync();
  const other = await signedInPhone(number);
  await edit(other, 'LedgerEntry', id, { amountPaisa: 550_00 });
  other.line = lines.offline;
  await time.pass(1000);
  await edit(phone, 'LedgerEntry', id, { amountPaisa: 600_00, note: 'bad' });
  await other.reconnect();
  const [refused] = await refusedAfterSync(phone);
  expect(await balance(phone)).toBe(600);

  await discardAction(phone.store, refused.id);

  expect(await balance(phone)).toBe(550);
  await expectVerified(phone);
});
