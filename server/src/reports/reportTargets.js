import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryRows } from '../database/query.js';
import { buildEntryEvent, findGalleryEntryId } from '../finds/entryEvents.js';
import { listEntries, listEntrySetIds } from '../finds/entryQueries.js';
import { deriveState } from '../sets/deriveState.js';
import { isEntryPublic } from '../sets/entryRules.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { isOpenToAll, readSets } from '../sets/setQueries.js';

// Each reader returns a Map from an id to its target. `isHidden` marks one that only the log shows.

function indexById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

async function readCommentTargets(database, commentIds) {
  const comments = await queryRows(
    database,
    sql`
      SELECT id, set_id AS "setId", user_id AS "userId", ${buildUserSummary(sql`user_id`)} AS "user",
        body, created_at AS "createdAt", hidden_at IS NOT NULL AS "isHidden"
      FROM comments WHERE id = ANY(${commentIds}::bigint[])`,
  );
  return indexById(comments);
}

// Only the message itself: a moderator has no access to the rest of its conversation.
async function readMessageTargets(database, messageIds) {
  const messages = await queryRows(
    database,
    sql`
      SELECT id, sender_id AS "senderId", recipient_id AS "recipientId", body,
        conversation_id AS "conversationId", created_at AS "createdAt", hidden_at IS NOT NULL AS "isHidden"
      FROM messages WHERE id = ANY(${messageIds}::bigint[])`,
  );
  return indexById(messages);
}

/** Maps the id of a merged set to the surviving set. A private set is left out. */
async function readSetTargets(database, setIds, now) {
  const rows = await queryRows(
    database,
    sql`
      SELECT id AS "requestedId", coalesce(merged_into, id) AS id, title,
        (SELECT notes FROM finds WHERE set_id = sets.id AND NOT is_private AND hidden_at IS NULL)
      FROM sets WHERE id = ANY(${setIds}::bigint[]) AND visibility <> 'private'`,
  );
  const currentIds = rows.map((row) => row.id);
  const setsById = indexById(await readSets(database, currentIds, { now, photoCount: 1 }));
  return new Map(
    rows.map(({ requestedId, ...row }) => [
      requestedId,
      { ...row, ...setsById.get(row.id), isHidden: !setsById.has(row.id) },
    ]),
  );
}

async function readEntryTargets(database, eventIds) {
  const recordGroups = await readSetRecords(database, await listEntrySetIds(database, eventIds));
  const events = recordGroups.flatMap((records) =>
    listEntries(records)
      .filter(
        (entry) => eventIds.includes(entry.id) && isEntryPublic({ ...entry, isHidden: false }),
      )
      .map((entry) => ({
        ...buildEntryEvent(entry, { galleryEntryId: findGalleryEntryId(records) }),
        setId: records.setId,
        isHidden: entry.isHidden || !isOpenToAll(deriveState(records)),
      })),
  );
  const users = await readUserTargets(
    database,
    events.map((event) => event.userId),
  );
  return indexById(events.map((event) => ({ ...event, user: users.get(event.userId) ?? null })));
}

async function readRevisionTargets(database, revisionIds) {
  const revisions = await queryRows(
    database,
    sql`
      SELECT revisions.id, user_id AS "userId", kind, diff, status, model_id AS "modelId",
        models.brand, models.model_number AS "modelNumber",
        revisions.hidden_at IS NOT NULL OR models.removed_at IS NOT NULL AS "isHidden"
      FROM model_revisions AS revisions JOIN models ON models.id = revisions.model_id
      WHERE revisions.id = ANY(${revisionIds}::bigint[])`,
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
  comment: { readTargets: readCommentTargets, authorKey: 'userId', getText: ({ body }) => body },
  message: { readTargets: readMessageTargets, authorKey: 'senderId', getText: ({ body }) => body },
  set: {
    readTargets: readSetTargets,
    authorKey: 'loggedBy',
    getText: ({ title, notes }) => (notes ? `${title}\n${notes}` : title),
  },
  entry: { readTargets: readEntryTargets, authorKey: 'userId', getText: ({ data }) => data.notes },
  revision: {
    readTargets: readRevisionTargets,
    authorKey: 'userId',
    getText: ({ brand, modelNumber }) => `${brand} ${modelNumber}`,
  },
  user: { readTargets: readUserTargets, authorKey: 'id', getText: ({ username }) => username },
};

/** Returns a function that gives the target of `(targetType, id)` among `references`, or null. */
export async function loadTargets(database, references, { now, includeHidden = false }) {
  const targetsByType = {};
  for (const [targetType, { readTargets }] of Object.entries(TARGET_TYPES)) {
    const targetIds = references
      .filter((reference) => reference.targetType === targetType)
      .flatMap(({ targetId, duplicateOfSetId }) => [targetId, duplicateOfSetId ?? targetId]);
    if (targetIds.length > 0) {
      targetsByType[targetType] = await readTargets(database, targetIds, now);
    }
  }
  return (targetType, id) => {
    const { isHidden, ...target } = targetsByType[targetType].get(id) ?? {};
    return target.id && (includeHidden || !isHidden) ? target : null;
  };
}

export function getTargetAuthorId(targetType, target) {
  return target[TARGET_TYPES[targetType].authorKey];
}

export function getTargetText(targetType, target) {
  return TARGET_TYPES[targetType].getText(target) ?? null;
}
