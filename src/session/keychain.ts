import { tokensReply, type Tokens } from '@bakinama/core/protocol';
import { attemptAsync } from 'es-toolkit/util';
import { z } from 'zod';

import type { KeyValueStorage } from '@/device/devices';

const KEY = 'tokens';

/** Tokens are stored with their holder, so those of an earlier install or account are never used. */
interface Holder {
  deviceId: string;
  accountId: string;
}

/** Null too when the keychain has lost the value or cannot decrypt it. */
export async function readTokens(secrets: KeyValueStorage, holder: Holder): Promise<Tokens | null> {
  const schema = z.object({
    deviceId: z.literal(holder.deviceId),
    accountId: z.literal(holder.accountId),
    tokens: tokensReply,
  });
  const [, stored] = await attemptAsync(async () =>
    schema.parse(JSON.parse((await secrets.get(KEY)) ?? 'null')),
  );
  return stored?.tokens ?? null;
}

export function writeTokens(secrets: KeyValueStorage, holder: Holder, tokens: Tokens) {
  return secrets.set(KEY, JSON.stringify({ ...holder, tokens }));
}

export function removeTokens(secrets: KeyValueStorage): Promise<void> {
  return secrets.remove(KEY);
}
