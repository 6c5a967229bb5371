import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';

const LINK_COLUMNS = defineColumns({
  setId: 'bigint',
  modelId: 'bigint',
  userId: 'bigint',
  linkedAt: 'timestamptz',
});

/** Stores each `{setId, modelId, userId}` of `links`. A null `modelId` records a removal. */
export async function saveModelLinks(transaction, links, now) {
  const rows = links.map((link) => ({ ...link, linkedAt: now }));
  await transaction.query(sql`
    INSERT INTO model_links (${LINK_COLUMNS.names}) ${LINK_COLUMNS.selectRows(rows)}
    ON CONFLICT (set_id) DO UPDATE SET ${LINK_COLUMNS.conflictAssignments}`);
}
