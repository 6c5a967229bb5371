import { hash, verify } from '@node-rs/argon2';

// The library's default algorithm is Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in whether they type "é" as one code point or two.
function normalizeSecret(secret) {
  return secret.normalize('NFKC');
}

/** Hashes a password or a reset code. */
export function hashSecret(secret) {
  return hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/** Without `secretHash` it returns false after the same work, so timing reveals no account. */
export async function verifySecret(secret, secretHash) {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, normalizeSecret(secret));
}
