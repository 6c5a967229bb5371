import { Joi } from './fields.js';

export const MAX_POLLED_SET_COUNT = 200;

/** Comma-separated set ids, parsed to an array. */
export const setIdsField = Joi.string()
  .pattern(new RegExp(`^[1-9]\\d{0,17}(,[1-9]\\d{0,17}){0,${MAX_POLLED_SET_COUNT - 1}}$`))
  .custom((ids) => ids.split(','))
  .label('Ids')
  .messages({
    'string.pattern.base': `Ids must be 1 to ${MAX_POLLED_SET_COUNT} set ids, separated by commas.`,
  });
