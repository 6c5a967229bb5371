import sql from 'sql-template-tag';
import { readComments } from '../comments/commentQueries.js';
import { queryRows } from '../database/query.js';
import { readEntries } from '../finds/entries.js';
import { readSets } from '../sets/setQueries.js';

function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

async function readCommentTargets(database, commentIds) {
  return indexById(await readComments(database, commentIds));
}

// Only the message itself: a moderator has no access to the rest of its conversation.
async function readMessageTargets(database, messageIds) {
  const messages = await queryRows(
    database,
    sql`
      SELECT id, sender_id AS "senderId", recipient_id AS "recipientId", body,
        created_at AS "createdAt"
      FROM messages WHERE id = ANY(${messageIds}::bigint[]) AND hidden_at IS NULL`,
  );
  return indexById(messages);
}

/** Maps the id of a merged set to the surviving set. */
async function readSetTargets(database, setIds, now) {
  const rows = await queryRows(
    database,
    sql`
      SELECT id, coalesce(merged_into, id) AS "currentId" FROM sets
      WHERE id = ANY(${setIds}::bigint[])`,
  );
  const currentIds = rows.map((row) => row.currentId);
  const setsById = indexById(await readSets(database, currentIds, { now, photoCount: 1 }));
  return new Map(rows.map((row) => [row.id, setsById.get(row.currentId)]));
}

async function readEntryTargets(database, eventIds) {
  return indexById(await readEntries(database, eventIds));
}

async function readRevisionTargets(database, revisionIds) {
  const revisions = await queryRows(
    database,
    sql`
      SELECT revisions.id, user_id AS "userId", kind, diff, status, model_id AS "modelId",
        models.brand, models.model_number AS "modelNumber"
      FROM model_revisions AS revisions JOIN models ON models.id = revisions.model_id
      WHERE revisions.id = ANY(${revisionIds}::bigint[]) AND revisions.hidden_at IS NULL
        AND models.removed_at IS NULL`,
  );
  return indexById(revisions);
}

async function readUserTargets(database, userIds) {
  const users = await queryRows(
    database,
    sql`SELECT id, username FROM users WHERE id = ANY(${userIds}::bigint[])`,
  );
  return indexById(users);
}

const TARGET_TYPES = {
  comment: { readTargets: readCommentTargets, authorKey: 'userId' },
  message: { readTargets: readMessageTargets, authorKey: 'senderId' },
  set: { readTargets: readSetTargets, authorKey: 'loggedBy' },
  entry: { readTargets: readEntryTargets, authorKey: 'userId' },
  revision: { readTargets: readRevisionTargets, authorKey: 'userId' },
  user: { readTargets: readUserTargets, authorKey: 'id' },
};

/** Returns a Map from `targetIds` to their targets. A deleted or hidden target is undefined. */
export function readReportTargets(database, { targetType, targetIds, now }) {
  return TARGET_TYPES[targetType].readTargets(database, targetIds, now);
}

export async function findReportTarget(database, { targetType, targetId, now }) {
  const targets = await readReportTargets(database, { targetType, targetIds: [targetId], now });
  return targets.get(targetId) ?? null;
}

export function getTargetAuthorId(targetType, target) {
  return target[TARGET_TYPES[targetType].authorKey];
}
