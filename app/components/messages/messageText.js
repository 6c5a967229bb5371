import moment from 'moment';

const DAY_FORMATS = {
  sameDay: '[Today]',
  // The server's clock can pass midnight just before the app's estimate of it does.
  nextDay: '[Today]',
  lastDay: '[Yesterday]',
  lastWeek: 'dddd',
  sameElse: 'MMM D, YYYY',
};

/** A null `body` is that of a hidden message. */
export function formatMessageBody(body) {
  return body ?? 'Removed by a moderator';
}

export function formatDayLabel(time, now) {
  return moment(time).calendar(now, DAY_FORMATS);
}

/** True when `message` is the first of its local day. `previousMessage` may be undefined. */
export function isFirstOfDay(message, previousMessage) {
  return !previousMessage || !moment(message.createdAt).isSame(previousMessage.createdAt, 'day');
}
