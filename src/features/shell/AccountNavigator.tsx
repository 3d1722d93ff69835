import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { NextDateOutlet } from '@/features/dues/NextDateOutlet';
import { useDevices, useStage } from '@/providers/contexts';

function OpenAccount() {
  const { notifications } = useDevices();
  // The phone keeps the tap that started the app until the router and the database are ready here.
  useEffect(() => notifications.onTap(() => router.navigate('/dues')), [notifications]);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <NextDateOutlet />
    </>
  );
}

/** The screens of a signed-in account with an open shop. */
export function AccountNavigator() {
  return useStage() === 'open' ? <OpenAccount /> : null;
}
