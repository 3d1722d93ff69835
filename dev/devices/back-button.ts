import { router } from 'expo-router';

/**
 * Makes the browser's Back act as Android's does: it closes a sheet first, and a form can ask
 * before it is left. By itself the browser would replace the whole stack without asking.
 */
export function routeBackButton(): void {
  window.navigation?.addEventListener('navigate', (event) => {
    const isBack = event.destination.index + 1 === navigation.currentEntry?.index;
    if (event.navigationType !== 'traverse' || !isBack) return;
    if (!event.userInitiated || !event.cancelable || !router.canGoBack()) return;
    event.preventDefault();
    if (document.querySelector('[aria-modal=true]')) {
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    } else {
      router.back();
    }
  });
}
