import NetInfo from '@react-native-community/netinfo';
import { getItemAsync } from 'expo-secure-store';

import { crypto } from '@/device/expo/crypto';
import { createNetwork } from '@/device/expo/network';
import { secrets } from '@/device/expo/storage';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => globalThis.crypto.subtle.digest(algorithm, bytes),
}));

test('NetInfo polls nobody, and any connection is a hint though it is not called reachable', () => {
  const network = createNetwork('https://api.example.com/');
  expect(network.apiUrl).toBe('https://api.example.com');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  const listener = jest.fn();
  network.onChange(listener);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: false });
  report({ isConnected: true, isInternetReachable: false });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a secret that the phone cannot decrypt is missing', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await secrets.get('tokens')).toBeNull();
});

test('a hash covers just the given bytes, and keeps its leading zeros', async () => {
  expect(await crypto.sha256(Buffer.from('-abc-').subarray(1, 4))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
