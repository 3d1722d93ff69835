import { invoiceMarkAfter } from '@bakinama/core/api/invoice-mark';
import { openDatabase } from '@bakinama/server/db/database';
import { sweepExpired } from '@bakinama/server/db/sweep';
import { createLog } from '@bakinama/server/log';

import { otherCode, randomPhone } from '../support/api';
import { startTestServer } from '../support/server';
import { dumpOf } from './helpers';

let server;
beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' });
});
afterAll(() => server.close());

const age = (table, interval) =>
  server.sql(`UPDATE "${table}" SET "expiresAt" = "expiresAt" - $1::interval`, [interval]);

async function sentCode(phone = randomPhone()) {
  await server.requestCode(phone);
  return { phone, code: server.lastCode(phone) };
}

test('the message fits one SMS, and its only digits are a random code', async () => {
  const phone = randomPhone();
  for (let count = 0; count < 5; count += 1) await server.requestCode(phone);
  const texts = server.sms.received(phone).map(({ text }) => text);
  for (const text of texts) expect(text).toMatch(/^\D+\d{6}\D+$/);
  expect(texts[0].length).toBeLessThan(70);
  expect(new Set(texts).size).toBeGreaterThan(2);
});

test.each([
  ['4 minutes', 200],
  ['5 minutes', 401],
])('after %s a code gets %i', async (interval, status) => {
  const { phone, code } = await sentCode();
  await age('SignInCode', interval);
  expect((await server.verify(phone, code)).status).toBe(status);
});

test('a new code has new tries, and one that was not sent replaces nothing', async () => {
  const { phone, code: first } = await sentCode();
  for (let count = 0; count < 5; count += 1) await server.verify(phone, otherCode(first));
  const { code } = await sentCode(phone);
  server.sms.failing = true;
  await server.requestCode(phone);
  server.sms.failing = false;
  expect((await server.verify(phone, code)).status).toBe(200);
});

test('an access token lasts an hour, and a session 180 days from its last refresh', async () => {
  const owner = await server.signIn();
  await age('AccessToken', '1 hour');
  expect((await owner.pull()).status).toBe(401);
  for (const [days, status] of [
    [179, 200],
    [179, 200],
    [181, 401],
  ]) {
    await age('Session', `${days} days`);
    expect((await server.refresh(owner.refreshToken)).status).toBe(status);
  }
});

test('the database holds no code or token, nor the number of one who has not signed in', async () => {
  const owner = await server.signIn();
  const { body: next } = await server.refresh(owner.refreshToken);
  const { phone, code } = await sentCode();
  const dump = (await dumpOf(server)).map(({ text }) => text).join();

  expect(dump).toContain(owner.phone);
  expect(dump).not.toMatch(new RegExp(`[(,]${code}[,)]`));
  for (const secret of [phone, owner.accessToken, owner.refreshToken, ...Object.values(next)]) {
    expect(dump).not.toContain(secret);
  }
});

test('the sweep removes what has expired, and nothing else', async () => {
  await server.signIn();
  await sentCode();
  for (const table of ['SignInCode', 'Session']) await age(table, '1 year');
  await server.sql('UPDATE "RateLimit" SET expire = 1');
  const owner = await server.signIn();

  const db = openDatabase(server.databaseUrl, 1, createLog('silent'));
  await sweepExpired(db).finally(() => db.$client.end());
  expect(await server.sql('SELECT FROM "SignInCode"')).toHaveLength(0);
  expect(await server.sql('SELECT FROM "RateLimit" WHERE expire = 1')).toHaveLength(0);
  expect(await server.sql('SELECT FROM "AccessToken"')).toHaveLength(1);
  expect((await owner.pull()).status).toBe(200);
});

test('invoice marks go on past Z', () => {
  expect([0, 1, 25, 26, 27, 701, 702].map(invoiceMarkAfter).join()).toBe(',B,Z,AA,AB,ZZ,AAA');
});
