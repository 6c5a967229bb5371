import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };
const EMPTY_AAGUID = Buffer.alloc(16);

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

/** Encodes a P-256 key for ES256 with the COSE labels kty, alg, crv, x and y. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

/** Holds one passkey and answers as iOS does: no optional members, and a counter that stays 0. */
export function createSoftwareAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = encodeBase64Url(credentialId);

  function buildClientData(type, challenge, { origin = defaultOrigin }) {
    return Buffer.from(JSON.stringify({ type, challenge, origin }));
  }

  function buildAuthenticatorData(rpId, flags, { isUserVerified = true }) {
    const allFlags = flags | FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0);
    return Buffer.concat([hashBytes(rpId), Buffer.from([allFlags, 0, 0, 0, 0])]);
  }

  function buildCredential(responseParts) {
    const entries = Object.entries(responseParts).map(([name, bytes]) => [
      name,
      encodeBase64Url(bytes),
    ]);
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) };
  }

  return {
    createCredential(options, overrides = {}) {
      const authenticatorData = Buffer.concat([
        buildAuthenticatorData(options.rp.id, FLAGS.hasCredentialData, overrides),
        EMPTY_AAGUID,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = { fmt: 'none', attStmt: new Map(), authData: authenticatorData };
      return buildCredential({
        clientDataJSON: buildClientData('webauthn.create', options.challenge, overrides),
        attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
      });
    },
    getCredential(options, overrides = {}) {
      const clientDataJSON = buildClientData('webauthn.get', options.challenge, overrides);
      const authenticatorData = buildAuthenticatorData(options.rpId, 0, overrides);
      const signedData = Buffer.concat([authenticatorData, hashBytes(clientDataJSON)]);
      const signature = sign('sha256', signedData, privateKey);
      return buildCredential({ clientDataJSON, authenticatorData, signature });
    },
  };
}
