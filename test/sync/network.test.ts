import { randomBytes } from 'node:crypto';

import { act } from '@/data/store/action';
import { hasClockGoneBack } from '@/sync/status';

import { lines, never } from '../support/phone';
import { openAccount, requestsTo, slowLine, time } from './setup';

const HOUR = 3_600_000;

function secondsBetween(requests) {
  return requests.slice(1).map(({ at }, index) => (at - requests[index].at) / 1000);
}

test('retries come at 5, 30 and 120 s, then every 10 minutes, and end with success', async () => {
  const { phone, credit } = await openAccount();
  phone.line = lines.offline;
  await credit(phone, 1);

  await time.pass(25 * 60_000);
  expect(secondsBetween(phone.requests)).toEqual([5, 30, 120, 600, 600]);
  expect(await phone.sql('SELECT tries FROM PendingOp')).toEqual([[6]]);

  phone.line = lines.good;
  await time.pass(HOUR);
  expect(requestsTo(phone, '/sync/push')).toHaveLength(7);
  expect(phone.status.pending).toBe(0);
});

test('saves made offline do not put the next retry off', async () => {
  const { phone, credit } = await openAccount();
  phone.line = lines.offline;
  for (const taka of [1, 2, 3, 4]) await credit(phone, taka).then(() => time.pass(1000));

  phone.line = lines.good;
  await time.pass(2000);

  expect(phone.status.pending).toBe(0);
});

test('behind a backlog, the attempt after an offline save carries only a small batch', async () => {
  const { phone, credit } = await openAccount();
  phone.line = lines.offline;
  for (let count = 0; count < 300; count++) await credit(phone, 1);
  await time.pass(1000);

  await credit(phone, 1);
  await time.pass(1000);

  expect([phone.requests.at(-1).ops.length, phone.status.pending]).toEqual([64, 301]);
});

test('batches grow again after a time-out, even when every reply takes seconds', async () => {
  const { phone, credit } = await openAccount();
  phone.line = never;
  await credit(phone, 1);
  await time.pass(16_000);
  for (let count = 0; count < 300; count++) await credit(phone, 1);

  phone.line = (request, deliver) => time.sleep(4000).then(() => deliver());
  await phone.sync();

  expect(phone.status.pending).toBe(0);
  expect(requestsTo(phone, '/sync/push').length).toBeLessThan(12);
});

test('a retry waits as long as a 429 asks', async () => {
  const { phone, credit } = await openAccount();
  phone.line = lines.refuses(429, { 'Retry-After': '42' });
  await credit(phone, 1);

  await time.pass(60_000);

  expect(secondsBetween(phone.requests)).toEqual([42]);
});

const emptyReply = async () => Response.json({ accepted: [], conflicts: [], serverTime: 1 });

test.each([
  ['a login page', lines.page(200), 'offline'],
  ['a login page with status 401', lines.page(401), 'offline'],
  ['a login page with status 422', lines.page(422), 'offline'],
  ['a login page with status 511', lines.page(511), 'offline'],
  ['a reply that names none of the ops', emptyReply, 'offline'],
  ["a proxy's 502", lines.page(502), 'serverTrouble'],
  ['a 404', lines.refuses(404), 'serverTrouble'],
  ['a 408', lines.refuses(408), 'serverTrouble'],
  ['a 429', lines.refuses(429), 'serverTrouble'],
  ['a 500', lines.refuses(500), 'serverTrouble'],
])('%s is retried, and is neither a success nor a refusal', async (_, line, activity) => {
  const { phone, credit, onServer } = await openAccount();
  phone.line = line;
  await credit(phone, 1);
  await time.pass(1000);
  expect(phone.status).toMatchObject({ activity, pending: 1, refused: 0 });
  expect(phone.state.isExpired).toBe(false);

  phone.line = lines.good;
  await time.pass(5000);

  expect(await onServer('LedgerEntry')).toHaveLength(1);
});

test('the time-out covers a body that stalls after its headers', async () => {
  const { phone } = await openAccount();
  phone.line = async () => new Response(new ReadableStream());
  const startedAt = time.now;

  await phone.sync();

  expect(time.now - startedAt).toBe(15_000);
  expect(phone.status.activity).toBe('offline');
});

test('storage that takes no writes fails the run, and loses and doubles nothing', async () => {
  const { phone, credit, onServer } = await openAccount();
  await credit(phone, 1);
  await phone.sql('PRAGMA query_only = ON');
  await phone.sync();
  expect(phone.status).toMatchObject({ activity: 'phoneTrouble', pending: 1 });

  await phone.sql('PRAGMA query_only = OFF');
  await time.pass(5000);

  expect([phone.status.pending, (await onServer('LedgerEntry')).length]).toEqual([0, 1]);
});

test('a save during a run goes with the next one, and runs never overlap', async () => {
  const { phone, credit, onServer } = await openAccount();
  let open = 0;
  let mostOpen = 0;
  phone.line = async (request, deliver) => {
    mostOpen = Math.max(mostOpen, ++open);
    await time.sleep(2000);
    return deliver().finally(() => open--);
  };

  for (const taka of [1, 2, 3, 4, 5]) {
    await credit(phone, taka);
    phone.session.sync.nudge();
    await time.pass(900);
  }
  await time.pass(20_000);

  expect(await onServer('LedgerEntry')).toHaveLength(5);
  expect([mostOpen, phone.status.pending]).toEqual([1, 0]);
});

test('on 413 the batch halves, never splits an action, and gives up only on a single one', async () => {
  const { phone, entry, onServer } = await openAccount();
  for (const size of [3, 3, 5, 3]) {
    await act(phone.store, async (action) => {
      for (let count = 0; count < size; count++) await action.create('LedgerEntry', entry(1));
    });
  }
  phone.line = (request, deliver) => (request.ops?.length > 4 ? lines.refuses(413)() : deliver());
  await time.pass(0);
  expect(phone.status.pending).toBe(4);

  await phone.sync();

  const sizes = requestsTo(phone, '/sync/push').map(({ ops }) => ops.length);
  expect(sizes.slice(0, 3)).toEqual([14, 6, 3]);
  expect(await onServer('LedgerEntry')).toHaveLength(9);
  expect(phone.status).toMatchObject({ pending: 1, refused: 1 });
});

test('a backlog gets through at 100 kbit/s, in batches that shrink', async () => {
  const { phone, credit, onServer } = await openAccount();
  for (let count = 0; count < 1200; count++) {
    await credit(phone, 1, { note: randomBytes(100).toString('hex') });
  }
  phone.line = slowLine;

  await time.pass(5 * 60_000);

  const [first, second] = requestsTo(phone, '/sync/push');
  expect(first.signal.aborted).toBe(true);
  expect(second.ops.length).toBeLessThan(first.ops.length / 2);
  expect(await onServer('LedgerEntry')).toHaveLength(1200);
  expect(phone.status).toMatchObject({ pending: 0, activity: 'idle' });
});

test('a backlog of the longest Bengali notes stays within the size of a push', async () => {
  const { phone, credit } = await openAccount();
  for (let count = 0; count < 1100; count++) await credit(phone, 1, { note: 'ক'.repeat(500) });

  await phone.sync();

  const bytes = requestsTo(phone, '/sync/push').map(({ body }) => Buffer.byteLength(body));
  expect(bytes).toHaveLength(2);
  expect(Math.max(...bytes)).toBeLessThan(2_000_000);
  expect(phone.status.pending).toBe(0);
});

test('a clock that reads earlier than at the last sync is noticed, unless it was put right', async () => {
  const { phone } = await openAccount();
  const hasGoneBack = () => hasClockGoneBack(phone.status, phone.store.now());
  expect(hasGoneBack()).toBe(false);
  phone.clockAheadMs = -HOUR;
  expect(hasGoneBack()).toBe(true);

  phone.clockAheadMs = 24 * HOUR;
  await phone.sync();
  phone.clockAheadMs = 0;

  expect(hasGoneBack()).toBe(false);
});
