import { randomInt, randomUUID } from 'node:crypto';

import { unauthorized, wrongCode } from '@bakinama/core/api/refusal';
import { CODE_LIFE_SECONDS, MAX_CODE_TRIES } from '@bakinama/core/limits';
import { remove } from 'es-toolkit/array';

import { createMemoryAccount } from './memory-account';

/** The msw stand-in's codes, sessions and accounts. */
export function createMemoryAuth() {
  const codes = new Map();
  const accounts = new Map();
  const deletedIds = new Set();
  const sessions = [];

  function issueTokens(session) {
    const accessToken = randomUUID();
    session.accessTokens.add(accessToken);
    return { accessToken, refreshToken: session.refreshToken };
  }

  return {
    deletedIds,
    lastCode: (phone) => codes.get(phone)?.code,
    sendCode(phone) {
      const expiresAt = Date.now() + CODE_LIFE_SECONDS * 1000;
      codes.set(phone, { code: `${randomInt(1e5, 1e6)}`, triesLeft: MAX_CODE_TRIES, expiresAt });
      return { expiresInSeconds: CODE_LIFE_SECONDS, retryAfterSeconds: 0 };
    },
    signIn({ phone, code, deviceId }) {
      const sent = codes.get(phone);
      if (!sent || sent.expiresAt < Date.now() || sent.triesLeft === 0) throw wrongCode();
      sent.triesLeft = sent.code === code ? 0 : sent.triesLeft - 1;
      if (sent.code !== code) throw wrongCode();

      if (!accounts.has(phone)) accounts.set(phone, createMemoryAccount(phone));
      const account = accounts.get(phone);
      const session = { account, accessTokens: new Set(), refreshToken: randomUUID() };
      sessions.push(session);
      const invoiceMark = account.invoiceMark(deviceId || randomUUID());
      return { ...issueTokens(session), user: account.user(), invoiceMark };
    },
    refresh(token) {
      const session = sessions.find((one) => [one.refreshToken, one.previous].includes(token));
      if (!session) throw unauthorized();
      if (token === session.refreshToken) {
        Object.assign(session, { previous: token, refreshToken: randomUUID() });
      }
      return issueTokens(session);
    },
    sessionOf(accessToken) {
      const session = sessions.find(({ accessTokens }) => accessTokens.has(accessToken));
      if (!session) throw unauthorized();
      return session;
    },
    signOut: (session) => remove(sessions, (one) => one === session),
    deleteAccount(account) {
      remove(sessions, (session) => session.account === account);
      accounts.delete(account.phone);
      deletedIds.add(account.id);
    },
  };
}
