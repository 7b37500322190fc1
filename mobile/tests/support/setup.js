// Stand-ins for the native modules that every screen reaches.
globalThis.self ??= globalThis;
globalThis.navigator ??= { product: 'ReactNative', userAgent: '' };

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
// expo-router's test helpers swap this mock in, and it is too thin for the sheets.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// The test renderer gives a view no native tag, and each sheet would warn of that.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
