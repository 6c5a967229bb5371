import { MAX_BODY_LENGTH } from '../limits.js';
import { Joi, multilineTextField } from './fields.js';
import { clientIdField } from './finds.js';

export const commentSchema = Joi.object({
  body: multilineTextField.max(MAX_BODY_LENGTH).required().label('Comment'),
  clientId: clientIdField,
});
