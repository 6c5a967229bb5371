import { recordNotifications } from '../notifications/recordNotifications.js';

/** Tells those who logged the set what the user reported. `entryIds` names the sighting or purchase. */
export async function notifyLoggers({ transaction, user, now }, records, { status, ...entryIds }) {
  const loggerIds = records.finds.filter((find) => !find.isDeleted).map((find) => find.userId);
  const notifications = [...new Set(loggerIds)].map((userId) => ({
    userId,
    kind: 'sighting',
    setId: records.setId,
    actorId: user.id,
    data: { status },
    ...entryIds,
  }));
  await recordNotifications(transaction, notifications, now);
}
