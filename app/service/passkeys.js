import { postAsGuest, reauthenticate } from './accounts.js';
import { apiClient } from './apiClient.js';

async function fetchPasskeys({ signal } = {}) {
  const { data } = await apiClient.get('/me/passkeys', { signal });
  return data;
}

export const PASSKEYS_QUERY = {
  queryKey: ['me', 'passkeys'],
  queryFn: fetchPasskeys,
  staleTime: 0,
};

function fetchSignInOptions() {
  return postAsGuest('/auth/passkey/options', {});
}

/** Resolves to `{token, user}`, or to null when the user cancels the system prompt. */
export async function signInWithPasskey(authenticator) {
  const credential = await authenticator.getCredential(await fetchSignInOptions());
  return credential && postAsGuest('/auth/passkey/verify', credential);
}

/** Renews the sign-in with one of the account's `passkeys`. Resolves to false after a cancel. */
export async function reauthenticateWithPasskey(authenticator, passkeys) {
  const credential = await authenticator.getCredential({
    ...(await fetchSignInOptions()),
    allowCredentials: passkeys.map(({ credentialId }) => ({
      id: credentialId,
      type: 'public-key',
    })),
  });
  if (credential) {
    await reauthenticate({ credential });
  }
  return Boolean(credential);
}

async function createCredential(authenticator) {
  // A 401 under /auth/ never opens Sign-in, so this request detects an expired session first.
  await fetchPasskeys();
  const { data: options } = await apiClient.post('/auth/passkey/options', {});
  return authenticator.createCredential(options);
}

/**
 * Returns `registerPasskey()`, which does nothing when the user cancels the system prompt. After a
 * lost reply it sends the same credential again, because the phone would refuse to create another.
 */
export function createPasskeyRegistrar(authenticator) {
  let unconfirmedCredential = null;

  return async function registerPasskey() {
    const credential = unconfirmedCredential ?? (await createCredential(authenticator));
    unconfirmedCredential = null;
    if (!credential) {
      return;
    }
    try {
      await apiClient.post('/auth/passkey/verify', credential);
    } catch (error) {
      if (error.status === 0 || error.status >= 500) {
        unconfirmedCredential = credential;
      }
      throw error;
    }
  };
}

export async function deletePasskey(passkeyId) {
  await apiClient.delete(`/me/passkeys/${passkeyId}`);
}
