import { Passkey } from 'react-native-passkey';
import { passkeys } from '../../../app/device/passkeys.js';

jest.mock('react-native-passkey', () => ({
  Passkey: { createPlatformKey: jest.fn(), getPlatformKey: jest.fn() },
}));

describe.each([
  ['createCredential', Passkey.createPlatformKey],
  ['getCredential', Passkey.getPlatformKey],
])('%s', (methodName, libraryMethod) => {
  test('returns the credential', async () => {
    libraryMethod.mockResolvedValue({ id: 'credential' });
    expect(await passkeys[methodName]({})).toEqual({ id: 'credential' });
  });

  test('returns null when the user cancels', async () => {
    libraryMethod.mockRejectedValue({ error: 'UserCancelled', message: 'Canceled' });
    expect(await passkeys[methodName]({})).toBeNull();
  });

  test('throws an Error for any other rejection', async () => {
    libraryMethod.mockRejectedValue({ error: 'NoCredentials', message: 'None' });
    await expect(passkeys[methodName]({})).rejects.toThrow(/NoCredentials/);
  });
});
