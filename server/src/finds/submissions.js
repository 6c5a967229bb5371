import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { ApiError } from '../http/apiError.js';
import { lockSet } from '../sets/setQueries.js';

// A submission is a draft that a phone sent. Its handler is `{type, create, revise, withdraw}`:
//   create(context, input) returns the `{setId, eventId}` that it wrote,
//   revise(context, {setId, eventId}, input) applies a later revision of the same draft,
//   withdraw(context, {setId, eventId}) undoes it.

function findSubmission({ transaction, user }, clientId) {
  return queryFirstRow(
    transaction,
    sql`
      SELECT type, revision, set_id AS "setId", event_id AS "eventId" FROM submissions
      WHERE user_id = ${user.id} AND client_id = ${clientId}`,
  );
}

async function saveSubmission(
  { transaction, user },
  { clientId, type = null, revision = 0, setId = null, eventId = null },
) {
  await transaction.query(sql`
    INSERT INTO submissions (user_id, client_id, type, revision, set_id, event_id)
    VALUES (${user.id}, ${clientId}, ${type}, ${revision}, ${setId}, ${eventId})
    ON CONFLICT (user_id, client_id) DO UPDATE
    SET revision = excluded.revision, set_id = excluded.set_id, event_id = excluded.event_id`);
}

/** Applies each `input.clientId` and `input.revision` at most once. Returns the set's id. */
export async function applySubmission(context, handler, input) {
  const { clientId, revision } = input;
  const submission = clientId ? await findSubmission(context, clientId) : null;
  if (!submission) {
    const created = await handler.create(context, input);
    if (clientId) {
      await saveSubmission(context, { clientId, type: handler.type, revision, ...created });
    }
    return created.setId;
  }
  if (submission.setId === null) {
    throw new ApiError(410, 'withdrawn', 'This was uploaded before and has since been deleted.');
  }
  if (submission.type !== handler.type) {
    throw new ApiError(409, 'client_id_in_use', 'That client id belongs to another entry.');
  }
  const setId = await lockSet(context.transaction, submission.setId);
  if (revision > submission.revision) {
    await handler.revise(context, { setId, eventId: submission.eventId }, input);
    await saveSubmission(context, { ...submission, clientId, revision });
  }
  return setId;
}

/** Undoes the submission `clientId` if it has arrived, and refuses it should it arrive later. */
export async function withdrawSubmission(context, handlers, clientId) {
  const submission = await findSubmission(context, clientId);
  if (submission?.eventId) {
    const setId = await lockSet(context.transaction, submission.setId);
    const handler = handlers.find(({ type }) => type === submission.type);
    await handler.withdraw(context, { setId, eventId: submission.eventId });
  }
  await saveSubmission(context, { clientId });
}

/** Makes the submission that created `eventId` refuse any retry. */
export async function markSubmissionWithdrawn(transaction, eventId) {
  await transaction.query(
    sql`UPDATE submissions SET set_id = NULL, event_id = NULL WHERE event_id = ${eventId}`,
  );
}
