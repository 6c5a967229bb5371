import { EVENT_EMITTER_METHODS, ignoreCalls } from './ignoreCalls.js';

export const DEVICE_POSITION = { latitude: 41.92291, longitude: -87.64832 };

function createStorageModules() {
  const values = new Map();
  const secrets = new Map();
  return {
    RNCAsyncStorage: {
      getAllKeys: (callback) => callback(null, [...values.keys()]),
      multiGet(keys, callback) {
        const entries = keys.map((key) => [key, values.get(key) ?? null]);
        callback(null, entries);
      },
      multiSet(entries, callback) {
        entries.forEach(([key, value]) => values.set(key, value));
        callback(null);
      },
      multiRemove(keys, callback) {
        keys.forEach((key) => values.delete(key));
        callback(null);
      },
    },
    RNEncryptedStorage: {
      getItem: (key) => secrets.get(key),
      setItem: (key, value) => secrets.set(key, value),
      removeItem: (key) => secrets.delete(key),
    },
  };
}

const MODULES_BY_PLATFORM = {
  ios: {
    PermissionStatusModule: { isCameraDenied: () => false, isLocationGranted: () => true },
    RNCPushNotificationIOS: {
      ...EVENT_EMITTER_METHODS,
      ...ignoreCalls('abandonPermissions', 'setApplicationIconBadgeNumber'),
      checkPermissions: (callback) => callback({ authorizationStatus: 0 }),
    },
  },
  android: {
    PushModule: { areNotificationsEnabled: () => false, ...ignoreCalls('unregisterDevice') },
  },
};

/** A phone that allows location, has not allowed notifications, and has no Firebase settings. */
export function createLibraryModules({ platform }) {
  return {
    ...MODULES_BY_PLATFORM[platform],
    ...createStorageModules(),
    NativeRNFBTurboApp: { constants: { NATIVE_FIREBASE_APPS: [], FIREBASE_RAW_JSON: '{}' } },
    Passkey: {},
    RNCClipboard: EVENT_EMITTER_METHODS,
    RNCNetInfo: {
      ...EVENT_EMITTER_METHODS,
      ...ignoreCalls('configure'),
      getCurrentState: () => ({ type: 'wifi', isConnected: true, details: {} }),
    },
    RNDocumentPicker: {},
    RNFusedLocation: {
      ...EVENT_EMITTER_METHODS,
      requestAuthorization: () => 'granted',
      getCurrentPosition: (_options, onSuccess) => onSuccess({ coords: DEVICE_POSITION }),
    },
    RNGestureHandlerModule: {
      ...ignoreCalls('createGestureHandler', 'attachGestureHandler', 'updateGestureHandler'),
      ...ignoreCalls('dropGestureHandler', 'flushOperations'),
      syncResults: { install: true },
    },
    RNHapticFeedback: ignoreCalls('trigger'),
    RNMapsAirModule: {},
    RNShare: {},
  };
}
