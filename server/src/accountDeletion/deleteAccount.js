import { endUserSessions } from '../accounts/sessions.js';
import { deleteUser, lockUser } from '../accounts/userQueries.js';
import { deleteUserComments } from '../comments/commentQueries.js';
import { prepareDepartureEvents } from '../conversations/messageEvents.js';
import { runInTransaction } from '../database/transaction.js';
import { removeUserRecords } from '../finds/removeUserRecords.js';
import { deleteReleasedPhotos } from '../media/attachments.js';
import { lockAllSets } from '../sets/setLocks.js';

/** Public contributions stay without an author, except photos and comments with `shouldDeleteContent`. */
export async function deleteAccount(services, { userId, shouldDeleteContent }) {
  const now = services.clock.now();
  const emitDepartureEvents = await prepareDepartureEvents(services, userId);
  await runInTransaction(services.database, async (transaction) => {
    await lockAllSets(transaction);
    await lockUser(transaction, userId);
    await removeUserRecords(transaction, { userId, shouldDeletePhotos: shouldDeleteContent, now });
    if (shouldDeleteContent) {
      await deleteUserComments(transaction, userId);
    }
    await endUserSessions(transaction, { userId, reason: 'account_deleted', now });
    await deleteUser(transaction, userId);
  });
  services.realtime.disconnectUser(userId);
  emitDepartureEvents();
  await deleteReleasedPhotos(services);
}
