import { createFieldError, createNotFoundError } from '../http/apiError.js';
import { resolveSetId } from '../sets/setQueries.js';
import { upsertReport } from './reportQueries.js';
import { getTargetAuthorId, getTargetText, loadTargets } from './reportTargets.js';

/** Files the validated report `input`. Only its recipient can report a message. */
export async function createReport(database, input, { reporterId, now }) {
  const { targetType, targetId } = input;
  const getTarget = await loadTargets(database, [{ targetType, targetId }], { now });
  const target = getTarget(targetType, targetId);
  if (!target || (targetType === 'message' && target.recipientId !== reporterId)) {
    throw createNotFoundError(targetType);
  }

  const duplicateOfSetId = input.duplicateOfSetId
    ? await resolveSetId(database, input.duplicateOfSetId)
    : null;
  if (duplicateOfSetId === target.id) {
    throw createFieldError('duplicateOfSetId', "A set can't be a duplicate of itself.");
  }
  return upsertReport(database, {
    ...input,
    targetId: target.id,
    duplicateOfSetId,
    authorId: getTargetAuthorId(targetType, target),
    reportedText: getTargetText(targetType, target),
    reporterId,
    now,
  });
}
