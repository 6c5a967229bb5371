import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { ApiError } from '../http/apiError.js';
import { verifyPasskey } from './passkeys/authentication.js';
import { isSessionAuthenticatedSince, markSessionAuthenticated } from './sessions.js';
import { verifyPassword } from './signIn.js';

const MAX_SIGN_IN_AGE_MS = 15 * MINUTE_MS;

// These refusals are 403s, because a 401 tells a client that its session has ended.
export function createWrongPasswordError() {
  const message = "That isn't your current password.";
  return new ApiError(403, 'invalid_password', message, { password: message });
}

/** Checks the signed-in `user`'s `password` or passkey `credential`, and renews their sign-in. */
export async function reauthenticate(services, { user, sessionId, password, credential }) {
  if (credential) {
    if ((await verifyPasskey(services, credential)) !== user.id) {
      const message = "That passkey didn't work for this account. Try again, or use your password.";
      throw new ApiError(403, 'invalid_passkey', message);
    }
  } else if (!(await verifyPassword(services, { login: user.username, password }))) {
    throw createWrongPasswordError();
  }
  await markSessionAuthenticated(services.database, sessionId, services.clock.now());
}

/** Throws a 403 unless the request's sign-in is recent or its body has the right `password`. */
export async function assertRecentSignIn(services, { user, sessionId, body: { password } }) {
  if (password) {
    await reauthenticate(services, { user, sessionId, password });
    return;
  }
  const cutoff = new Date(services.clock.now() - MAX_SIGN_IN_AGE_MS);
  if (!(await isSessionAuthenticatedSince(services.database, sessionId, cutoff))) {
    const message = "Confirm that it's you with your password or a passkey.";
    throw new ApiError(403, 'reauthentication_required', message);
  }
}
