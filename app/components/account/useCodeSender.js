import { useRef } from 'react';
import { createRandomId } from '../../utils/randomId.js';

/**
 * Returns `sendCode(email)`, which calls `requestCode({email, clientId})`. A retry after a failure
 * repeats the id, so that it does not replace a code that the first request has mailed.
 */
export function useCodeSender(requestCode) {
  const clientId = useRef(null);

  return async (email) => {
    clientId.current ??= createRandomId();
    await requestCode({ email, clientId: clientId.current });
    clientId.current = null;
  };
}
