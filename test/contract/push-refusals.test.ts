import { randomUUID } from 'node:crypto';

import { ownerWithShop, remove, T0, upsert } from '../support/ops';
import { describeBoth, refusal } from './both';

describeBoth((api) => {
  let owner;
  beforeAll(async () => {
    owner = await ownerWithShop(api);
  });

  /** Pushes `ops` after a good one, and checks that nothing is applied. */
  async function refusedOf(...ops) {
    const { until } = (await owner.pull()).body;
    const reply = await owner.push([upsert('LedgerEntry', owner.entry()), ...ops]);
    expect(reply).toMatchObject(refusal(422));
    expect((await owner.pull(until)).body.changes).toEqual({});
    return reply.body.error.ops;
  }

  test.each([
    ['amountPaisa', 0],
    ['amountPaisa', 1.5],
    ['amountPaisa', '100'],
    ['amountPaisa', 999_999_999_01],
    ['amountPaisa', null],
    ['amountPaisa', undefined],
    ['type', 'gift'],
    ['day', '2027-02-30'],
    ['day', '0000-01-01'],
    ['date', 1e300],
    ['note', 'ক'.repeat(501)],
    ['note', 'a\0b'],
    ['note', '\ud83d'],
    ['photoUrl', 'file:///data/slip.jpg'],
    ['id', 'not-a-uuid'],
  ])('an entry with a bad %s is invalid (%#)', async (field, value) => {
    const op = upsert('LedgerEntry', owner.entry({ [field]: value }));
    expect(await refusedOf(op)).toEqual([{ id: op.id, reason: 'invalid', field }]);
  });

  test.each([
    ['totalPaisa', () => ({ totalPaisa: 101 })],
    ['paidPaisa', () => ({ paidPaisa: 101 })],
    ['lines', ({ lines }) => ({ lines: Array(201).fill(lines[0]) })],
    ['lines', () => ({ lines: Array(600_000).fill({}) })],
  ])('an invoice with bad %s is invalid', async (field, spoil) => {
    const op = upsert('Invoice', owner.invoice(spoil(owner.invoice())));
    expect(await refusedOf(op)).toEqual([{ id: op.id, reason: 'invalid', field }]);
  });

  test.each([
    ['table', 'constructor'],
    ['op', 'merge'],
    ['payload', null],
    ['updatedAt', 'now'],
    ['fieldTimes', Object.fromEntries(Array(150_000).fill('').entries())],
  ])('an op with a bad %s is invalid', async (field, value) => {
    const op = { ...upsert('LedgerEntry', owner.entry()), [field]: value };
    expect(await refusedOf(op)).toEqual([{ id: op.id, reason: 'invalid', field }]);
  });

  test('a shop cannot be deleted', async () => {
    expect(await refusedOf(remove('Shop', owner.shop.id))).toMatchObject([{ reason: 'invalid' }]);
  });

  test('a parent must come before its child', async () => {
    const contact = { ...owner.contact, id: randomUUID() };
    const child = upsert('LedgerEntry', owner.entry({ contactId: contact.id }));
    expect(await refusedOf(child, upsert('Contact', contact))).toEqual([
      { id: child.id, reason: 'missingParent', field: 'contactId' },
    ]);
  });

  test('every bad op is named, but not those that only depend on one', async () => {
    const blank = upsert('Contact', { ...owner.contact, id: randomUUID(), name: ' ' });
    const child = upsert('LedgerEntry', owner.entry({ contactId: blank.payload.id }));
    const orphan = remove('LedgerEntry', randomUUID());
    expect(await refusedOf(blank, child, remove('LedgerEntry', child.payload.id), orphan)).toEqual([
      { id: blank.id, reason: 'invalid', field: 'name' },
      { id: orphan.id, reason: 'missingRow' },
    ]);
  });

  test("another account's rows cannot be edited, deleted or pointed at", async () => {
    const stranger = await ownerWithShop(api);
    const { changes } = (await stranger.pull()).body;
    const refused = await refusedOf(
      upsert('LedgerEntry', stranger.entry()),
      upsert('Book', { id: stranger.book.id, name: 'Mine' }, T0 + 1),
      remove('Contact', stranger.contact.id),
      upsert('User', { ...stranger.user, language: 'en' }),
    );
    const reasons = refused.map(({ reason }) => reason);
    expect(reasons).toEqual(['missingParent', 'missingRow', 'missingRow', 'missingRow']);
    expect((await stranger.pull()).body.changes).toEqual(changes);
  });

  test.each(['', '{', '[]', 'null', '{"ops":{}}', '{"ops":[null]}', '{"ops":[{"id":1}]}'])(
    'the body %p is a bad request',
    async (body) => {
      expect(await owner.call('POST', '/sync/push', { body })).toMatchObject(refusal(400));
    },
  );

  test('a push holds at most 1,000 ops and 2 MB', async () => {
    const { entry, push } = await ownerWithShop(api);
    const ops = Array.from({ length: 1001 }, () => upsert('LedgerEntry', entry()));
    expect(await push(ops)).toMatchObject(refusal(413));
    expect(await push([{ ...ops[0], padding: 'x'.repeat(2 ** 21) }])).toMatchObject(refusal(413));
    expect((await push(ops.slice(1))).body.accepted).toHaveLength(1000);
  });
});
