// Android reports the app's signing certificate as the origin, and iOS the associated domain.
function getAndroidOrigin(fingerprint) {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

/** Returns the WebAuthn relying party `{id, name, origins}` for the server's settings. */
export function getRelyingParty({ publicUrl, androidCertFingerprints }) {
  const { hostname, origin } = new URL(publicUrl);
  return {
    id: hostname,
    name: 'Scanline Scout',
    origins: [origin, ...androidCertFingerprints.map(getAndroidOrigin)],
  };
}
