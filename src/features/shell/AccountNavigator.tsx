import { Stack } from 'expo-router';

import { useStage } from '@/providers/contexts';

/** The screens of a signed-in account with an open shop. */
export function AccountNavigator() {
  if (useStage() !== 'open') return null;
  return <Stack screenOptions={{ headerShown: false }} />;
}
