import { MAX_BODY_LENGTH } from '../limits.js';
import { Joi, idField, multilineTextField } from './fields.js';
import { clientIdField } from './finds.js';

export const SOCKET_EVENTS = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageUpdate: 'message:update',
  unreadUpdate: 'unread:update',
  conversationDelete: 'conversation:delete',
};

export const EXACT_SPOT_BODY = "Here's the exact spot.";

export const conversationSchema = Joi.object({ userId: idField.required().label('User') });

export const messageSchema = Joi.object({
  conversationId: idField.required().label('Conversation'),
  isExactSpot: Joi.boolean(),
  setId: idField.label('Set').empty(null).when('isExactSpot', { is: true, then: Joi.required() }),
  body: multilineTextField
    .max(MAX_BODY_LENGTH)
    .label('Message')
    .when('isExactSpot', {
      is: true,
      then: Joi.any().default(EXACT_SPOT_BODY),
      otherwise: Joi.required(),
    }),
  clientId: clientIdField,
});

export const readReceiptSchema = Joi.object({ lastMessageId: idField.label('Last message') });
