import { Joi, singleLineTextField } from './fields.js';
import { filtersSchema } from './filters.js';
import { clientIdField } from './finds.js';

export const MAX_SEARCH_NAME_LENGTH = 60;

const nameField = singleLineTextField.max(MAX_SEARCH_NAME_LENGTH).label('Name');

export const savedSearchChangesSchema = Joi.object({
  name: nameField,
  filters: filtersSchema.label('Filters'),
  alertsOn: Joi.boolean(),
});

export const newSavedSearchSchema = Joi.object({
  clientId: clientIdField,
  name: nameField.required(),
  filters: filtersSchema.label('Filters').required(),
  alertsOn: Joi.boolean().default(false),
});
