import { troubleOf } from '@/api/errors';

import { randomPhone } from '../support/api';
import { JPEG } from '../support/ops';
import { lines } from '../support/phone';
import { newPhone, openAccount, requestsTo, server, signedInPhone, time } from './setup';

const signedOut = { session: null, isExpired: false };

async function accountWithPhoto() {
  const account = await openAccount();
  const { phone } = account;
  const photoUrl = await phone.session.photos.keep(JPEG);
  await account.credit(phone, 100, { photoUrl });
  await time.pass(1000);
  const [folder, name] = (await phone.session.photos.uriOf(photoUrl)).split('/');

  /** What the devices still hold of the account. */
  async function traces() {
    const { databases, photoFiles, secrets, preferences } = phone.devices;
    const [table] = await (await databases.open(folder)).query('SELECT 1 FROM sqlite_master', []);
    const found = {
      database: table,
      photo: await photoFiles.read(folder, name),
      tokens: await secrets.get('tokens'),
      number: (await preferences.get('install')).includes(account.number.slice(1)),
    };
    return Object.keys(found).filter((key) => found[key]);
  }
  return { ...account, traces };
}

/** Runs `attempt` with a kill after 0, 1, 2… steps, until it ends without one. */
async function killAtEveryStep(attempt) {
  let steps = 0;
  while (await attempt(steps)) steps += 1;
  expect(steps).toBeGreaterThan(5);
}

test('a sign-out with nothing unsent leaves nothing on the phone, and ends the tokens', async () => {
  const { phone, traces } = await accountWithPhoto();
  expect(await traces()).toEqual(['database', 'photo', 'tokens', 'number']);
  const { tokens } = JSON.parse(await phone.devices.secrets.get('tokens'));
  await phone.expire('AccessToken');

  await phone.signOut();

  expect(phone.state).toEqual(signedOut);
  expect(await traces()).toEqual([]);
  expect((await server.refresh(tokens.refreshToken)).status).toBe(401);
});

test('a run that is under way ends with its session, and gives the next account nothing', async () => {
  const { phone, credit } = await openAccount();
  await phone.expire('AccessToken');
  await credit(phone, 1);
  phone.line = lines.at('/auth/refresh', (request, deliver) =>
    deliver().finally(() => time.sleep(10_000)),
  );
  await time.pass(1000);
  const [refresh] = requestsTo(phone, '/auth/refresh');

  await phone.signOut();
  await phone.signIn(randomPhone());
  const tokens = await phone.devices.secrets.get('tokens');
  phone.requests.length = 0;
  await time.pass(3_600_000);

  expect(refresh.signal.aborted).toBe(true);
  expect(requestsTo(phone, '/sync')).toEqual([]);
  expect(await phone.devices.secrets.get('tokens')).toBe(tokens);
  expect(await phone.sql('SELECT * FROM Contact')).toEqual([]);
});

test('a kill at any step of a sign-out leaves all of the account or none of it', () =>
  killAtEveryStep(async (steps) => {
    const { phone, balance, traces } = await accountWithPhoto();
    phone.killAfter(steps);
    await phone.signOut();
    const wasKilled = phone.isDead;
    await phone.start();

    expect(phone.state.isExpired).toBe(false);
    expect(phone.session ? await balance(phone) : await traces()).toEqual(phone.session ? 100 : []);
    return wasKilled;
  }));

test('a kill at any step of a sign-in and its restore leaves a phone that gets everything', async () => {
  const { number, balance } = await accountWithPhoto();
  await killAtEveryStep(async (steps) => {
    const phone = await newPhone();
    phone.killAfter(steps);
    await phone.signIn(number);
    const wasKilled = phone.isDead;
    await phone.start();
    if (!phone.session) await phone.signIn(number);

    expect(phone.status).toMatchObject({ activity: 'idle', restore: null });
    expect(await balance(phone)).toBe(100);
    return wasKilled;
  });
});

test.each([
  ['', lines.good],
  [', also when its reply is lost', lines.at('/account', lines.losesReply)],
])('deletion clears the server and the phone, unsent work included%s', async (_, line) => {
  const { phone, credit, onServer, traces } = await accountWithPhoto();
  await credit(phone, 1);
  phone.line = line;

  await phone.finish(phone.sessions.deleteAccount());

  expect(phone.state).toEqual(signedOut);
  expect([await traces(), await onServer('LedgerEntry')]).toEqual([[], []]);
});

test.each([
  ['no network', lines.offline],
  ['a login page', lines.page(200)],
])(
  'deletion with %s fails and keeps everything, even if the sign-in then expires',
  async (_, line) => {
    const { phone, credit, balance } = await accountWithPhoto();
    phone.line = line;
    expect(await phone.finish(phone.sessions.deleteAccount().catch(troubleOf))).toBe('offline');

    await credit(phone, 20);
    await phone.expire('Session');
    await phone.reconnect();

    expect([phone.state.isExpired, await balance(phone)]).toEqual([true, 120]);
  },
);

test('a deletion that went through just as the network failed is finished on reconnect', async () => {
  const { phone, traces } = await accountWithPhoto();
  phone.line = lines.losesReply;
  await expect(phone.finish(phone.sessions.deleteAccount())).rejects.toThrow();

  await phone.reconnect();

  expect([phone.state, await traces()]).toEqual([signedOut, []]);
});

test('a kill at any step of a deletion leaves the phone as the server is', () =>
  killAtEveryStep(async (steps) => {
    const { phone, onServer, traces } = await accountWithPhoto();
    phone.killAfter(steps);
    await phone.finish(phone.sessions.deleteAccount());
    const wasKilled = phone.isDead;
    await phone.start();

    const isDeleted = (await onServer('LedgerEntry')).length === 0;
    expect(await traces()).toHaveLength(isDeleted ? 0 : 4);
    return wasKilled;
  }));

test('a second phone does not bring a deleted account back', async () => {
  const { phone, number, onServer } = await accountWithPhoto();
  const other = await signedInPhone(number);
  await phone.finish(phone.sessions.deleteAccount());
  await other.sync();
  expect(other.state.isExpired).toBe(true);

  await other.signIn(number);
  await other.syncNow();

  expect([await other.sql('SELECT * FROM Shop'), await onServer('Shop')]).toEqual([[], []]);
});

test('signing out of an account that another phone deleted leaves nothing', async () => {
  const { phone, number, traces } = await accountWithPhoto();
  const other = await signedInPhone(number);
  await other.finish(other.sessions.deleteAccount());
  await phone.sync();

  await phone.signOut();

  expect(await traces()).toEqual([]);
});
