import sql from 'sql-template-tag';
import { updateCommentVisibility } from '../comments/commentQueries.js';
import { updateMessageVisibility } from '../conversations/messageQueries.js';
import { queryRows } from '../database/query.js';
import { updateEntryVisibility } from '../finds/entries.js';
import { hideRevision, unhideRevision } from '../models/hideRevision.js';
import { refreshSets } from '../sets/refreshSets.js';
import { buildMemberSetIds } from '../sets/setQueries.js';

async function updateSetVisibility({ transaction, actionId, now }, setId, { isHidden }) {
  const statement = isHidden
    ? sql`
      INSERT INTO hidden_sets (set_id, hidden_at, action_id)
      SELECT unnest(${buildMemberSetIds(setId)}), ${now}, ${actionId}`
    : sql`DELETE FROM hidden_sets WHERE action_id = ${actionId}`;
  const sets = await queryRows(transaction, sql`${statement} RETURNING set_id AS id`);
  await refreshSets(
    transaction,
    sets.map((set) => set.id),
    { now, isSilent: true },
  );
}

const VISIBILITY_WRITERS = {
  set: updateSetVisibility,
  async entry(context, eventId, visibility) {
    await updateEntryVisibility(context, eventId, visibility);
  },
  async comment({ transaction, now }, commentId, { isHidden }) {
    await updateCommentVisibility(transaction, commentId, { hiddenAt: isHidden ? now : null });
  },
  async revision({ transaction, moderator, now }, revisionId, { isHidden }) {
    const updateRevision = isHidden ? hideRevision : unhideRevision;
    await updateRevision(transaction, { revisionId, user: moderator, now });
  },
  async message({ transaction, now }, messageId, { isHidden }) {
    return {
      changedMessage: await updateMessageVisibility(transaction, messageId, {
        hiddenAt: isHidden ? now : null,
      }),
    };
  },
};

/** Hides a target or shows it again. For a message, returns `{changedMessage}`. */
export function updateTargetVisibility(context, { targetType, targetId, isHidden }) {
  return VISIBILITY_WRITERS[targetType](context, targetId, { isHidden });
}
