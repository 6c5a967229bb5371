import { View } from 'react-native';
import { createMemoryStorage } from './memoryStorage.js';

function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** A `device` for Jest that has no permissions. `connectivity.setOnline` switches its network. */
export function createFakeDevice(overrides) {
  return {
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    photos: {
      pickFromLibrary: jest.fn(async () => ({ status: 'cancelled', uris: [] })),
      takeWithCamera: jest.fn(async () => ({ status: 'cancelled', uris: [] })),
    },
    files: {
      listDraftPhotos: async () => [],
      listPickerCopies: async () => [],
      deletePickedFiles: async () => {},
    },
    clipboard: { readText: jest.fn(async () => '') },
    location: {
      hasPermission: async () => false,
      getCurrentPosition: jest.fn(async () => ({ status: 'denied' })),
    },
    passkeys: { isSupported: () => false },
    share: { shareLink: jest.fn() },
    haptics: { triggerImpact: jest.fn() },
    push: {
      platform: 'ios',
      hasPermission: async () => false,
      requestPermission: jest.fn(async () => false),
      registerDevice: jest.fn(async () => null),
      unregisterDevice: jest.fn(),
    },
    crashReports: { recordError: jest.fn() },
    system: { openAppSettings: jest.fn(), setTheme: jest.fn() },
    map: { MapView: View },
    ...overrides,
  };
}

/** A fake `device` that holds a saved session of `user`. */
export function createSignedInDevice(user, overrides) {
  const session = JSON.stringify({ token: 'token', user });
  return createFakeDevice({ secureStore: createMemoryStorage({ session }), ...overrides });
}
