import sql from 'sql-template-tag';

export const COMMIT_EVENT_CHANNEL = 'commit_events';

// Keeps a payload within NOTIFY's 8000 bytes.
const USER_BATCH_SIZE = 300;

/** Emits `event`, with no payload, to the sockets of `userIds` if and when `transaction` commits. */
export async function emitOnCommit(transaction, event, userIds) {
  const payloads = [];
  for (let index = 0; index < userIds.length; index += USER_BATCH_SIZE) {
    payloads.push(
      JSON.stringify({ event, userIds: userIds.slice(index, index + USER_BATCH_SIZE) }),
    );
  }
  if (payloads.length > 0) {
    await transaction.query(
      sql`SELECT pg_notify(${COMMIT_EVENT_CHANNEL}, unnest(${payloads}::text[]))`,
    );
  }
}
