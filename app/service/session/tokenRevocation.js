import { readCachedJson, writeCachedJson } from '../../utils/cachedJson.js';
import { revokeToken } from '../accounts.js';

// Signing out works offline. The token waits here until the server has ended its session, which
// also stops that session's push notifications.
const PENDING_TOKENS_KEY = 'pendingRevocations';

async function readPendingTokens(secureStore) {
  return (await readCachedJson(secureStore, PENDING_TOKENS_KEY)) ?? [];
}

export async function queueRevocation(secureStore, token) {
  const tokens = await readPendingTokens(secureStore);
  await writeCachedJson(secureStore, PENDING_TOKENS_KEY, [...tokens, token]);
}

async function dequeueRevocation(secureStore, token) {
  const tokens = await readPendingTokens(secureStore);
  const remainingTokens = tokens.filter((pendingToken) => pendingToken !== token);
  await writeCachedJson(secureStore, PENDING_TOKENS_KEY, remainingTokens);
}

/** Ends the session of each queued token. A failed request rejects and keeps its token queued. */
export async function sendPendingRevocations(secureStore) {
  for (const token of await readPendingTokens(secureStore)) {
    try {
      await revokeToken(token);
    } catch (error) {
      const isAlreadyRevoked = error.status === 401;
      if (!isAlreadyRevoked) {
        throw error;
      }
    }
    await dequeueRevocation(secureStore, token);
  }
}
