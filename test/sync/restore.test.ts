import { randomBytes } from 'node:crypto';

import { readSettings, updateSettings } from '@/data/settings';

import { randomPhone } from '../support/api';
import { ownerWithShop, upsert } from '../support/ops';
import { lines } from '../support/phone';
import { newPhone, openAccount, requestsTo, server, signedInPhone, slowLine, time } from './setup';

const english = { language: 'en', digitStyle: 'latin' };
const indexesOf = (phone) =>
  phone.sql("SELECT sql FROM sqlite_master WHERE type = 'index' ORDER BY name");
const balanceOf = async (phone) => (await phone.sql('SELECT balancePaisa FROM Contact'))[0][0];

async function ownerWithEntries(thousands, fieldsOf = () => ({})) {
  const owner = await ownerWithShop(server);
  const entry = () => upsert('LedgerEntry', owner.entry({ amountPaisa: 1, ...fieldsOf() }));
  for (let push = 0; push < thousands; push++)
    await owner.push(Array.from({ length: 1000 }, entry));
  return owner;
}

let large;
beforeAll(async () => {
  large = await ownerWithEntries(11, () => ({ note: randomBytes(30).toString('hex') }));
});

test('a restore shows progress, and signals its tables only when all is stored and counted', async () => {
  const phone = await newPhone();
  phone.line = (request, deliver) => time.sleep(1000).then(() => deliver());
  await phone.signIn(large.phone);
  const progress = [phone.status.restore];
  const signalled = [];
  phone.store.onChange((topics) => signalled.push(topics.has('Shop') || topics.has('Contact')));

  for (let page = 0; page < 3; page++) {
    await time.pass(1000);
    progress.push(phone.status.restore);
  }

  expect(progress).toEqual([
    { rows: 0, total: null },
    { rows: 4004, total: 11_004 },
    { rows: 9004, total: 11_004 },
    null,
  ]);
  expect(signalled).toEqual([false, false, true]);
  expect(await balanceOf(phone)).toBe(11_000);
});

test('a restore resumes after a kill, and ends with every index', async () => {
  const phone = await newPhone();
  phone.line = (request, deliver) =>
    /since=[^0]/.test(request.path) ? lines.offline() : deliver();
  await phone.signIn(large.phone);
  await phone.start();
  expect(phone.status).toMatchObject({ activity: 'offline', restore: { rows: 4004 } });

  phone.killAfter(20);
  await phone.reconnect();
  expect(phone.isDead).toBe(true);
  await phone.start();

  expect(requestsTo(phone, '/sync/pull?since=0')).toHaveLength(1);
  expect(await balanceOf(phone)).toBe(11_000);
  expect(await indexesOf(phone)).toEqual(await indexesOf(await signedInPhone(randomPhone())));
});

test('a restore finishes at 100 kbit/s, in pages that shrink', async () => {
  const phone = await newPhone();
  phone.line = slowLine;
  await phone.signIn(large.phone);

  await time.pass(2 * 60_000);

  expect(requestsTo(phone, '/sync/pull').filter(({ signal }) => signal.aborted)).toHaveLength(1);
  expect(await balanceOf(phone)).toBe(11_000);
});

test('a restore finishes at 100 kbit/s although one push alone takes over 15 s', async () => {
  const owner = await ownerWithEntries(2, () => ({ note: randomBytes(375).toString('base64') }));
  const phone = await newPhone();
  phone.line = slowLine;
  await phone.signIn(owner.phone);

  await time.pass(5 * 60_000);

  expect(phone.status.restore).toBeNull();
  expect(await balanceOf(phone)).toBe(2000);
});

test('a restore that keeps getting a page through keeps retrying soon', async () => {
  const phone = await newPhone();
  let count = 0;
  phone.line = lines.at('/sync', (request, deliver) =>
    count++ % 2 ? lines.offline() : deliver({ path: request.path.replace(/limit=\d+/, 'limit=1') }),
  );
  await phone.signIn(large.phone);

  await time.pass(60_000);

  expect(phone.status.restore).toBeNull();
});

test('a new account takes the locale of the sign-in screen, and an existing one keeps its own', async () => {
  const number = randomPhone();
  const first = await signedInPhone(number, english);
  const second = await signedInPhone(number);
  expect(await first.store.read(readSettings)).toMatchObject(english);
  expect(await second.store.read(readSettings)).toMatchObject(english);

  const bengaliOwner = await openAccount();
  const third = await signedInPhone(bengaliOwner.number, english);
  expect(await third.store.read(readSettings)).toMatchObject({ language: 'bn' });
});

test('settings sync', async () => {
  const { phone, number } = await openAccount();
  const other = await signedInPhone(number);

  await updateSettings(phone.store, { reminderTime: '18:30' });
  await phone.sync();
  await other.sync();

  expect(await other.store.read(readSettings)).toMatchObject({ reminderTime: '18:30' });
});
