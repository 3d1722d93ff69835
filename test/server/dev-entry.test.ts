import { once } from 'node:events';
import { createServer } from 'node:net';

import { Router } from 'express';

import { ensureDatabase } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/start';
import { apiAt } from '../support/api';
import { forThisTest, scratchDatabaseUrl } from './helpers';

const APP = 'http://localhost:8081';

async function start(routes) {
  const databaseUrl = await scratchDatabaseUrl();
  const server = await forThisTest(
    startDevServer({ databaseUrl, port: 0, appOrigins: [APP], routes }),
  );
  return apiAt(server.url, server.sms.lastCode);
}

test('a database that does not answer is explained in two lines, without its password', async () => {
  const mute = createServer((socket) => socket.destroy());
  await forThisTest(once(mute.listen(0, '127.0.0.1'), 'listening').then(() => mute));
  const url = `postgres://me:hunter2@127.0.0.1:${mute.address().port}/bakinama`;
  const { message } = await ensureDatabase(url).catch((error) => error);
  expect(message).toMatch(/^Cannot use PostgreSQL.+\n.+DATABASE_URL.+$/);
  expect(message).not.toContain('hunter2');
});

test("the inbox lists messages newest first, to the app's origin only", async () => {
  const api = await start();
  const phones = ['+8801711111111', '+8801722222222'];
  for (const phone of phones) await api.requestCode(phone);
  const inbox = (query, Origin) => api.call('GET', `/dev/sms${query}`, { headers: { Origin } });

  const all = await inbox('', APP);
  expect(all.body.map(({ to }) => to)).toEqual([phones[1], phones[0]]);
  expect(all.headers.get('Access-Control-Allow-Origin')).toBe(APP);
  const one = await inbox('?to=01711111111', 'http://elsewhere.test');
  expect(one.body).toMatchObject([{ to: phones[0], at: expect.any(Number) }]);
  expect(one.headers.has('Access-Control-Allow-Origin')).toBe(false);
});

test("extra routes are served without the API's security headers", async () => {
  const api = await start(Router().get('/page', (_request, response) => response.send('page')));
  const hasPolicy = async (path) =>
    (await api.call('GET', path)).headers.has('Content-Security-Policy');
  expect([await hasPolicy('/page'), await hasPolicy('/health')]).toEqual([false, true]);
});
