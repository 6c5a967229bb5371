import { formatCountdown, formatLastDay } from '@scanline-scout/common/auctionTime.js';
import { formatMoney } from '@scanline-scout/common/money.js';
import { getEndedLabel } from '@scanline-scout/common/setFacts.js';
import { describePrice } from '@scanline-scout/common/setPrice.js';
import { collapseWhitespace } from '@scanline-scout/common/text.js';

const APP_URL = 'scanlinescout://';
// Keeps a push within the gateways' 4 KB, at four bytes a character.
const MAX_EXCERPT_LENGTH = 200;

const SIGHTING_PHRASES = {
  still_there: 'says your find is still there',
  gone: 'says your find is gone',
  taken: 'took your find',
};
const MODERATION_VERBS = { hide: 'hid', revert: 'reverted', merge: 'merged', ban: 'suspended' };
const MODERATION_NOUNS = {
  set: 'find',
  entry: 'entry',
  comment: 'comment',
  message: 'message',
  revision: 'catalog edit',
};

function formatExcerpt(text) {
  const characters = [...collapseWhitespace(text)];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

function formatOffer(set, now) {
  const { priceCents, currency, auctionEndsAt } = set;
  const endedLabel = getEndedLabel(set, now);
  if (endedLabel) {
    return endedLabel;
  }
  if (auctionEndsAt) {
    const bid = priceCents ? `Bid ${formatMoney(priceCents, currency)}` : 'Open for bids';
    const end = set.endsOnDateOnly
      ? formatLastDay(set)
      : `in ${formatCountdown(auctionEndsAt - now)}`;
    return `${bid}, ends ${end}`;
  }
  return describePrice(set)?.amount;
}

function formatSetLine({ set, data }, now) {
  const hasFallen = !getEndedLabel(set, now) && data.previousPriceCents > set.priceCents;
  const fall = hasFallen ? ` (was ${formatMoney(data.previousPriceCents, set.currency)})` : '';
  const offer = formatOffer(set, now);
  return offer ? `${offer}${fall} · ${set.title}` : set.title;
}

function getModerationPath({ id, setId, data: { modelId, conversationId } }) {
  if (modelId) {
    return `models/${modelId}`;
  }
  if (conversationId) {
    return `conversations/${conversationId}`;
  }
  return setId ? `s/${setId}` : `notifications/${id}`;
}

// Each returns `{title, body}`, and a `path` unless the notification opens its set.
const DESCRIBERS_BY_KIND = {
  search_match: (notification, now) => ({
    title: notification.searchName ? `Match for ${notification.searchName}` : 'New match',
    body: formatSetLine(notification, now),
  }),
  search_digest({ searchId, searchName, matches }, now) {
    const [{ matchCount }] = matches;
    const lines = matches.map((match) => formatSetLine(match, now));
    if (matchCount > matches.length) {
      lines.push(`and ${matchCount - matches.length} more`);
    }
    return {
      title: `${searchName}: ${matchCount} new ${matchCount === 1 ? 'match' : 'matches'}`,
      body: lines.join('\n'),
      path: `saved-searches/${searchId}`,
    };
  },
  price_drop: (notification, now) => ({
    title: 'Price drop on a favorite',
    body: formatSetLine(notification, now),
  }),
  auction_ending: (notification, now) => ({
    title: 'Last call on a favorite auction',
    body: formatSetLine(notification, now),
  }),
  comment: ({ actorName, commentBody }) => ({
    title: `${actorName} commented on your find`,
    body: formatExcerpt(commentBody),
  }),
  sighting: ({ actorName, data, set }) => ({
    title: `${actorName} ${SIGHTING_PHRASES[data.status]}`,
    body: set.title,
  }),
  moderation(notification) {
    const { action, targetType } = notification.data;
    const noun = action === 'ban' ? 'account' : MODERATION_NOUNS[targetType];
    return {
      title: `A moderator ${MODERATION_VERBS[action]} your ${noun}`,
      body: notification.set?.title ?? '',
      path: getModerationPath(notification),
    };
  },
  message: ({ actorName, message }) => ({
    title: actorName,
    body: formatExcerpt(message.body),
    path: `conversations/${message.conversationId}`,
  }),
};

/** Returns the `{title, body, url}` that a push and Activity show for `notification`. */
export function describeNotification(notification, now) {
  const describe = DESCRIBERS_BY_KIND[notification.kind];
  const actorName = notification.actor?.username ?? 'Someone';
  const { title, body, path } = describe({ ...notification, actorName }, now);
  return { title, body, url: APP_URL + (path ?? `s/${notification.setId}`) };
}
