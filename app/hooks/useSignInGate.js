import { createContext, useContext } from 'react';

export const SignInGateContext = createContext(null);

/**
 * Returns `runSignedIn(action)`, which calls `action(user)` at once for a signed-in user. A guest
 * sees Sign-in first, and `action` is not called if they cancel.
 */
export function useSignInGate() {
  return useContext(SignInGateContext);
}
