import { randomPhone } from '../support/api';
import { smallShop } from '../support/ops';
import { startServerOn, startTestServer } from '../support/server';
import { forThisTest, heldWrites, holdWrites, until } from './helpers';

const start = (settings) => forThisTest(startTestServer({ LOG_LEVEL: 'silent', ...settings }));
const phone = '+8801712345678';

async function statusesOf(inputs, request) {
  const statuses = [];
  for (const input of inputs) statuses.push((await request(input)).status);
  return statuses;
}

test('the resend delay holds across processes, parallel calls and forms of the number', async () => {
  const settings = { CODE_RESEND_SECONDS: 600 };
  const first = await start(settings);
  const second = await forThisTest(startServerOn(first.databaseUrl, settings));
  const replies = await Promise.all(
    [first, second].flatMap((server) => [phone, '01712345678'].map((to) => server.requestCode(to))),
  );

  const [sent, refused] = replies.sort((a, b) => a.status - b.status);
  expect(replies.map(({ status }) => status)).toEqual([200, 429, 429, 429]);
  expect(sent.body.retryAfterSeconds).toBe(600);
  expect(refused.headers.get('Retry-After')).toMatch(/^\d{3}$/);
  expect([...first.sms.received(), ...second.sms.received()]).toHaveLength(1);
  expect((await first.requestCode(randomPhone())).status).toBe(200);

  await first.sql('UPDATE "RateLimit" SET expire = expire - 600000');
  expect((await first.requestCode(phone)).status).toBe(200);
});

test.each(['CODES_PER_NUMBER_HOURLY', 'CODES_PER_NUMBER_DAILY'])(
  '%s limits one number',
  async (name) => {
    const server = await start({ [name]: 2 });
    const statuses = await statusesOf([phone, phone, phone, randomPhone()], server.requestCode);
    expect(statuses).toEqual([200, 200, 429, 200]);
  },
);

test("a failing gateway spends none of a number's limits, and is reported once", async () => {
  const server = await start({ CODE_RESEND_SECONDS: 600, CODES_PER_NUMBER_HOURLY: 2 });
  server.sms.failing = true;
  expect(await statusesOf([phone, phone, phone], server.requestCode)).toEqual([502, 502, 502]);
  server.sms.failing = false;
  await server.signIn(phone);

  await until(() => server.mail.received.length > 0);
  expect(server.mail.received).toMatchObject([{ subject: expect.stringContaining('gateway') }]);
});

test('the daily cap stops every number, and is reported', async () => {
  const server = await start({ SMS_DAILY_CAP: 2 });
  const phones = Array.from({ length: 3 }, randomPhone);
  expect(await statusesOf(phones, server.requestCode)).toEqual([200, 200, 429]);
  expect(server.sms.received()).toHaveLength(2);

  await until(() => server.mail.received.length > 0);
  expect(server.mail.received).toMatchObject([{ subject: expect.stringContaining('cap') }]);
});

describe('the limit per address', () => {
  async function statusesFrom(hops, addresses) {
    const server = await start({ AUTH_CALLS_PER_ADDRESS_HOURLY: 1, TRUST_PROXY_HOPS: hops });
    return statusesOf(addresses, (address) =>
      server.requestCode(phone, { 'X-Forwarded-For': address }),
    );
  }

  test('ignores X-Forwarded-For without a proxy', async () => {
    expect(await statusesFrom(0, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('believes only what the proxy added', async () => {
    const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1', '::ffff:192.0.2.2', 'x'];
    expect(await statusesFrom(1, addresses)).toEqual([200, 200, 429, 429, 200]);
  });

  test('counts an IPv6 network as one', async () => {
    const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1'];
    expect(await statusesFrom(1, addresses)).toEqual([200, 429, 200]);
  });

  test('covers guesses, but never stops a signed-in phone', async () => {
    const server = await start({ AUTH_CALLS_PER_ADDRESS_HOURLY: 2 });
    const owner = await server.signIn();
    expect((await server.verify(phone, '123456')).status).toBe(429);
    expect((await server.refresh(owner.refreshToken)).status).toBe(200);
  });
});

test("one account's sync calls do not limit another's", async () => {
  const server = await start({ SYNC_CALLS_PER_ACCOUNT_MINUTE: 2 });
  const [busy, other] = [await server.signIn(), await server.signIn()];
  const statuses = await statusesOf([busy, busy, busy, other], (owner) => owner.pull());
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test("one account's waiting pushes leave connections for another", async () => {
  const server = await start({ DATABASE_POOL_SIZE: 3 });
  const [busy, other] = [await server.signIn(), await server.signIn()];
  const release = await holdWrites(server.databaseUrl, 'Shop');
  const pushes = Promise.all(Array.from({ length: 10 }, () => busy.push(smallShop().ops)));
  await until(async () => (await heldWrites(server.databaseUrl)) >= 2);

  expect((await other.pull()).status).toBe(200);
  await release();
  expect((await pushes).map(({ status }) => status)).toEqual(Array(10).fill(200));
});
