import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

// The iOS keychain outlives an uninstall and async-storage does not, so a value counts only when
// this installation has marked its key.
function getMarkerKey(key) {
  return `secure-store-marker:${key}`;
}

async function getItem(key) {
  if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
    return null;
  }
  // A value that Android can no longer decrypt is treated as absent.
  return (await EncryptedStorage.getItem(key).catch(() => null)) ?? null;
}

async function setItem(key, value) {
  await EncryptedStorage.setItem(key, value);
  await AsyncStorage.setItem(getMarkerKey(key), 'true');
}

async function removeItem(key) {
  try {
    await EncryptedStorage.removeItem(key);
  } catch (error) {
    // iOS also rejects when the key is absent.
    if ((await getItem(key)) !== null) {
      throw error;
    }
  }
}

export const secureStore = { getItem, setItem, removeItem };
