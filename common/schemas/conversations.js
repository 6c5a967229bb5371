import { MAX_BODY_LENGTH } from '../limits.js';
import { Joi, idField, multilineTextField } from './fields.js';
import { clientIdField } from './finds.js';

export const SOCKET_EVENTS = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageUpdate: 'message:update',
  unreadUpdate: 'unread:update',
};

export const conversationSchema = Joi.object({ userId: idField.required().label('User') });

export const messageSchema = Joi.object({
  conversationId: idField.required().label('Conversation'),
  body: multilineTextField.max(MAX_BODY_LENGTH).required().label('Message'),
  clientId: clientIdField,
});

export const readReceiptSchema = Joi.object({ lastMessageId: idField.label('Last message') });
