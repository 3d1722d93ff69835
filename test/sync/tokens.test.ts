import { signInProblemOf } from '@/api/errors';

import { createNodeDevices } from '../../dev/node/devices';
import { randomPhone } from '../support/api';
import { lines, never } from '../support/phone';
import { newPhone, openAccount, requestsTo, server, time } from './setup';

test('the sign-in screen can tell each problem from the others', async () => {
  const phone = await newPhone();
  const number = randomPhone();
  const problemOf = (work) => phone.finish(work.catch(signInProblemOf));
  const requestCode = (line, to = number) => {
    phone.line = line;
    return problemOf(phone.sessions.requestCode(to));
  };

  expect(await requestCode(lines.offline)).toEqual({ kind: 'offline' });
  expect(await requestCode(never)).toEqual({ kind: 'offline' });
  expect(await requestCode(lines.page(401))).toEqual({ kind: 'offline' });
  expect(await requestCode(lines.page(502))).toEqual({ kind: 'serverTrouble' });
  expect(await requestCode(lines.refuses(502))).toEqual({ kind: 'gatewayFailed' });
  expect(await requestCode(lines.refuses(429, { 'Retry-After': '25' }))).toEqual({
    kind: 'tooManyTries',
    retryAfterSeconds: 25,
  });
  expect(await requestCode(lines.good, '029123456')).toEqual({ kind: 'notMobile' });
  expect(await problemOf(phone.sessions.signIn({ phone: number, code: '000000' }))).toEqual({
    kind: 'wrongCode',
  });
  expect(phone.session).toBeNull();
});

test('the app opens on a dead network at once, with its status already right', async () => {
  const { phone, credit } = await openAccount();
  const { lastSyncAt } = phone.status;
  await credit(phone, 1);
  phone.line = never;
  const startedAt = time.now;
  const started = phone.start();
  const seen = [];
  phone.sessions.state.subscribe(() => seen.push(phone.status));

  await started;

  expect(seen).toMatchObject([{ pending: 1, restore: null, lastSyncAt }]);
  expect(time.now).toBe(startedAt);
});

test('calls that meet an expired access token share one refresh', async () => {
  const { phone, credit } = await openAccount();
  await phone.expire('AccessToken');
  phone.line = (request, deliver) => time.sleep(1000).then(() => deliver());

  void phone.session.photos.uriOf(`/media/${'0'.repeat(64)}`);
  await credit(phone, 1);
  await time.pass(10_000);

  expect(requestsTo(phone, '/auth/refresh')).toHaveLength(1);
  expect([phone.status.pending, phone.state.isExpired]).toEqual([0, false]);
});

test.each([
  ['a time-out', lines.neverAnswers],
  ['a lost reply', lines.losesReply],
  ['a login page with status 401', lines.page(401)],
  ['a 500', lines.refuses(500)],
])('%s during a refresh signs no one out', async (_, line) => {
  const { phone, credit } = await openAccount();
  await phone.expire('AccessToken');
  phone.line = lines.at('/auth/refresh', line);
  await credit(phone, 1);
  await time.pass(60_000);
  expect([phone.status.pending, phone.state.isExpired]).toEqual([1, false]);

  phone.line = lines.good;
  await phone.start();

  expect([phone.status.pending, phone.state.isExpired]).toEqual([0, false]);
});

test('a refused refresh leads to Sign-in with the queue kept, and the user may carry on offline', async () => {
  const { phone, number, credit, onServer } = await openAccount();
  await phone.expire('Session');
  await credit(phone, 1);
  await phone.sync();
  expect(phone.state.isExpired).toBe(true);

  phone.sessions.continueOffline();
  phone.requests.length = 0;
  await credit(phone, 2);
  await time.pass(3_600_000);
  expect([phone.state.isExpired, phone.requests]).toEqual([false, []]);
  expect(phone.status).toMatchObject({ activity: 'needsSignIn', pending: 2 });

  phone.sessions.askToSignIn();
  expect(phone.state.isExpired).toBe(true);
  await phone.signIn(number);
  expect(phone.state.isExpired).toBe(false);
  expect(await onServer('LedgerEntry')).toHaveLength(2);
});

test("another account that signs in over an expired one leaves the first one's work alone", async () => {
  const { phone, number, credit, onServer } = await openAccount();
  await phone.expire('Session');
  await credit(phone, 1);
  await phone.sync();

  await phone.signIn(randomPhone());
  expect(await phone.sql('SELECT id FROM Contact UNION SELECT id FROM PendingOp')).toEqual([]);
  await phone.signOut();
  await phone.signIn(number);

  expect(await onServer('LedgerEntry')).toHaveLength(1);
});

test.each([
  ['loses the token', async () => null],
  ['cannot be decrypted', () => Promise.reject(new Error('Could not decrypt'))],
])('a keychain that %s leads to Sign-in with the queue kept', async (_, get) => {
  const { phone, credit } = await openAccount();
  await credit(phone, 1);
  phone.devices.secrets.get = get;

  await phone.start();

  expect(phone.state.isExpired).toBe(true);
  expect(phone.status).toMatchObject({ activity: 'needsSignIn', pending: 1 });
});

test('a new install discards the tokens that the keychain kept from the last one', async () => {
  const { secrets } = (await openAccount()).phone.devices;
  expect(await secrets.get('tokens')).not.toBeNull();

  const reinstalled = await newPhone({ ...createNodeDevices(server.url), secrets });

  expect(reinstalled.state).toEqual({ session: null, isExpired: false });
  expect(await secrets.get('tokens')).toBeNull();
});

test('an install keeps its invoice mark across sign-outs, and another gets the next', async () => {
  const { number } = await openAccount();
  const second = await newPhone();
  await second.signIn(number);
  await second.signOut();
  await second.start();

  await second.signIn(number);

  expect(second.session.account.invoiceMark).toBe('B');
});
