import type { Tokens } from '@bakinama/core/protocol';
import { Mutex } from 'async-mutex';

import { ApiError, refusalOf } from './errors';
import type { Http } from './http';
import { createPublicApi } from './public-api';

interface TokenKeeper {
  /** Null once the sign-in has expired. */
  current(): Tokens | null;
  /** Stores new tokens; they become current only when that has worked. */
  renew(tokens: Tokens): Promise<void>;
  /** The server refused the refresh token. */
  expire(): Promise<void>;
}

function isUnauthorised(error: unknown): boolean {
  return refusalOf(error)?.status === 401;
}

/** Sends calls with the access token, and once more after a refresh if that token is refused. */
export function authorised(http: Http, keeper: TokenKeeper): Http['send'] {
  const refreshing = new Mutex();

  function tokensOrFail(): Tokens {
    const tokens = keeper.current();
    if (!tokens) throw new ApiError('needsSignIn');
    return tokens;
  }

  async function refresh(refused: Tokens): Promise<void> {
    if (keeper.current() !== refused) return;
    try {
      await keeper.renew(await createPublicApi(http).refresh(refused.refreshToken));
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      await keeper.expire();
    }
  }

  return async function send(call) {
    const tokens = tokensOrFail();
    try {
      return await http.send({ ...call, accessToken: tokens.accessToken });
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    await refreshing.runExclusive(() => refresh(tokens));
    return http.send({ ...call, accessToken: tokensOrFail().accessToken });
  };
}
