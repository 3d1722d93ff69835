import { dismissLostEdits, readLostEdits } from '@/sync/lost-edits';

import { lines } from '../support/phone';
import { edit, openAccount, signedInPhone, time } from './setup';

async function twoPhonesWithEntry() {
  const account = await openAccount();
  const id = await account.credit(account.phone, 500);
  await time.pass(1000);
  const setAmount = (on, taka, fields?) =>
    edit(on, 'LedgerEntry', id, { amountPaisa: taka * 100, ...fields });
  return { ...account, id, setAmount, other: await signedInPhone(account.number) };
}

test('an edit that lost is kept with both values until it is dismissed', async () => {
  const { phone, other, id, setAmount, balance } = await twoPhonesWithEntry();
  phone.line = lines.offline;
  await setAmount(phone, 550, { note: 'চাল' });
  await time.pass(60_000);
  await setAmount(other, 600);
  await other.sync();

  await phone.reconnect();
  await phone.start();

  expect(await phone.sql('SELECT note FROM LedgerEntry')).toEqual([['চাল']]);
  expect([await balance(phone), phone.status.lostEdits]).toEqual([600, 1]);
  const [lostEdit] = await phone.store.read(readLostEdits);
  expect(lostEdit.subject).toMatchObject({
    table: 'LedgerEntry',
    row: { id },
    contactName: 'রহিম',
  });
  expect([lostEdit.lost, lostEdit.kept]).toEqual([
    { amountPaisa: 550_00 },
    { amountPaisa: 600_00 },
  ]);

  await dismissLostEdits(phone.store, [lostEdit.id]);
  expect(await phone.store.read(readLostEdits)).toEqual([]);
  expect(phone.status.lostEdits).toBe(0);
});

test('on a tie the value that reached the server first stands on both phones', async () => {
  const { phone, other, setAmount, balance } = await twoPhonesWithEntry();
  await setAmount(phone, 550);
  await setAmount(other, 600);

  await other.sync();
  await phone.sync();

  expect([await balance(phone), await balance(other)]).toEqual([600, 600]);
});

test("losing to one's own later edit, after a lost reply, is no conflict", async () => {
  const { phone, setAmount, balance } = await twoPhonesWithEntry();
  await setAmount(phone, 550);
  await setAmount(phone, 600);
  phone.line = lines.losesReply;
  await phone.sync();

  await phone.reconnect();

  expect(await balance(phone)).toBe(600);
  expect(phone.status).toMatchObject({ pending: 0, lostEdits: 0 });
});

test('a page that was on its way does not undo an edit saved meanwhile', async () => {
  const { phone, other, setAmount, balance } = await twoPhonesWithEntry();
  await setAmount(other, 550, { note: 'চাল' });
  await other.sync();
  phone.line = async (request, deliver) => {
    if (request.ops) return lines.offline();
    const reply = await deliver();
    await time.sleep(1000);
    await setAmount(phone, 600);
    return reply;
  };

  await phone.sync();

  expect(await phone.sql('SELECT note FROM LedgerEntry')).toEqual([['চাল']]);
  expect([await balance(phone), phone.status.pending]).toEqual([600, 1]);
});
