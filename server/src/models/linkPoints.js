import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { replaceAwards } from '../points/ledger.js';

const SELECT_CURRENT_CLAIMS = sql`
  SELECT claims.user_id AS "userId", set_id AS "refId"
  FROM model_link_claims AS claims JOIN model_links USING (set_id, model_id)`;

/** Records that `userId` linked `setId` to `modelId`, unless someone did so before. */
export async function insertLinkClaim(transaction, { setId, modelId, userId }) {
  await transaction.query(sql`
    INSERT INTO model_link_claims VALUES (${setId}, ${modelId}, ${userId}) ON CONFLICT DO NOTHING`);
}

/** Gives the link points of each of the refreshed `setIds` to whoever first named its model. */
export async function reconcileLinkPoints(transaction, setIds, now) {
  const awards = await queryRows(
    transaction,
    sql`
      ${SELECT_CURRENT_CLAIMS}
      JOIN models ON models.id = claims.model_id
      JOIN sets ON sets.id = set_id AND sets.model_id = coalesce(models.merged_into, models.id)
      WHERE set_id = ANY(${setIds}::bigint[])`,
  );
  await replaceAwards(transaction, { reason: 'set_link', refIds: setIds, awards, now });
}

/** Takes back the points of the links to a removed model, or pays them again when it returns. */
export async function updateModelLinkPoints(transaction, modelId, { isRemoved, now }) {
  const claims = await queryRows(
    transaction,
    sql`
      ${SELECT_CURRENT_CLAIMS}
      WHERE model_id = ${modelId}`,
  );
  const refIds = claims.map((claim) => claim.refId);
  await replaceAwards(transaction, {
    reason: 'set_link',
    refIds,
    awards: isRemoved ? [] : claims,
    now,
  });
}
