import { isTransientDatabaseError } from '../../database/errors.js';
import { consumeChallenge } from './challengeQueries.js';
import { getRelyingParty } from './relyingParty.js';

/**
 * Calls `verifyResponse(expectations)` with this server's origin, relying party id and challenge
 * check, and returns its result, or null for an invalid response.
 */
export async function runVerification(
  { database, clock, logger, settings },
  userId,
  verifyResponse,
) {
  const relyingParty = getRelyingParty(settings);
  try {
    const result = await verifyResponse({
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
      expectedChallenge: (challenge) =>
        consumeChallenge(database, { challenge, userId, now: clock.now() }),
    });
    return result.verified ? result : null;
  } catch (error) {
    if (isTransientDatabaseError(error)) {
      throw error;
    }
    // The library throws for most invalid responses. Its message also explains a wrong setting.
    logger.warn({ reason: error.message }, 'Passkey response rejected');
    return null;
  }
}
