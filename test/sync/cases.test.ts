import { readRefusedActions } from '@/sync/refusals';

import { randomPhone } from '../support/api';
import { lines } from '../support/phone';
import { edit, openAccount, requestsTo, signedInPhone, time } from './setup';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

test('two offline entries go from pending to synced, and come back after a reinstall', async () => {
  const { phone, number, credit, balance } = await openAccount();
  phone.line = lines.offline;
  await credit(phone, 100);
  await credit(phone, 200);
  await time.pass(1000);
  expect(phone.status).toMatchObject({ pending: 2, activity: 'offline' });

  await phone.reconnect();

  expect(phone.status).toMatchObject({ pending: 0, activity: 'idle', lastSyncAt: time.now });
  expect(await balance(await signedInPhone(number))).toBe(300);
});

test('a lost reply, then the retry and "Sync now" together, leave one entry', async () => {
  const { phone, credit, balance, onServer } = await openAccount();
  phone.line = lines.losesReply;
  await credit(phone, 500);
  await time.pass(4000);

  phone.line = (request, deliver) => time.sleep(2000).then(() => deliver());
  await phone.syncNow();

  expect(await onServer('LedgerEntry')).toHaveLength(1);
  expect(await balance(phone)).toBe(500);
  expect(phone.status).toMatchObject({ pending: 0, lostEdits: 0 });
});

test('of three entries the refused one stays, listed as failed, and two sync', async () => {
  const { phone, credit, balance, onServer } = await openAccount();
  phone.line = lines.forbids('bad');
  await credit(phone, 1);
  const id = await credit(phone, 20, { note: 'bad' });
  await credit(phone, 300);

  await phone.sync();

  expect(await onServer('LedgerEntry')).toHaveLength(2);
  expect(await balance(phone)).toBe(321);
  expect(phone.status).toMatchObject({ pending: 1, refused: 1, activity: 'idle' });
  expect(await phone.store.read(readRefusedActions)).toMatchObject([
    {
      subject: { table: 'LedgerEntry', row: { id, amountPaisa: 20_00 }, contactName: 'রহিম' },
      change: 'create',
      reason: 'invalid',
      field: 'note',
      waiting: 0,
    },
  ]);
});

test('an entry written offline an hour ago reaches a phone that has synced since', async () => {
  const { phone: a, number, credit, balance } = await openAccount();
  const b = await signedInPhone(number);
  a.line = lines.offline;
  await credit(a, 100);
  await time.pass(HOUR);
  await credit(b, 50);
  await b.sync();

  await a.reconnect();
  await b.sync();

  expect([await balance(a), await balance(b)]).toEqual([150, 150]);
});

test('an edit from a clock that is a year ahead can be corrected, and that phone is told', async () => {
  const { phone: a, number, credit, balance } = await openAccount();
  const id = await credit(a, 500);
  await a.sync();
  a.clockAheadMs = YEAR;
  await edit(a, 'LedgerEntry', id, { amountPaisa: 550_00 });
  await a.sync();

  const b = await signedInPhone(number);
  await edit(b, 'LedgerEntry', id, { amountPaisa: 600_00 });
  await b.sync();
  await a.sync();

  expect([await balance(a), await balance(b)]).toEqual([600, 600]);
  expect([a.status.clockAheadMs, b.status.clockAheadMs]).toEqual([YEAR, null]);
});

test.each([
  [0, 1],
  [1, 0],
])('offline changes to a number and a payment date both survive (order %i, %i)', async (x, y) => {
  const { phone, number, contactId } = await openAccount();
  const phones = [phone, await signedInPhone(number)];
  await edit(phones[0], 'Contact', contactId, { phone: '+8801811111111' });
  await edit(phones[1], 'Contact', contactId, { nextPayDate: '2027-02-01' });

  for (const index of [x, y, x]) await phones[index].sync();

  for (const each of phones) {
    expect(await each.sql('SELECT phone, nextPayDate FROM Contact')).toEqual([
      ['+8801811111111', '2027-02-01'],
    ]);
    expect(each.status.lostEdits).toBe(0);
  }
});

test('a push of 200 that is never answered times out at 15 s, and arrives once across a restart', async () => {
  const { phone, credit, balance, onServer } = await openAccount();
  for (let count = 0; count < 200; count++) await credit(phone, 1);
  phone.line = lines.neverAnswers;
  await time.pass(250 + 14_999);
  const [push] = requestsTo(phone, '/sync/push');
  expect([push.ops.length, push.signal.aborted]).toEqual([200, false]);
  await time.pass(1);
  expect(push.signal.aborted).toBe(true);
  expect(await phone.sql('SELECT count(*) FROM PendingOp WHERE tries = 1')).toEqual([[200]]);

  await time.pass(6000);
  expect(requestsTo(phone, '/sync/push')).toHaveLength(2);
  phone.line = lines.good;
  await phone.start();

  expect(await onServer('LedgerEntry')).toHaveLength(200);
  expect(await balance(phone)).toBe(200);
  expect(phone.status.pending).toBe(0);
});

test('unsent entries wait for their own account while another uses the phone', async () => {
  const { phone, number, credit, balance, onServer } = await openAccount();
  phone.line = lines.offline;
  for (const taka of [1, 2, 3]) await credit(phone, taka);
  await time.pass(0);
  expect(phone.status.pending).toBe(3);
  await phone.signOut();

  phone.line = lines.good;
  phone.requests.length = 0;
  await phone.signIn(randomPhone());
  await phone.syncNow();
  expect(await phone.sql('SELECT * FROM LedgerEntry')).toEqual([]);
  expect(requestsTo(phone, '/sync/push')).toEqual([]);
  await phone.signOut();

  await phone.signIn(number);
  expect(await balance(phone)).toBe(6);
  expect(await onServer('LedgerEntry')).toHaveLength(3);
});
