import { signInReply } from '@bakinama/core/protocol';
import { defaultSettings } from '@bakinama/core/records';
import { toBengaliDigits } from '@bakinama/core/text';

import { otherCode, randomPhone } from '../support/api';
import { describeBoth, refusal } from './both';

describeBoth((api) => {
  async function sentCode(phone = randomPhone()) {
    await api.requestCode(phone);
    return { phone, code: api.lastCode(phone) };
  }
  const pullWith = async (token) => (await api.call('GET', '/sync/pull', { token })).status;

  test('a first sign-in creates the account with default settings', async () => {
    const phone = randomPhone();
    expect(await api.requestCode(phone)).toMatchObject({
      status: 200,
      body: { expiresInSeconds: 300, retryAfterSeconds: expect.any(Number) },
    });
    const { body } = await api.verify(phone, api.lastCode(phone));
    expect(signInReply.parse(body).user).toMatchObject({ phone, ...defaultSettings });
    const pulled = await api.call('GET', '/sync/pull', { token: body.accessToken });
    expect(pulled.body.changes).toEqual({
      User: [expect.objectContaining({ id: body.user.id, updatedAt: 0, language: 'bn' })],
    });
  });

  test.each([
    '০১৭১২-৩৪৫৬৭৮',
    '+880 1712 345678',
    '8801712345678',
    '008801712345678',
    '1712345678',
    '\u202a01712345678\u202c',
  ])('%s is the same account as 01712345678', async (form) => {
    const { user } = await api.signIn('01712345678');
    expect((await api.signIn(form)).user).toEqual({ ...user, phone: '+8801712345678' });
  });

  test.each(['', '0171234567', '01212345678', '029123456', '+14155552671', 'abc', null, 17, {}])(
    '%p is not a mobile number',
    async (phone) => expect(await api.requestCode(phone)).toMatchObject(refusal(422)),
  );

  test('a code works once, in either digits, and only for its own number', async () => {
    const { phone, code } = await sentCode();
    expect(await api.verify(randomPhone(), code)).toMatchObject(refusal(401));
    expect((await api.verify(phone, ` ${toBengaliDigits(code)} `)).status).toBe(200);
    expect(await api.verify(phone, code)).toMatchObject(refusal(401));
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (wrongTries, status) => {
    const { phone, code } = await sentCode();
    const guesses = Array.from({ length: wrongTries }, () => api.verify(phone, otherCode(code)));
    for (const guess of await Promise.all(guesses)) expect(guess).toMatchObject(refusal(401));
    expect((await api.verify(phone, code)).status).toBe(status);
  });

  test('of several parallel uses of one code, one succeeds', async () => {
    const { phone, code } = await sentCode();
    const replies = await Promise.all([1, 2, 3, 4].map(() => api.verify(phone, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('each install keeps its own invoice mark, through sign-out', async () => {
    const phone = randomPhone();
    const marks = [];
    for (const deviceId of ['first', 'second', undefined, 'second', 'first']) {
      const owner = await api.signIn(phone, deviceId);
      await owner.call('POST', '/auth/sign-out');
      marks.push(owner.invoiceMark);
    }
    expect(marks).toEqual(['', 'B', 'C', 'B', '']);
    expect((await api.signIn(randomPhone(), 'second')).invoiceMark).toBe('');
  });

  test('a refresh token works until its successor has been used', async () => {
    const { refreshToken } = await api.signIn();
    await api.refresh(refreshToken);
    const { body: retried } = await api.refresh(refreshToken);
    expect(retried.refreshToken).not.toBe(refreshToken);
    expect(await pullWith(retried.accessToken)).toBe(200);

    const { body: third } = await api.refresh(retried.refreshToken);
    expect(await api.refresh(refreshToken)).toMatchObject(refusal(401));
    expect((await api.refresh(third.refreshToken)).status).toBe(200);
  });

  test('every reply to parallel refreshes is good', async () => {
    const { refreshToken } = await api.signIn();
    for (const { body } of await Promise.all([1, 2, 3, 4].map(() => api.refresh(refreshToken)))) {
      expect(await pullWith(body.accessToken)).toBe(200);
      expect((await api.refresh(body.refreshToken)).status).toBe(200);
    }
  });

  test('neither token passes for the other', async () => {
    const { accessToken, refreshToken } = await api.signIn();
    expect(await pullWith(refreshToken)).toBe(401);
    expect(await api.refresh(accessToken)).toMatchObject(refusal(401));
  });

  test('sign-out ends every token of that session, and no other', async () => {
    const owner = await api.signIn();
    const others = [await api.signIn(owner.phone), await api.signIn()];
    const { body: refreshed } = await api.refresh(owner.refreshToken);

    expect((await owner.call('POST', '/auth/sign-out')).status).toBe(204);
    for (const tokens of [owner, refreshed]) {
      expect(await pullWith(tokens.accessToken)).toBe(401);
      expect(await api.refresh(tokens.refreshToken)).toMatchObject(refusal(401));
    }
    for (const other of others) expect(await pullWith(other.accessToken)).toBe(200);
  });

  test.each([
    ['POST', '/auth/sign-out'],
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['GET', '/sync/digest'],
    ['POST', '/media'],
    ['GET', `/media/${'a'.repeat(64)}`],
    ['DELETE', '/account'],
  ])('%s %s needs a token', async (method, path) => {
    expect(await api.call(method, path)).toMatchObject(refusal(401));
    expect(await api.call(method, path, { token: 'made-up' })).toMatchObject(refusal(401));
  });

  test('health needs none, and an unknown address is a refusal like any other', async () => {
    expect((await api.call('GET', '/health')).status).toBe(200);
    expect(await api.call('GET', '/nowhere')).toMatchObject(refusal(404));
  });
});
