import { DAY_MS, MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, renderApp } from '../support/renderApp.js';
import { createSet, createTimestamp } from '../support/sets.js';

const USER = { id: '9', username: 'collector', homeCountry: 'US', homePostalCode: null };
const CLOSING_AUCTION = createSet({ id: '1', auctionEndsAt: createTimestamp(12.5 * MINUTE_MS) });
const DISTANT_AUCTION = createSet({
  id: '2',
  auctionEndsAt: createTimestamp(2 * DAY_MS + 30 * MINUTE_MS),
});
const FIXED_PRICE_SET = createSet({ id: '3', title: 'JVC D-Series' });

const mockRenderedSetIds = new Set();

// Wraps the real card in a Profiler, which reports a render of the card or of any part of it.
// The wrapper is memoized like the card, or the Profiler would also report its own renders.
jest.mock('../../../app/components/sets/SetCard.js', () => {
  const { Profiler, memo } = require('react');
  const { default: SetCard } = jest.requireActual('../../../app/components/sets/SetCard.js');
  return memo((props) => (
    <Profiler id={props.set.id} onRender={(setId) => mockRenderedSetIds.add(setId)}>
      <SetCard {...props} />
    </Profiler>
  ));
});

beforeEach(async () => {
  await renderApp({
    device: createSignedInDevice(USER),
    routes: {
      'GET /sets': () => createPage([CLOSING_AUCTION, DISTANT_AUCTION, FIXED_PRICE_SET]),
      'GET /me': () => USER,
      'GET /favorites': () => createPage([]),
      'GET /favorites/ids': () => createPage([]),
      'PUT /favorites/3': () => FIXED_PRICE_SET,
    },
  });
  await screen.findByText(FIXED_PRICE_SET.title);
  await advanceTime(SECOND_MS);
  mockRenderedSetIds.clear();
});

test('a tick that changes no text renders no card', async () => {
  await advanceTime(5 * SECOND_MS);

  expect([...mockRenderedSetIds]).toEqual([]);
});

test('a tick renders only the card whose countdown changed', async () => {
  await advanceTime(MINUTE_MS);

  expect([...mockRenderedSetIds]).toEqual([CLOSING_AUCTION.id]);
});

test('a heart renders only its own card', async () => {
  fireEvent.press(screen.getByLabelText(`Add to favorites: ${FIXED_PRICE_SET.title}`));
  await advanceTime(SECOND_MS);
  await screen.findByLabelText(`Remove from favorites: ${FIXED_PRICE_SET.title}`);

  expect([...mockRenderedSetIds]).toEqual([FIXED_PRICE_SET.id]);
});
