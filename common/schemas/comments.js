import { MAX_BODY_LENGTH } from '../limits.js';
import { Joi, multilineTextField } from './fields.js';

export const commentSchema = Joi.object({
  body: multilineTextField.max(MAX_BODY_LENGTH).required().label('Comment'),
});
