import { Passkey } from 'react-native-passkey';

// The library rejects with a plain `{error, message}` object, not an Error.
function handleRejection({ error: code, message }) {
  if (code === 'UserCancelled') {
    return null;
  }
  throw new Error(`Passkey request failed with ${code}: ${message}`);
}

export const passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) => Passkey.createPlatformKey(options).catch(handleRejection),
  getCredential: (options) => Passkey.getPlatformKey(options).catch(handleRejection),
};
