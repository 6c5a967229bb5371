import { deleteExpiredChallenges } from './passkeys/challengeQueries.js';
import { deleteExpiredSessions } from './sessions.js';
import { deleteExpiredCodes } from './verificationCodeQueries.js';

async function deleteExpiredCredentials({ database, clock }) {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  await deleteExpiredCodes(database, now);
  await deleteExpiredChallenges(database, now);
}

export const accountJobs = [{ name: 'delete-expired-credentials', run: deleteExpiredCredentials }];
