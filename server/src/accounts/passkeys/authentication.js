import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { ApiError } from '../../http/apiError.js';
import { startSession } from '../signIn.js';
import { CHALLENGE_LIFETIME_MS, insertChallenge } from './challengeQueries.js';
import { findPasskey, recordPasskeyUse } from './passkeyQueries.js';
import { getRelyingParty } from './relyingParty.js';
import { runVerification } from './verification.js';

export async function createAuthenticationOptions({ database, clock, settings }) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingParty(settings).id,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await insertChallenge(database, { challenge: options.challenge, userId: null, now: clock.now() });
  return options;
}

/** Returns the id of the user whose passkey signed `response`, or null for an invalid response. */
export async function verifyPasskey(services, response) {
  const { database, clock } = services;
  const passkey = await findPasskey(database, response.id);
  if (!passkey) {
    return null;
  }
  const credential = {
    id: response.id,
    publicKey: passkey.publicKey,
    counter: Number(passkey.signatureCount),
  };
  const result = await runVerification(services, null, (expectations) =>
    verifyAuthenticationResponse({ response, credential, ...expectations }),
  );
  if (!result) {
    return null;
  }
  await recordPasskeyUse(database, {
    passkeyId: passkey.id,
    signatureCount: result.authenticationInfo.newCounter,
    now: clock.now(),
  });
  return passkey.userId;
}

export async function signInWithPasskey(services, response) {
  const userId = await verifyPasskey(services, response);
  if (!userId) {
    const message = "That passkey didn't work. Try again, or sign in with your password.";
    throw new ApiError(401, 'invalid_passkey', message);
  }
  return startSession(services, { id: userId });
}
