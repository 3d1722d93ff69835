import { pushReply } from '@bakinama/core/protocol';

import { ownerWithShop, remove, T0, upsert } from '../support/ops';
import { describeBoth } from './both';

describeBoth((api) => {
  let owner;
  beforeEach(async () => {
    owner = await ownerWithShop(api);
  });
  const editContact = (fields, time) =>
    upsert('Contact', { id: owner.contact.id, ...fields }, time);

  test('a replay, even a parallel one, is accepted and changes nothing', async () => {
    const op = upsert('LedgerEntry', owner.entry({ amountPaisa: 999_999_999_00 }));
    const replies = await Promise.all([owner.push([op]), owner.push([op, op])]);
    const { until } = (await owner.pull()).body;
    replies.push(await owner.push([op]));

    for (const { body } of replies) {
      expect(pushReply.parse(body)).toMatchObject({ accepted: [op.id], conflicts: [] });
    }
    expect(await owner.rows('LedgerEntry')).toEqual([{ ...op.payload, updatedAt: T0 }]);
    expect((await owner.pull(until)).body.changes).toEqual({});
  });

  test.each(['in order', 'reversed'])('edits of different fields both survive, %s', async (way) => {
    const ops = [
      editContact({ phone: '+8801811111111' }, T0 + 1),
      editContact({ nextPayDate: '2027-02-01' }, T0 + 2),
    ];
    for (const op of way === 'reversed' ? ops.reverse() : ops) {
      expect((await owner.push([op])).body.accepted).toEqual([op.id]);
    }
    expect(await owner.rows('Contact')).toMatchObject([
      {
        phone: '+8801811111111',
        nextPayDate: '2027-02-01',
        updatedAt: T0 + 2,
        fieldTimes: { phone: T0 + 1, name: T0 },
      },
    ]);
  });

  test.each([
    ['an older', T0 + 4],
    ['a tied', T0 + 5],
  ])('%s value is a conflict, yet the rest of its op applies', async (_age, time) => {
    await owner.push([editContact({ name: 'Winner' }, T0 + 5)]);
    const op = editContact({ name: 'Loser', note: 'kept' }, time);
    expect((await owner.push([op])).body).toMatchObject({
      accepted: [],
      conflicts: [{ id: op.id, table: 'Contact', row: { name: 'Winner', note: 'kept' } }],
    });
  });

  test('null clears a field, and leaving it out does not', async () => {
    await owner.push([editContact({ note: 'a', address: 'b' }, T0 + 1)]);
    await owner.push([editContact({ note: null }, T0 + 2)]);
    const [contact] = await owner.rows('Contact');
    expect([contact.note, contact.address]).toEqual([undefined, 'b']);
  });

  test('a later edit does not undo a delete, but a restore does', async () => {
    const entry = owner.entry();
    const { id } = entry;
    await owner.push([upsert('LedgerEntry', entry), remove('LedgerEntry', id)]);
    await owner.push([upsert('LedgerEntry', { id, note: 'late' }, T0 + 2)]);
    expect(await owner.rows('LedgerEntry')).toMatchObject([{ deleted: true, note: 'late' }]);
    await owner.push([upsert('LedgerEntry', { id, deleted: false }, T0 + 3)]);
    expect(await owner.rows('LedgerEntry')).toMatchObject([{ deleted: false }]);
  });

  test('an invoice is never edited, and stays deleted', async () => {
    const invoice = owner.invoice();
    await owner.push([upsert('Invoice', invoice), remove('Invoice', invoice.id)]);
    const { body } = await owner.push([upsert('Invoice', { ...invoice, number: 'X' }, T0 + 9)]);
    expect(body.conflicts).toMatchObject([{ row: { number: 'INV-0001', status: 'deleted' } }]);
  });

  test('a repair keeps the time of each field', async () => {
    const entry = owner.entry({ note: 'old' });
    const fieldTimes = { note: T0, amountPaisa: T0 + 9, 'no\0such': 1 };
    await owner.push([{ ...upsert('LedgerEntry', entry, T0 + 9), fieldTimes }]);
    expect((await owner.rows('LedgerEntry'))[0].fieldTimes).toEqual({ note: T0 });

    await owner.push([
      upsert('LedgerEntry', { id: entry.id, note: 'new', amountPaisa: 1 }, T0 + 5),
    ]);
    expect(await owner.rows('LedgerEntry')).toMatchObject([{ note: 'new', amountPaisa: 500_00 }]);
  });

  test.each([0, -1, Number.MAX_SAFE_INTEGER])('updatedAt may be %d', async (updatedAt) => {
    await owner.push([upsert('LedgerEntry', owner.entry(), updatedAt)]);
    expect(await owner.rows('LedgerEntry')).toMatchObject([{ updatedAt }]);
  });

  test('unknown and derived fields are ignored, and ids have no case', async () => {
    const stranger = await api.signIn();
    const entry = owner.entry({ note: `"'); DROP TABLE x; -- \\u0000 \\ \n\u0001 ৳ 😀` });
    const sent = {
      ...entry,
      id: entry.id.toUpperCase(),
      contactId: entry.contactId.toUpperCase(),
      ownerId: stranger.user.id,
      balanceAfterPaisa: 7,
      stamp: 1,
      updatedAt: 1,
      fieldTimes: { note: 1 },
    };
    await owner.push([upsert('LedgerEntry', sent), upsert('LedgerEntry', entry)]);
    expect(await owner.rows('LedgerEntry')).toEqual([{ ...entry, updatedAt: T0 }]);
    expect(Object.keys((await stranger.pull()).body.changes)).toEqual(['User']);
  });

  test('settings sync, but the phone number does not', async () => {
    await owner.push([upsert('User', { id: owner.user.id, language: 'en', phone: '01999999999' })]);
    expect((await api.signIn(owner.phone)).user).toEqual({ ...owner.user, language: 'en' });
  });

  test('two accounts may use the same ids without meeting', async () => {
    const stranger = await api.signIn();
    const { status } = await stranger.push([...owner.ops, editContact({ name: 'Theirs' }, T0 + 1)]);
    expect(status).toBe(200);
    expect(await owner.rows('Contact')).toEqual([{ ...owner.contact, updatedAt: T0 }]);
  });

  test('an empty push succeeds', async () => {
    expect((await owner.push([])).body).toMatchObject({ accepted: [], conflicts: [] });
  });
});
