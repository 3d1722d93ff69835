import type { Tokens } from '@bakinama/core/protocol';
import { asyncNoop, noop } from 'es-toolkit/function';

import { createAccountApi, type AccountApi } from '@/api/account-api';
import { authorised } from '@/api/authorised';
import type { Clock } from '@/api/clock';
import { createHttp, type Http } from '@/api/http';
import { hasUnsentWork, readStatus } from '@/sync/status';
import { createSync } from '@/sync/sync';

import { dataNameOf, openData } from './account-data';
import { readTokens, removeTokens, writeTokens } from './keychain';
import type { Account, Session, SessionDevices } from './types';

interface SessionParts {
  devices: SessionDevices;
  clock: Clock;
  deviceId: string;
  account: Account;
  /** Runs when a refresh is refused. If it rejects, the tokens are kept and tried again. */
  onRefused(http: Http): Promise<void>;
}

export interface OpenSession {
  session: Session;
  api: AccountApi;
  hasTokens(): boolean;
  /** Nothing reads or writes the account's data or tokens once this has resolved. */
  close(): Promise<{ hasUnsentWork: boolean }>;
  /** After `close`: tells the server to end the sign-in, if it can be reached. */
  revoke(http: Http): void;
}

/** Opens an account's database and sets up its sync, without the network. */
export async function openSession(parts: SessionParts): Promise<OpenSession> {
  const { devices, clock, deviceId, account, onRefused } = parts;
  const holder = { deviceId, accountId: account.id };
  const name = dataNameOf(account);
  let tokens = await readTokens(devices.secrets, holder);
  const store = await openData(devices, clock, name);

  async function remember(renewed: Tokens) {
    tokens = renewed;
  }

  const http = createHttp(devices.network, clock);
  const api = createAccountApi(
    authorised(http, {
      current: () => tokens,
      async renew(renewed) {
        await writeTokens(devices.secrets, holder, renewed);
        await remember(renewed);
      },
      async expire() {
        await onRefused(http);
        tokens = null;
        sync.status.setState({ activity: 'needsSignIn' });
        await removeTokens(devices.secrets);
      },
    }),
  );
  const { sync, photos, stop } = await createSync({ store, api, clock, devices, folder: name });
  if (!tokens) sync.status.setState({ activity: 'needsSignIn' });

  return {
    session: { key: store.newId(), account, store, sync, photos },
    api,
    hasTokens: () => tokens !== null,
    async close() {
      http.close();
      await stop();
      // Queued together, so that no save can slip in between.
      const [status] = await Promise.all([store.read(readStatus), store.close()]);
      const { activity } = sync.status.getState();
      return { hasUnsentWork: hasUnsentWork({ ...status, activity }) };
    },
    revoke(other) {
      const keeper = { current: () => tokens, renew: remember, expire: asyncNoop };
      createAccountApi(authorised(other, keeper)).signOut().catch(noop);
    },
  };
}
