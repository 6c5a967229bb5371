import { apiClient } from './apiClient.js';

// The app can still hold an expired token while Sign-in is open. `false` omits the header.
const AS_GUEST = { headers: { Authorization: false } };

/** Posts `body` to a route that identifies the user by other means than a session token. */
export async function postAsGuest(path, body) {
  const { data } = await apiClient.post(path, body, AS_GUEST);
  return data;
}

export function signUp(details) {
  return postAsGuest('/auth/signup', details);
}

export function signInWithPassword(credentials) {
  return postAsGuest('/auth/login', credentials);
}

export function requestResetCode({ email, clientId }) {
  return postAsGuest('/auth/reset', { email, clientId });
}

export function resetPassword({ email, code, password }) {
  return postAsGuest('/auth/reset', { email, code, password });
}

export async function revokeToken(token) {
  await apiClient.post('/auth/logout', {}, { headers: { Authorization: `Bearer ${token}` } });
}

export async function fetchProfile({ signal }) {
  const { data } = await apiClient.get('/me', { signal, isBackground: true });
  return data;
}

/** `proof` is `{password}` or a passkey's `{credential}`. */
export async function reauthenticate(proof) {
  await apiClient.post('/me/reauthentication', proof);
}

export async function changePassword({ password, newPassword }) {
  await apiClient.put('/me/password', { password, newPassword });
}

export async function requestEmailChange({ email, clientId }) {
  await apiClient.post('/me/email', { email, clientId });
}

export async function confirmEmailChange(code) {
  const { data } = await apiClient.put('/me/email', { code });
  return data;
}

export async function deleteAccount({ deleteContent }) {
  await apiClient.delete('/me', { data: { deleteContent } });
}
