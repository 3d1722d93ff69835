import type { Locale } from '@bakinama/core/format';
import { createIdMaker } from '@bakinama/core/ids';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function';
import { createStore } from 'zustand/vanilla';

import { systemClock, type Clock } from '@/api/clock';
import { createHttp, type Http } from '@/api/http';
import { createPublicApi } from '@/api/public-api';
import { signInLocale } from '@/sync/restore';

import { dataNameOf, handOver, openData, ownerId, removeData } from './account-data';
import { readInstall, writeInstall, type Install } from './install';
import { removeTokens, writeTokens } from './keychain';
import { openSession, type OpenSession } from './open-session';
import type { Account, SessionDevices, Sessions, SessionState } from './types';

/** Each step is recorded before it is taken, so that the next start finishes what a kill cut off. */
export function createSessions(devices: SessionDevices, clock: Clock = systemClock): Sessions {
  const state = createStore<SessionState>(() => ({ session: null, isExpired: false }));
  const http = createHttp(devices.network, clock);
  const api = createPublicApi(http);
  const turns = new Mutex();
  const newId = createIdMaker(
    () => clock.now(),
    (count) => devices.crypto.randomBytes(count),
  );
  let install: Install = { deviceId: newId(), account: null };
  let current: OpenSession | null = null;

  async function record(values: Omit<Install, 'deviceId'>) {
    const next = { deviceId: install.deviceId, ...values };
    await writeInstall(devices.preferences, next);
    install = next;
  }

  async function open(account: Account) {
    const { deviceId } = install;
    current = await openSession({ devices, clock, deviceId, account, onRefused });
    state.setState({ session: current.session, isExpired: !current.hasTokens() });
    current.session.sync.nudge();
    return current.session;
  }

  async function close() {
    const closing = current;
    current = null;
    state.setState({ session: null, isExpired: false });
    return closing?.close();
  }

  /** Leaves the phone signed out, and without the data named `erasing`. */
  async function leave(erasing?: string) {
    await record({ account: null, erasing });
    await removeTokens(devices.secrets);
    if (!erasing) return;
    await removeData(devices, erasing);
    await record({ account: null });
  }

  async function eraseDeleted(deleted: OpenSession) {
    if (current !== deleted) return;
    await close();
    await leave(dataNameOf(deleted.session.account));
  }

  async function onRefused(sessionHttp: Http) {
    const refused = current;
    if (!refused) return;
    const { account } = refused.session;
    if (install.isDeleting && (await createPublicApi(sessionHttp).wasDeleted(account.id))) {
      await record({ account: null, erasing: dataNameOf(account) });
      // Not awaited: closing waits for the run that is calling.
      turns.runExclusive(() => eraseDeleted(refused)).catch(noop);
    } else if (current === refused) {
      state.setState({ isExpired: true });
    }
  }

  /** Makes the number's data the account's own. False if it is that of a deleted account. */
  async function claimData(account: Account, locale: Locale): Promise<boolean> {
    const store = await openData(devices, clock, dataNameOf(account));
    try {
      const formerId = await store.read(ownerId.read);
      const isAnothers = formerId !== null && formerId !== account.id;
      if (isAnothers && (await api.wasDeleted(formerId))) return false;
      await store.transact(async (tx) => {
        if (isAnothers) await handOver(tx, account.id);
        await ownerId.write(tx, account.id);
        await signInLocale.write(tx, locale);
      });
      return true;
    } finally {
      await store.close();
    }
  }

  async function signIn(credentials: { phone: string; code: string }, locale: Locale) {
    const { deviceId } = install;
    const { user, invoiceMark, ...tokens } = await api.verifyCode({ ...credentials, deviceId });
    const account = { id: user.id, phone: user.phone, invoiceMark };
    await close();
    if (install.erasing) await leave(install.erasing);
    if (!(await claimData(account, locale))) {
      await leave(dataNameOf(account));
      await claimData(account, locale);
    }
    await writeTokens(devices.secrets, { deviceId, accountId: account.id }, tokens);
    await record({ account });
    const { sync } = await open(account);
    // Data that was kept may hold rows which the server has lost since.
    if (!sync.status.getState().restore) void sync.syncNow();
  }

  async function signOut() {
    const leaving = current;
    if (!leaving) return;
    const { account } = leaving.session;
    const closed = await close();
    await leave(closed?.hasUnsentWork ? undefined : dataNameOf(account));
    if (leaving.hasTokens()) leaving.revoke(http);
    else if (await api.wasDeleted(account.id).catch(noop)) await leave(dataNameOf(account));
  }

  async function deleteAccount() {
    const deleting = current;
    if (!deleting) return;
    const { account } = deleting.session;
    await record({ account, isDeleting: true });
    try {
      await deleting.api.deleteAccount();
    } catch (error) {
      if (!(await api.wasDeleted(account.id))) throw error;
    }
    await eraseDeleted(deleting);
  }

  async function start() {
    if (current) return;
    const stored = await readInstall(devices.preferences);
    install = stored ?? install;
    // A new install may find the tokens of an earlier one in the keychain.
    if (!stored || stored.erasing) await leave(stored?.erasing);
    if (install.account) await open(install.account);
  }

  return {
    state,
    start: () => turns.runExclusive(start),
    requestCode: api.requestCode,
    wasDeleted: api.wasDeleted,
    // After a failure, `start` opens the expired account again, if there was one.
    signIn: (credentials, locale) =>
      turns.runExclusive(() => signIn(credentials, locale).finally(start)),
    continueOffline: () => state.setState({ isExpired: false }),
    askToSignIn: () => state.setState({ isExpired: current !== null && !current.hasTokens() }),
    signOut: () => turns.runExclusive(signOut),
    deleteAccount: () => turns.runExclusive(deleteAccount),
    stop: () => turns.runExclusive(async () => void (await close())),
  };
}
