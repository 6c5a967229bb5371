import { postAsGuest } from './accounts.js';
import { apiClient } from './apiClient.js';

/** Resolves to `{token, user}`, or to null when the user cancels the system prompt. */
export async function signInWithPasskey(authenticator) {
  const options = await postAsGuest('/auth/passkey/options', {});
  const credential = await authenticator.getCredential(options);
  return credential && postAsGuest('/auth/passkey/verify', credential);
}

/** Does nothing when the user cancels the system prompt. */
export async function registerPasskey(authenticator) {
  // A 401 under /auth/ never opens Sign-in, so this request detects an expired session first.
  await fetchPasskeys();
  const { data: options } = await apiClient.post('/auth/passkey/options', {});
  const credential = await authenticator.createCredential(options);
  if (credential) {
    await apiClient.post('/auth/passkey/verify', credential);
  }
}

export async function fetchPasskeys({ signal } = {}) {
  const { data } = await apiClient.get('/me/passkeys', { signal });
  return data;
}

export async function deletePasskey(passkeyId) {
  await apiClient.delete(`/me/passkeys/${passkeyId}`);
}
