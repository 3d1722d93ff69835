import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { randomPhone } from '../support/api';
import { ownerWithShop, upsert } from '../support/ops';
import { runSql } from '../support/server';
import { spawnServer, startServerProcess } from '../support/server-process';
import { forThisTest, scratchDatabaseUrl, until } from './helpers';

test('it refuses to start, naming each missing setting', async () => {
  const { exitCode, output } = spawnServer({});
  expect(await exitCode).toBe(1);
  for (const name of ['DATABASE_URL', 'AUTH_SECRET', 'SMS_GATEWAY_URL']) {
    expect(output()).toContain(`${name} is not set`);
  }
});

test('it names the setting of a database that it cannot use', async () => {
  const url = new URL(await scratchDatabaseUrl());
  url.pathname += '_absent';
  await expect(startServerProcess(url.href)).rejects.toThrow(/DATABASE_URL.*_absent/);
});

test('what it acknowledged survives a kill, and it has no dev routes', async () => {
  const url = await scratchDatabaseUrl();
  const first = await forThisTest(startServerProcess(url));
  const { accessToken: token, contact } = await ownerWithShop(first);
  await first.close('SIGKILL');

  const second = await forThisTest(startServerProcess(url));
  const { body } = await second.call('GET', '/sync/pull', { token });
  expect(body.changes.Contact).toMatchObject([contact]);
  const inbox = await second.call('GET', '/dev/sms', {
    headers: { Origin: 'http://localhost:8081' },
  });
  expect([inbox.status, inbox.headers.has('Access-Control-Allow-Origin')]).toEqual([404, false]);
});

test('on SIGTERM it finishes the push under way, takes no more, and exits cleanly', async () => {
  const server = await forThisTest(startServerProcess(await scratchDatabaseUrl()));
  const owner = await ownerWithShop(server);
  const op = upsert('LedgerEntry', owner.entry());
  const headers = { Authorization: `Bearer ${owner.accessToken}`, Expect: '100-continue' };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers });
  await once(push, 'continue');

  const exitCode = server.close();
  const isRefused = () =>
    once(request(`${server.url}/health`, { agent: false }).end(), 'response').then(
      () => false,
      () => true,
    );
  await until(isRefused);
  const [response] = await once(push.end(JSON.stringify({ ops: [op] })), 'response');
  expect(JSON.parse(await text(response)).accepted).toEqual([op.id]);
  expect(await exitCode).toBe(0);
});

test("its log is JSON without secrets or customers' data, whatever fails", async () => {
  const url = await scratchDatabaseUrl();
  const server = await forThisTest(startServerProcess(url, { LOG_LEVEL: 'debug' }));
  const owner = await ownerWithShop(server);
  const note = 'a private note\n    at the-tea-stall';
  await owner.call('POST', '/sync/push', { body: note });
  await owner.call('GET', `/${owner.phone}?token=${owner.accessToken}`);

  for (const table of ['LedgerEntry', 'Account']) {
    await runSql(url, `ALTER TABLE "${table}" ADD CHECK (false) NOT VALID`);
    expect((await owner.push([upsert('LedgerEntry', owner.entry({ note }))])).status).toBe(500);
  }
  await expect(server.signIn()).rejects.toThrow('500');
  server.gateway.reply = [403, `gateway-key may not send to ${owner.phone}`];
  expect((await server.requestCode(randomPhone())).status).toBe(502);
  await server.close();

  const log = server.output();
  const lines = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/sync/push', status: 200 }));
  for (const errorCode of ['23514', 'HTTP_403']) {
    expect(lines).toContainEqual(expect.objectContaining({ level: 'error', errorCode }));
  }
  for (const { query } of server.gateway.requests) {
    expect(log).not.toContain(query.to.slice(4));
    expect(log).not.toMatch(new RegExp(`\\b${server.lastCode(query.to)}\\b`));
  }
  const tokens = [owner.accessToken, owner.refreshToken];
  for (const secret of [
    ...tokens,
    'private note',
    'tea-stall',
    'রহিম',
    'gateway-key',
    server.gateway.url,
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('it mails the operator about a failing gateway, trying again if the mail is refused', async () => {
  const mails = [];
  let isAccepting = false;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: isAccepting && password === 'p@ss' && username }),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
      done();
    },
  });
  // The server's process may end before it has said goodbye.
  smtp.on('error', () => {});
  await forThisTest(once(smtp.listen(0, '127.0.0.1'), 'listening').then(() => smtp));
  const server = await forThisTest(
    startServerProcess(await scratchDatabaseUrl(), {
      SMTP_URL: `smtp://alerts:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      ALERT_EMAIL_TO: 'operator@bakinama.test',
    }),
  );

  server.gateway.reply = [503, 'Down'];
  await server.requestCode(randomPhone());
  await until(() => server.output().includes('The alert could not be mailed'));
  isAccepting = true;
  await Promise.all([1, 2, 3].map(() => server.requestCode(randomPhone())));
  await until(() => mails.length > 0);
  expect(mails).toEqual([
    { to: 'operator@bakinama.test', message: expect.stringContaining('SMS gateway is failing') },
  ]);
});
