import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { createPage } from './fakeApi.js';
import { createEvent, createSetDetail, createTimestamp } from './sets.js';

const CREATED_AT = createTimestamp(-HOUR_MS);
const OTHER_USER = { id: '8', username: 'rgb_ruth' };

export const MODERATOR = {
  id: '7',
  username: 'tube_fan',
  email: 'tube_fan@example.com',
  role: 'moderator',
  points: 0,
  rank: 1,
  homeCountry: 'US',
  homePostalCode: null,
};

const MODEL = {
  id: '1',
  brand: 'Sony',
  modelNumber: 'PVM-20M2U',
  type: 'broadcast',
  screenSizeIn: 20,
  tubeType: 'Trinitron',
  inputs: ['RGB'],
  yearFrom: null,
  yearTo: null,
  notes: '',
  updatedAt: CREATED_AT,
};
const REVISION = {
  id: '1',
  kind: 'edit',
  status: 'live',
  userId: OTHER_USER.id,
  user: OTHER_USER,
  diff: { tubeType: { from: null, to: 'Trinitron' } },
  createdAt: CREATED_AT,
};
// Zero and empty values are those that `value && <View />` would render outside a Text.
const SET = createSetDetail({
  priceCents: 0,
  bidCount: 0,
  distanceMi: 0,
  auctionEndsAt: createTimestamp(HOUR_MS),
  photos: ['https://marketplace.test/1.jpg', 'https://marketplace.test/2.jpg'],
  modelId: MODEL.id,
  modelNumber: MODEL.modelNumber,
  model: MODEL,
  events: [createEvent(1, 'logged', { date: '2027-03-01', notes: '' })],
});
const COLLECTION_ITEM = {
  ...SET,
  pricePaidCents: 0,
  pricePaidCurrency: 'USD',
  acquiredOn: '2027-03-01',
};
const COMMENT = {
  id: '1',
  setId: SET.id,
  userId: OTHER_USER.id,
  user: OTHER_USER,
  body: 'Bright tube.',
  createdAt: CREATED_AT,
};
const MESSAGE = {
  id: '1',
  senderId: OTHER_USER.id,
  recipientId: MODERATOR.id,
  body: 'Is it still there?',
  set: SET,
  spot: { lat: 0, lng: 0 },
  createdAt: CREATED_AT,
  readAt: CREATED_AT,
};
const CONVERSATION = {
  id: '1',
  otherUser: OTHER_USER,
  isOtherUserBlocked: false,
  lastMessage: MESSAGE,
  lastMessageAt: CREATED_AT,
  unreadCount: 0,
};
const SAVED_SEARCH = {
  id: '1',
  name: 'PVMs near me',
  filters: { query: 'pvm', brands: ['Ikegami'] },
  alertsOn: true,
  newMatchCount: 1,
  newMatches: [SET],
};
const NOTIFICATION = {
  id: '1',
  kind: 'price_drop',
  title: 'Price drop on a favorite',
  body: '',
  url: 'scanlinescout://s/1',
  set: SET,
  createdAt: CREATED_AT,
  readAt: null,
};
const REPORT = {
  id: '1',
  targetType: 'comment',
  target: COMMENT,
  author: OTHER_USER,
  reporter: MODERATOR,
  reason: 'Spam',
  note: '',
  actions: ['dismiss', 'hide'],
  createdAt: CREATED_AT,
};

/** Routes for `installFakeApi` that give each screen one item, as `MODERATOR` sees it. */
export const SCREEN_ROUTES = {
  'GET /blocks': () => createPage([{ ...OTHER_USER, blockedAt: CREATED_AT }]),
  'GET /brands': () => createPage(['Zenith']),
  'GET /collection': () => ({ ...createPage([COLLECTION_ITEM]), count: 1, totals: [] }),
  'GET /conversations': () => createPage([CONVERSATION]),
  'GET /conversations/1': () => CONVERSATION,
  'GET /conversations/1/messages': () => createPage([MESSAGE]),
  'GET /conversations/unread': () => ({ unreadCount: 0 }),
  'GET /favorites': () => createPage([SET]),
  'GET /favorites/ids': () => createPage([SET.id]),
  'GET /finds': () => createPage([{ ...SET, loggedAt: '2027-03-01T12:00', visibility: 'hidden' }]),
  'GET /map': () => ({ clusters: [] }),
  'GET /me': () => MODERATOR,
  'GET /me/passkeys': () => createPage([{ id: '1', isSynced: true, createdAt: CREATED_AT }]),
  'GET /models': () => createPage([MODEL]),
  'GET /models/1': () => ({ ...MODEL, revisions: [REVISION] }),
  'GET /models/1/revisions': () => createPage([REVISION]),
  'GET /models/1/sets': () => createPage([SET]),
  'GET /moderation/actions': () => createPage([{ ...REPORT, action: 'merge', canUndo: true }]),
  'GET /moderation/reports': () => createPage([REPORT]),
  'GET /notifications': () => createPage([NOTIFICATION]),
  'GET /notifications/settings': () => ({ switches: { message: true }, pushPlatforms: ['ios'] }),
  'GET /notifications/unread': () => ({ unreadCount: 0 }),
  'GET /saved-searches': () => createPage([SAVED_SEARCH]),
  'GET /saved-searches/1': () => SAVED_SEARCH,
  'GET /sets': () => createPage([SET]),
  'GET /sets/1': () => SET,
  'GET /sets/1/comments': () => createPage([COMMENT]),
};
