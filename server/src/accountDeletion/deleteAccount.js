import { endUserSessions } from '../accounts/sessions.js';
import { deleteUser } from '../accounts/userQueries.js';
import { runInTransaction } from '../database/transaction.js';

export async function deleteAccount({ database, clock, realtime }, { userId }) {
  const now = clock.now();
  await runInTransaction(database, async (transaction) => {
    await endUserSessions(transaction, { userId, reason: 'account_deleted', now });
    await deleteUser(transaction, userId);
  });
  realtime.disconnectUser(userId);
}
