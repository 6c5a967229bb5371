import { deleteExpiredChallenges } from './passkeys/challengeQueries.js';
import { deleteExpiredResetCodes } from './resetCodeQueries.js';
import { deleteExpiredSessions } from './sessions.js';

async function deleteExpiredCredentials({ database, clock }) {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredResetCodes(database, now);
  await deleteExpiredChallenges(database, now);
}

export const accountJobs = [{ name: 'delete-expired-credentials', run: deleteExpiredCredentials }];
