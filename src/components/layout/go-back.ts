import { router } from 'expo-router';

/** Leaves the screen. One that was opened by a link has nothing behind it, and goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
