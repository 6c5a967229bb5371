import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import { secureStore } from '../../../app/device/secureStore.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-encrypted-storage', () => {
  const keychain = new Map();
  return {
    getItem: jest.fn(async (key) => keychain.get(key)),
    setItem: jest.fn(async (key, value) => keychain.set(key, value)),
    removeItem: jest.fn(async (key) => {
      if (!keychain.delete(key)) {
        throw new Error('errSecItemNotFound');
      }
    }),
  };
});

beforeEach(() => secureStore.setItem('session', 'token'));

test('a saved value is read back', async () => {
  expect(await secureStore.getItem('session')).toBe('token');
});

test('a removed value reads as null', async () => {
  await secureStore.removeItem('session');
  expect(await secureStore.getItem('session')).toBeNull();
});

test('a value left by an earlier installation reads as null', async () => {
  await AsyncStorage.clear();
  expect(await secureStore.getItem('session')).toBeNull();
});

test('a value that cannot be decrypted reads as null', async () => {
  EncryptedStorage.getItem.mockRejectedValueOnce(new Error('AEADBadTagException'));
  expect(await secureStore.getItem('session')).toBeNull();
});

test('removing an absent key succeeds', async () => {
  await expect(secureStore.removeItem('absent')).resolves.toBeUndefined();
});

test('a removal that leaves the value in place fails', async () => {
  EncryptedStorage.removeItem.mockRejectedValueOnce(new Error('errSecIO'));
  await expect(secureStore.removeItem('session')).rejects.toThrow('errSecIO');
});
