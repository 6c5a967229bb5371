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

  function signData(authenticatorData, clientDataJSON, signingKey = privateKey) {
    return sign(
      'sha256',
      Buffer.concat([authenticatorData, hashBytes(clientDataJSON)]),
      signingKey,
    );
  }

  /** `attestationCertificate` is a P-256 certificate and its private key, as `{der, signingKey}`. */
  function buildAttestation(authData, clientDataJSON, { attestationCertificate }) {
    if (!attestationCertificate) {
      return { fmt: 'none', attStmt: new Map(), authData };
    }
    const { der, signingKey } = attestationCertificate;
    const statement = { alg: -7, sig: signData(authData, clientDataJSON, signingKey), x5c: [der] };
    return { fmt: 'packed', attStmt: new Map(Object.entries(statement)), authData };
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
      const clientDataJSON = buildClientData('webauthn.create', options.challenge, overrides);
      const attestation = buildAttestation(authenticatorData, clientDataJSON, overrides);
      return buildCredential({
        clientDataJSON,
        attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
      });
    },
    getCredential(options, overrides = {}) {
      const clientDataJSON = buildClientData('webauthn.get', options.challenge, overrides);
      const authenticatorData = buildAuthenticatorData(options.rpId, 0, overrides);
      const signature = signData(authenticatorData, clientDataJSON);
      return buildCredential({ clientDataJSON, authenticatorData, signature });
    },
  };
}
