import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { readSettings } from '@/data/settings';
import type { Db } from '@/data/store/store';
import { readWorkspace, workspaceTopics } from '@/data/workspace';
import { useForeground } from '@/hooks/use-foreground';
import type { Session } from '@/session/types';
import { dismissToast } from '@/stores/feedback';

import {
  SessionContext,
  SettingsContext,
  StageContext,
  useSessions,
  WorkspaceContext,
  type Stage,
} from './contexts';
import { followSession } from './query-client';
import { useAccountLocale } from './use-account-locale';

async function readAccount(db: Db) {
  return { settings: await readSettings(db), workspace: await readWorkspace(db) };
}

function neverChanges() {
  return () => undefined;
}

function useIsRestoring(session: Session | null): boolean {
  const status = session?.sync.status;
  return useSyncExternalStore(status?.subscribe ?? neverChanges, () =>
    Boolean(status?.getState().restore),
  );
}

/** Provides the signed-in account, its settings and its open shop, as far as each exists. */
export function AccountProvider({ children }: PropsWithChildren) {
  const { session, isExpired } = useStore(useSessions().state);
  const isRestoring = useIsRestoring(session);

  useEffect(() => {
    if (!session) return;
    const stopFollowing = followSession(session);
    return () => {
      stopFollowing();
      dismissToast();
    };
  }, [session]);

  const { data: account } = useQuery({
    queryKey: [session?.key, 'account', isRestoring],
    queryFn: session && !isRestoring ? () => session.store.read(readAccount) : skipToken,
    meta: { topics: ['User', ...workspaceTopics] },
    throwOnError: true,
  });
  useAccountLocale(session?.store, account?.settings);
  useForeground(() => session?.sync.nudge());

  function stage(): Stage {
    if (!session || isExpired) return 'signIn';
    if (isRestoring) return 'restoring';
    if (!account) return 'loading';
    return account.workspace ? 'open' : 'noShop';
  }

  return (
    <StageContext value={stage()}>
      <SessionContext value={session}>
        <SettingsContext value={account?.settings ?? null}>
          <WorkspaceContext value={account?.workspace ?? null}>{children}</WorkspaceContext>
        </SettingsContext>
      </SessionContext>
    </StageContext>
  );
}
