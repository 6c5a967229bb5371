import { ApiError } from '../http/apiError.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { saveCollectionItem } from './collectionWrites.js';
import { deleteFinds } from './deleteFind.js';
import { editFind } from './editFind.js';
import { deleteEntry, editEntry } from './entries.js';
import { logFinds } from './logFind.js';
import { findLinkedSetId } from './sharedLinks.js';
import { logSighting } from './sightings.js';
import { findSubmission, saveSubmission } from './submissionQueries.js';
import { lockRecords } from './userWrite.js';

// A submission is a draft that a phone sent. Its handler is `{type, create, revise}`:
//   create(context, input) returns `setId`, and the `findId`, `sightingId` or `purchaseId` it made,
//   revise(context, submission, input) applies a later revision of the same draft.

export const findHandler = {
  type: 'find',
  async create(context, input) {
    const linkedSetId =
      input.url && !input.isPrivate && (await findLinkedSetId(context.transaction, input.url));
    if (linkedSetId) {
      return { setId: linkedSetId, isKnownLink: true };
    }
    const [{ setId, findId }] = await logFinds(context, [input]);
    return { setId, findId };
  },
  async revise(context, submission, { modelId, ...input }) {
    // In a draft, null means that no model was chosen. It removes no link but the user's own.
    const [{ modelLinks }] = await readSetRecords(context.transaction, [submission.setId]);
    const hasOwnLink = modelLinks.some((link) => link.userId === context.user.id);
    await editFind(context, submission, modelId || hasOwnLink ? { ...input, modelId } : input);
  },
};

export const sightingHandler = {
  type: 'sighting',
  create: logSighting,
  revise(context, { sightingId }, input) {
    const emptyValues = { sighting: null, notes: null, photos: [], location: null };
    return editEntry(context, { ...emptyValues, ...input, eventId: sightingId });
  },
};

export const acquisitionHandler = {
  type: 'acquisition',
  create: saveCollectionItem,
  revise: (context, { setId }, input) =>
    saveCollectionItem(context, { ...input, setId, onlyIfAbsent: false }),
};

/** The handler of a write that creates no entry to withdraw. `write` returns `{setId}`. */
export function createEditHandler(write) {
  return {
    type: 'edit',
    create: write,
    revise: (context, _submission, input) => write(context, input),
  };
}

function isWithdrawn({ type, setId, sightingId }) {
  return setId === null || (type === 'sighting' && sightingId === null);
}

/** Applies each `input.clientId` and `input.revision` at most once. Returns `{setId, isKnownLink}`. */
export async function applySubmission(context, handler, input) {
  const { transaction, user } = context;
  const { clientId, revision } = input;
  const key = { userId: user.id, clientId };
  const submission = clientId ? await findSubmission(transaction, key) : null;
  if (!submission) {
    const result = await handler.create(context, input);
    if (clientId && !result.isKnownLink) {
      await saveSubmission(transaction, { ...key, type: handler.type, revision, ...result });
    }
    return result;
  }
  if (isWithdrawn(submission)) {
    throw new ApiError(410, 'withdrawn', 'This was uploaded before and has since been deleted.');
  }
  if (submission.type !== handler.type) {
    throw new ApiError(409, 'client_id_in_use', 'That client id belongs to another entry.');
  }
  if (revision > submission.revision) {
    await handler.revise(context, submission, input);
    await saveSubmission(transaction, { ...submission, revision });
  }
  return submission;
}

/** Undoes the submission `clientId` if it has arrived, and refuses it should it arrive later. */
export async function withdrawSubmission(context, clientId) {
  const { transaction, user, now } = context;
  const key = { userId: user.id, clientId };
  const { setId, findId, sightingId, purchaseId } = (await findSubmission(transaction, key)) ?? {};
  if (findId) {
    const records = await lockRecords(context, setId);
    await deleteFinds(
      context,
      records,
      records.finds.filter(({ id }) => id === findId),
    );
    await refreshSets(transaction, [setId], { now });
  } else if (sightingId || purchaseId) {
    await deleteEntry(context, sightingId ?? purchaseId);
  }
  await saveSubmission(transaction, { ...key, revision: 0 });
}
