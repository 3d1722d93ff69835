import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../devices';

export function createNetwork(apiUrl: string): Network {
  // Left on, NetInfo keeps polling a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (url, init) => fetch(url, init),
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== false) listener();
      }),
  };
}
