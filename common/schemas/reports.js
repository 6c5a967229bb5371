import { REPORT_TARGET_TYPES } from '../enums.js';
import { Joi, idField, multilineTextField, singleLineTextField } from './fields.js';

export const MAX_REPORT_TEXT_LENGTH = 500;

const MODERATION_ACTIONS = ['hide', 'dismiss', 'ban', 'merge', 'revert'];

export const reportTextSchema = Joi.object({
  reason: singleLineTextField.max(MAX_REPORT_TEXT_LENGTH).required().label('Reason'),
  note: multilineTextField.max(MAX_REPORT_TEXT_LENGTH).allow('').default('').label('Note'),
});

export const reportSchema = reportTextSchema.keys({
  targetType: Joi.string()
    .valid(...REPORT_TARGET_TYPES)
    .required()
    .label('Target type'),
  targetId: idField.required().label('Target'),
  duplicateOfSetId: idField
    .empty(null)
    .when('targetType', { not: 'set', then: Joi.forbidden() })
    .label('The other set')
    .messages({ 'any.unknown': 'Only a set can be reported as a duplicate.' }),
});

export const moderationActionSchema = Joi.object({
  action: Joi.string()
    .valid(...MODERATION_ACTIONS)
    .required()
    .label('Action'),
});
