import { noop } from 'es-toolkit/function';
import { router, useLocalSearchParams, useSegments, type UnknownOutputParams } from 'expo-router';
import { useEffect } from 'react';

import { localValue } from '@/data/store/local-value';
import type { Store } from '@/data/store/store';
import { useSession } from '@/providers/contexts';

interface FormAddress {
  pathname: string;
  params: UnknownOutputParams;
}

/** Set while the camera is open. At launch it means that Android ended the app meanwhile. */
const waitingForm = localValue<FormAddress | null>('formAwaitingPhoto', null);

async function reopenWaitingForm(store: Store) {
  const form = await store.read(waitingForm.read);
  if (!form) return;
  await store.transact(waitingForm.clear);
  router.push({ pathname: form.pathname, params: { ...form.params, reopened: 'yes' } });
}

/** At launch, returns to the form that was waiting for a photo, so that no other form gets it. */
export function useReopenInterruptedForm(): void {
  const { store } = useSession();
  useEffect(() => void reopenWaitingForm(store).catch(noop), [store]);
}

/** The form's side of `useReopenInterruptedForm`. */
export function useInterruption() {
  const { store } = useSession();
  const pathname = `/${useSegments().join('/')}`;
  const params = useLocalSearchParams();

  async function whileAway<T>(job: () => Promise<T>): Promise<T> {
    await store.transact((tx) => waitingForm.write(tx, { pathname, params }));
    return job().finally(() => store.transact(waitingForm.clear));
  }
  return { wasReopened: 'reopened' in params, whileAway };
}
