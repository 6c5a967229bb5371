/** How each kind looks in Activity, and the label of its push switch. */
export const NOTIFICATION_KINDS = {
  message: { icon: 'chatbubbles', tone: 'accent', label: 'Messages' },
  search_match: {
    icon: 'bookmark',
    tone: 'accent',
    label: 'Saved search matches',
    description: 'At most one every 6 hours for each search',
  },
  price_drop: { icon: 'trending-down', tone: 'success', label: 'Price drops on favorites' },
  auction_ending: {
    icon: 'time',
    tone: 'warning',
    label: 'Favorite auctions ending',
    description: 'An hour before the end',
  },
  comment: {
    icon: 'chatbubble',
    tone: 'purple',
    label: 'Comments on your finds',
    namesActor: true,
  },
  sighting: { icon: 'eye', tone: 'pink', label: 'Sightings of your finds', namesActor: true },
  moderation: { icon: 'shield', tone: 'neutral', label: 'Moderator actions on your content' },
};
