import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';

import { useReminderSchedule } from '@/features/reminders/use-reminder-schedule';
import { useStage } from '@/providers/contexts';
import { useColors } from '@/theme/colors';

const routeOfStage = {
  open: '(app)',
  signIn: '(auth)/sign-in',
  restoring: '(auth)/restore',
  noShop: '(auth)/create-shop',
};

/** Shows the one part of the app that the account's state allows. */
export function RootNavigator() {
  useReminderSchedule();
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  // The last screen stays up while the next one's data loads.
  const stage = useStage();
  const [shown, setShown] = useState(stage);
  if (stage !== 'loading' && stage !== shown) setShown(stage);

  const isReady = shown !== 'loading';
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        {Object.entries(routeOfStage).map(([allowedAt, name]) => (
          <Stack.Protected key={name} guard={shown === allowedAt}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </ThemeProvider>
  );
}
