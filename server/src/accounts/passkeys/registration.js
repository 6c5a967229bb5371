import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { ApiError } from '../../http/apiError.js';
import { findUserByLogin } from '../userQueries.js';
import { CHALLENGE_LIFETIME_MS, insertChallenge } from './challengeQueries.js';
import { findPasskey, insertPasskey, listPasskeys } from './passkeyQueries.js';
import { getRelyingParty } from './relyingParty.js';
import { runVerification } from './verification.js';

export const MAX_PASSKEY_COUNT = 20;

function assertBelowPasskeyLimit(passkeys) {
  if (passkeys.length >= MAX_PASSKEY_COUNT) {
    const message = `You can have up to ${MAX_PASSKEY_COUNT} passkeys. Remove one first.`;
    throw new ApiError(409, 'too_many_passkeys', message);
  }
}

// The options request no attestation. Given a certificate chain, the library would download the
// revocation lists that it names, which are URLs of the client's choice.
function assertNoCertificateChain({ attestationObject }) {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttested = format === 'packed' && !attestation.get('attStmt').has('x5c');
  if (format !== 'none' && !isSelfAttested) {
    throw new Error(`Unexpected attestation format "${format}", expected "none"`);
  }
}

export async function createRegistrationOptions({ database, clock, settings }, { id, username }) {
  const passkeys = await listPasskeys(database, id);
  assertBelowPasskeyLimit(passkeys);
  const { passkeyHandle } = await findUserByLogin(database, username);
  const relyingParty = getRelyingParty(settings);
  const options = await generateRegistrationOptions({
    rpID: relyingParty.id,
    rpName: relyingParty.name,
    userID: Buffer.from(passkeyHandle),
    userName: username,
    userDisplayName: username,
    timeout: CHALLENGE_LIFETIME_MS,
    attestationType: 'none',
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    // A resident key lets the user sign in without typing a name.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await insertChallenge(database, { challenge: options.challenge, userId: id, now: clock.now() });
  return options;
}

export async function registerPasskey(services, userId, response) {
  const { database, clock } = services;
  const isRetry = (await findPasskey(database, response.id))?.userId === userId;
  const result = await runVerification(services, userId, (expectations) => {
    assertNoCertificateChain(response.response);
    // The first request has consumed the challenge, and a retry stores nothing.
    const expectedChallenge = isRetry ? () => true : expectations.expectedChallenge;
    return verifyRegistrationResponse({ response, ...expectations, expectedChallenge });
  });
  if (!result) {
    throw new ApiError(400, 'invalid_passkey', "We couldn't add that passkey. Try again.");
  }
  if (isRetry) {
    return;
  }
  assertBelowPasskeyLimit(await listPasskeys(database, userId));
  const { credential, credentialBackedUp: isSynced } = result.registrationInfo;
  if (!(await insertPasskey(database, { userId, credential, isSynced, now: clock.now() }))) {
    throw new ApiError(409, 'passkey_exists', 'That passkey has already been added.');
  }
}
