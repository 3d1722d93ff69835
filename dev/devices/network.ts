import type { Network } from '@/device/devices';

import { hideCode, showNewestCode } from '../tray/server-sms';
import { isOn, trayStore } from '../tray/store';
import { apiUrl } from './api-url';

function failIfOffline() {
  if (isOn('offline')) throw new TypeError('Network request failed');
}

export const network: Network = {
  apiUrl,

  async fetch(url, init) {
    failIfOffline();
    const response = await fetch(url, init);
    // Going offline during a request loses the reply, though the server has acted on it.
    failIfOffline();
    if (response.ok && url.endsWith('/auth/otp/request')) await showNewestCode();
    if (response.ok && url.endsWith('/auth/otp/verify')) hideCode();
    return response;
  },

  onChange(listener) {
    const unsubscribe = trayStore.subscribe((state, before) => {
      if (state.switches.offline !== before.switches.offline) listener();
    });
    window.addEventListener('online', listener);
    return () => {
      unsubscribe();
      window.removeEventListener('online', listener);
    };
  },
};
