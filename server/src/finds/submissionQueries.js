import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryFirstRow } from '../database/query.js';

const SUBMISSION_COLUMNS = defineColumns({
  userId: 'bigint',
  clientId: 'text',
  type: 'text',
  revision: 'integer',
  setId: 'bigint',
  findId: 'bigint',
  sightingId: 'bigint',
  purchaseId: 'bigint',
});

export function findSubmission(database, { userId, clientId }) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${SUBMISSION_COLUMNS.selectList} FROM submissions
      WHERE user_id = ${userId} AND client_id = ${clientId}`,
  );
}

export async function saveSubmission(transaction, submission) {
  await transaction.query(sql`
    INSERT INTO submissions (${SUBMISSION_COLUMNS.names}) ${SUBMISSION_COLUMNS.selectRows([submission])}
    ON CONFLICT (user_id, client_id) DO UPDATE SET ${SUBMISSION_COLUMNS.conflictAssignments}`);
}

/** Makes the submission that logged `findId` refuse any retry. */
export async function markFindWithdrawn(transaction, findId) {
  await transaction.query(
    sql`UPDATE submissions SET set_id = NULL, find_id = NULL WHERE find_id = ${findId}`,
  );
}
