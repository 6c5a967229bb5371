import { MODEL_FIELDS, REQUIRED_FIELD_NAMES } from '../modelFields.js';
import { Joi } from './fields.js';

/** Any subset of a model's fields. */
export const modelChangesSchema = Joi.object(
  Object.fromEntries(
    Object.entries(MODEL_FIELDS).map(([name, { schema, label }]) => [name, schema.label(label)]),
  ),
);

export const newModelSchema = modelChangesSchema.fork(REQUIRED_FIELD_NAMES, (field) =>
  field.required(),
);

/** A revert takes points away, so only the author and moderators may. Removal is for moderators. */
export function canRevertRevision(user, { kind, userId }) {
  return user.role === 'moderator' || (kind === 'edit' && userId === user.id);
}

/** A model that a person chose for a find can be changed only by its logger and moderators. */
export function canChangeModel(user, { isModelLocked, loggedBy }) {
  return !isModelLocked || loggedBy === user.id || user.role === 'moderator';
}
