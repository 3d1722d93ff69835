import { readSettings, updateSettings } from '@/data/settings';
import { selectRows } from '@/data/store/rows';

import { JPEG } from '../support/ops';
import { lines } from '../support/phone';
import { dumpOf, edit, openAccount, requestsTo, server, signedInPhone, time } from './setup';

const HOUR = 3_600_000;
const entriesOf = (phone) =>
  phone.store.read((db) => selectRows(db, 'LedgerEntry', 'ORDER BY id', []));

test('the backup is verified daily and on "Sync now", and only with an empty queue', async () => {
  const { phone, credit } = await openAccount();
  await time.pass(23 * HOUR);
  await phone.sync();
  expect(phone.status.verification).toBeNull();

  await time.pass(HOUR);
  await phone.sync();
  await phone.sync();
  expect(phone.status.verification).toEqual({ at: time.now, outcome: 'matched', remaining: [] });
  await phone.syncNow();

  phone.line = lines.forbids('bad');
  await credit(phone, 1, { note: 'bad' });
  await phone.syncNow();
  expect(requestsTo(phone, '/sync/digest')).toHaveLength(2);
});

test('saves on either phone during a check cause no repair', async () => {
  const { phone, number, credit } = await openAccount();
  const other = await signedInPhone(number);
  phone.line = lines.at('/sync/digest', async (request, deliver) => {
    phone.line = lines.good;
    await credit(phone, 1);
    await credit(other, 2);
    await time.sleep(1000);
    return deliver();
  });

  await phone.syncNow();

  expect(phone.status.verification.outcome).toBe('matched');
});

test("a server restored from last night's dump gets today's rows and photos back", async () => {
  const { phone, number, credit, balance } = await openAccount();
  const id = await credit(phone, 100, { note: 'চাল' });
  await phone.sync();
  const restoreDump = await dumpOf(phone);
  await time.pass(HOUR);
  const photoUrl = await phone.session.photos.keep(JPEG);
  await edit(phone, 'LedgerEntry', id, { amountPaisa: 150_00 });
  await credit(phone, 30, { photoUrl });
  await time.pass(HOUR);
  const before = await entriesOf(phone);
  await restoreDump();

  await phone.sync();

  expect(phone.status.verification).toMatchObject({ outcome: 'repaired', remaining: [] });
  const fresh = await signedInPhone(number);
  expect(await entriesOf(fresh)).toEqual(before);
  expect(await balance(fresh)).toBe(180);
  expect(await fresh.session.photos.uriOf(photoUrl)).not.toBeNull();
});

test('a repair mends both sides, and sends only what the server lacks', async () => {
  const { phone, number, credit, balance } = await openAccount();
  await credit(phone, 1, { photoUrl: await phone.session.photos.keep(JPEG) });
  const damagedId = await credit(phone, 20);
  await phone.sync();
  const restoreDump = await dumpOf(phone);
  const lostId = await credit(phone, 300);
  await time.pass(1000);
  await restoreDump();
  const other = await signedInPhone(number);
  await credit(other, 4000);
  await other.sync();
  await phone.sql("UPDATE LedgerEntry SET note = 'damaged' WHERE id = ?", damagedId);
  phone.requests.length = 0;

  await phone.syncNow();
  await other.sync();

  const sent = requestsTo(phone, '/sync/push').flatMap(({ ops }) => ops);
  expect(sent.map(({ payload }) => payload.id)).toEqual([lostId]);
  expect(requestsTo(phone, '/media').map(({ method }) => method)).toEqual(['HEAD']);
  expect(await entriesOf(phone)).toEqual(await entriesOf(other));
  expect([await balance(phone), await balance(other)]).toEqual([4321, 4321]);
});

test('queued work on rows that the server lost heals by itself, even beside a refused action', async () => {
  const { phone, addContact, credit, onServer } = await openAccount();
  const restoreDump = await dumpOf(phone);
  const contactId = await addContact(phone, 'করিম');
  const id = await credit(phone, 100, { contactId });
  await phone.sync();
  await restoreDump();
  phone.line = lines.forbids('bad');
  await credit(phone, 1, { note: 'bad' });
  await edit(phone, 'LedgerEntry', id, { amountPaisa: 150_00 });
  await credit(phone, 30, { contactId });

  await phone.sync();

  expect(phone.status).toMatchObject({ pending: 1, refused: 1, lostEdits: 0, isRepairing: false });
  const amounts = (await onServer('LedgerEntry')).map(({ amountPaisa }) => Number(amountPaisa));
  expect(amounts.sort()).toEqual([150_00, 30_00]);
});

test('a repair that is cut off keeps the data through a sign-out, and then goes on', async () => {
  const { phone, number, credit, onServer } = await openAccount();
  const restoreDump = await dumpOf(phone);
  await credit(phone, 100);
  await phone.sync();
  await restoreDump();
  phone.line = lines.at('/sync/push', lines.offline);
  await phone.sync();
  expect(phone.status).toMatchObject({ pending: 0, isRepairing: true });

  await phone.signOut();
  await phone.start();
  phone.line = lines.good;
  await phone.signIn(number);

  expect(await onServer('LedgerEntry')).toHaveLength(1);
});

test('a check repairs once, reports what remains, and a sign-out keeps that', async () => {
  const { phone, number, credit, balance, onServer } = await openAccount();
  const restoreDump = await dumpOf(phone);
  await credit(phone, 1, { note: 'bad' });
  await credit(phone, 20);
  await phone.sync();
  await restoreDump();
  phone.line = lines.forbids('bad');

  await phone.syncNow();

  expect(phone.status.verification).toMatchObject({
    outcome: 'differs',
    remaining: [{ table: 'LedgerEntry', onPhone: 2, onServer: 1 }],
  });
  expect(requestsTo(phone, '/sync/pull?since=0')).toHaveLength(1);
  expect(await onServer('LedgerEntry')).toHaveLength(1);
  await phone.signOut();
  await phone.signIn(number);
  expect(await balance(phone)).toBe(21);
});

test('a dump that also ends the sign-in loses nothing, even if the user signs out first', async () => {
  const { phone, number, credit, onServer } = await openAccount();
  const restoreDump = await dumpOf(phone);
  await credit(phone, 100);
  await phone.sync();
  await restoreDump();
  await phone.expire('Session');
  const other = await signedInPhone(number);
  await credit(other, 20);
  await other.sync();
  await phone.sync();

  await phone.signOut();
  await phone.signIn(number);

  expect(await onServer('LedgerEntry')).toHaveLength(2);
});

test('when the dump is older than the account, the new account gets all that the phone holds', async () => {
  const { phone, number, credit, balance } = await openAccount();
  const lostId = phone.session.account.id;
  const photoUrl = await phone.session.photos.keep(JPEG);
  await credit(phone, 100, { photoUrl });
  await phone.sync();
  await server.sql('DELETE FROM "Account" WHERE id = $1', [lostId]);
  await credit(phone, 20);
  await updateSettings(phone.store, { reminderTime: '18:30' });
  await phone.sync();
  expect(phone.state.isExpired).toBe(true);

  await phone.signIn(number);

  expect(phone.session.account.id).not.toBe(lostId);
  expect(phone.status).toMatchObject({ pending: 0, verification: { outcome: 'repaired' } });
  const fresh = await signedInPhone(number);
  expect(await balance(fresh)).toBe(120);
  expect(await fresh.store.read(readSettings)).toMatchObject({ reminderTime: '18:30' });
  expect(await fresh.session.photos.uriOf(photoUrl)).not.toBeNull();
});
