import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { lockSet } from '../sets/setLocks.js';
import { findCommentByClientId, insertComment, listLoggerIds } from './commentQueries.js';

/** Stores the comment and notifies the set's loggers. A known `clientId` returns its comment. */
export function postComment(database, { setId: requestedId, userId, body, clientId = null, now }) {
  return runInTransaction(database, async (transaction) => {
    const setId = await lockSet(transaction, requestedId);
    const comment = await insertComment(transaction, { setId, userId, body, clientId, now });
    if (comment) {
      const notification = { kind: 'comment', setId, actorId: userId, commentId: comment.id };
      const loggerIds = await listLoggerIds(transaction, setId);
      await recordNotifications(
        transaction,
        loggerIds.map((loggerId) => ({ ...notification, userId: loggerId })),
        now,
      );
      return comment;
    }
    const storedComment = await findCommentByClientId(transaction, { setId, userId, clientId });
    if (!storedComment) {
      throw new ApiError(409, 'client_id_in_use', 'That client id belongs to another comment.');
    }
    return { ...storedComment, setId };
  });
}
