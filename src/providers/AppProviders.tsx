import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import type { Devices } from '@/device/devices';
import { createSessions } from '@/session/sessions';
import { loadPreferences } from '@/stores/preferences';
import { loadFonts } from '@/theme/fonts';

import { AccountProvider } from './AccountProvider';
import { DevicesContext, SessionsContext } from './contexts';
import { queryClient } from './query-client';
import { TodayProvider } from './TodayProvider';

async function start(devices: Devices) {
  const sessions = createSessions(devices);
  // The ledger still opens in the system's typeface and the default language.
  const looks = Promise.allSettled([loadFonts(), loadPreferences(devices.preferences)]);
  await sessions.start().finally(() => looks);
  return sessions;
}

interface AppProvidersProps extends PropsWithChildren {
  devices: Devices;
}

export function AppProviders({ devices, children }: AppProvidersProps) {
  // Cached outside React, so that starting over after a crash keeps the one open database.
  const { data: sessions } = useQuery(
    { queryKey: ['start'], queryFn: () => start(devices), gcTime: Infinity, throwOnError: true },
    queryClient,
  );
  if (!sessions) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <DevicesContext value={devices}>
        <SessionsContext value={sessions}>
          <TodayProvider>
            <AccountProvider>{children}</AccountProvider>
          </TodayProvider>
        </SessionsContext>
      </DevicesContext>
    </QueryClientProvider>
  );
}
