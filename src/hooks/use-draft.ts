import { useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { useEffect, useId, useMemo } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { draftOf } from '@/data/drafts';
import type { Store } from '@/data/store/store';
import { useSession } from '@/providers/contexts';

const KEEP_AFTER_MS = 200;

/** Reads a form's draft once, as the form opens. `data` is null if there is none. */
export function useStoredDraft<Typed>(key: string) {
  const { store, key: sessionKey } = useSession();
  return useQuery({
    queryKey: [sessionKey, 'draft', key, useId()],
    queryFn: () => store.read(draftOf<Typed>(key).read),
    gcTime: 0,
  });
}

function createDraftKeeper<Typed>(store: Store, key: string, getValues: () => Typed) {
  const draft = draftOf<Typed>(key);
  // A draft that cannot be written is still on screen, and saving it reports the cause.
  const ignoreFailure = () => undefined;
  const keepNow = () => store.transact((tx) => draft.write(tx, getValues())).catch(ignoreFailure);
  const keepSoon = debounce(keepNow, KEEP_AFTER_MS);

  const clearing: Store = {
    ...store,
    async transact(job) {
      keepSoon.cancel();
      const result = await store.transact(async (tx) => {
        await draft.clear(tx);
        return job(tx);
      });
      keepSoon.cancel();
      return result;
    },
  };

  return {
    keepSoon,
    /** Call it before opening the camera, during which Android may end the app. */
    keepNow,
    discard: () => clearing.transact(async () => undefined).catch(ignoreFailure),
    /** Save through this store: the draft goes in the same commit, so it is never saved twice. */
    store: clearing,
  };
}

/** Keeps what is typed into `form` in the account's database, so that it survives a kill. */
export function useDraftKeeper<Typed extends FieldValues>(
  key: string,
  { getValues, subscribe }: Pick<UseFormReturn<Typed>, 'getValues' | 'subscribe'>,
) {
  const { store } = useSession();
  const keeper = useMemo(
    () => createDraftKeeper(store, key, () => getValues()),
    [store, key, getValues],
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => keeper.keepSoon() }),
    [subscribe, keeper],
  );
  // A form that is opened again at once must find what was typed last.
  useEffect(() => keeper.keepSoon.flush, [keeper]);
  return keeper;
}
