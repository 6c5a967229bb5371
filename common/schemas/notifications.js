import { Joi, idField } from './fields.js';

/** The kinds that Activity lists. */
export const ACTIVITY_KINDS = [
  'search_match',
  'price_drop',
  'auction_ending',
  'comment',
  'sighting',
  'moderation',
];

/** The kinds that have a push switch. */
export const PUSH_KINDS = ['message', ...ACTIVITY_KINDS];

/** The socket event that announces new rows in Activity. */
export const ACTIVITY_EVENT = 'activity:new';

export const MAX_UNREAD_COUNT = 100;

export const pushSwitchesSchema = Joi.object(
  Object.fromEntries(PUSH_KINDS.map((kind) => [kind, Joi.boolean()])),
);

export const notificationReceiptSchema = Joi.object({
  lastNotificationId: idField.label('Last notification'),
  setId: idField.label('Set'),
});
