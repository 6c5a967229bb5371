import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

// WebAuthn reports a dismissed prompt as NotAllowedError.
function ignoreCancellation(error) {
  if (error.name === 'NotAllowedError') {
    return null;
  }
  throw error;
}

export const passkeys = {
  isSupported: browserSupportsWebAuthn,
  createCredential: (optionsJSON) => startRegistration({ optionsJSON }).catch(ignoreCancellation),
  getCredential: (optionsJSON) => startAuthentication({ optionsJSON }).catch(ignoreCancellation),
};
