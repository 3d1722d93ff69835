// The native modules that jest-expo does not provide, and the build's settings.
import 'expo-router/testing-library';

process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: { getNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
});

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('@/theme/global.css', () => ({}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo makes this call return a promise. On a phone it is synchronous.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-sqlite', () => jest.requireActual('../device/sqlite-in-node'));
jest.mock('expo-sqlite/kv-store', () => mockStorage());
jest.mock('expo-secure-store', () => mockStorage());

function mockStorage() {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    removeItemAsync: async (key) => values.delete(key),
    deleteItemAsync: async (key) => values.delete(key),
  };
}
