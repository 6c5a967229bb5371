import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, RefreshControl } from 'react-native';
import { HttpError, createPage } from '../support/fakeApi.js';
import { createFakeDevice } from '../support/fakeDevice.js';
import { advanceTime, renderApp } from '../support/renderApp.js';
import { createCurbFindFields, createSet, createTimestamp } from '../support/sets.js';

const FIRST_SET = createSet();
const SECOND_SET = createSet({ id: '2', title: 'JVC D-Series' });

async function renderFeed(set, options) {
  const routes = { 'GET /sets': () => createPage([set]) };
  const { device } = await renderApp({ routes, ...options });
  await screen.findByText(set.title);
  return { device, routes };
}

async function renderTwoPageFeed() {
  const listSets = jest.fn(({ params }) =>
    params.page ? createPage([SECOND_SET]) : createPage([FIRST_SET], 'cursor'),
  );
  await renderApp({ routes: { 'GET /sets': listSets } });
  await screen.findByText(FIRST_SET.title);
  return listSets;
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(0);
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('set-grid'), 'endReached');
  await advanceTime(0);
}

function rejectRequest() {
  throw new HttpError(429, 'Too many requests.');
}

describe('loading', () => {
  test('pull to refresh shows a new listing', async () => {
    const { routes } = await renderFeed(FIRST_SET);
    routes['GET /sets'] = () => createPage([SECOND_SET, FIRST_SET]);

    await pullToRefresh();

    expect(await screen.findByText(SECOND_SET.title)).toBeOnTheScreen();
  });

  test('pull to refresh requests only the first page', async () => {
    const listSets = await renderTwoPageFeed();
    await scrollToEnd();
    await screen.findByText(SECOND_SET.title);
    listSets.mockClear();

    await pullToRefresh();

    expect(listSets).toHaveBeenCalledTimes(1);
  });

  test('a failed refresh keeps the cards under a warning', async () => {
    const { routes } = await renderFeed(FIRST_SET);
    routes['GET /sets'] = rejectRequest;

    await pullToRefresh();

    expect(await screen.findByText(/Couldn't refresh/)).toBeOnTheScreen();
    expect(screen.getByText(FIRST_SET.title)).toBeOnTheScreen();
  });

  test('a failed first page can be retried', async () => {
    const listSets = jest.fn(() => createPage([FIRST_SET])).mockImplementationOnce(rejectRequest);
    await renderApp({ routes: { 'GET /sets': listSets } });

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(FIRST_SET.title)).toBeOnTheScreen();
  });

  test('a failed next page can be retried', async () => {
    const listSets = await renderTwoPageFeed();
    listSets.mockImplementationOnce(rejectRequest);
    await scrollToEnd();

    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText(SECOND_SET.title)).toBeOnTheScreen();
  });

  test('a first launch offline loads after the reconnect', async () => {
    const device = createFakeDevice();
    device.connectivity.setOnline(false);
    await renderApp({ routes: { 'GET /sets': () => createPage([FIRST_SET]) }, device });
    await screen.findByText("You're offline");

    act(() => device.connectivity.setOnline(true));

    expect(await screen.findByText(FIRST_SET.title)).toBeOnTheScreen();
  });
});

describe('life cycle', () => {
  test('a countdown turns to Ended without a refresh', async () => {
    await renderFeed(createSet({ auctionEndsAt: createTimestamp(2.5 * MINUTE_MS) }));
    expect(screen.getByText('2m')).toBeOnTheScreen();

    await advanceTime(2.5 * MINUTE_MS + SECOND_MS);

    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });

  test('a countdown follows the server clock when the device clock is wrong', async () => {
    const auction = createSet({ auctionEndsAt: createTimestamp(3 * HOUR_MS + 12.5 * MINUTE_MS) });

    await renderFeed(auction, { serverClockOffsetMs: 3 * HOUR_MS });

    expect(screen.getByText('12m')).toBeOnTheScreen();
  });

  test('a card leaves the Feed 24 hours after its set ended', async () => {
    await renderFeed(createSet({ status: 'ended', endedAt: createTimestamp(MINUTE_MS - DAY_MS) }));

    await advanceTime(MINUTE_MS + SECOND_MS);

    expect(screen.queryByTestId('set-card')).toBeNull();
  });

  test('an unconfirmed listing shows when it was last checked', async () => {
    await renderFeed(createSet({ lastSeenAt: createTimestamp(-6 * HOUR_MS) }));

    expect(screen.getByText('Last checked 6h ago')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test.each([
    ['spotted', 'Spotted'],
    ['owned', 'In a collection'],
  ])('a find with status %s shows the badge "%s" and no price', async (status, expectedBadge) => {
    await renderFeed(
      createSet({ source: 'community', marketplace: null, priceCents: null, status }),
    );

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.queryByText(/\$|No price/)).toBeNull();
  });

  test.each([
    [
      'the facts line',
      { screenSizeIn: 27, scanType: '15khz', inputs: ['Component'] },
      /27″ · 240p · Component/,
    ],
    ['a set for parts', { condition: 'for_parts' }, /For parts/],
    ['the shipping cost', { priceCents: 8000, shippingCents: 14500 }, /\$80 \+ \$145 shipping/],
    ['a free find', createCurbFindFields(40 * MINUTE_MS), /Free.*Seen 40 min ago/],
    ['a lapsed find', createCurbFindFields(3.5 * DAY_MS), /Lapsed/],
  ])('a card shows %s', async (_name, overrides, expectedPattern) => {
    await renderFeed(createSet(overrides));

    expect(screen.getByTestId('set-card')).toHaveTextContent(expectedPattern);
  });

  test("a shop's listing has the shop's badge", async () => {
    await renderApp({
      routes: {
        'GET /config': () => ({ marketplaces: [{ name: 'tube-depot', label: 'Tube Depot' }] }),
        'GET /sets': () => createPage([createSet({ marketplace: 'tube-depot' })]),
      },
    });

    expect(await screen.findByText('Tube Depot')).toBeOnTheScreen();
  });

  test('a broken photo is replaced by the placeholder', async () => {
    await renderFeed(createSet({ thumbnailUrl: 'https://marketplace.test/broken.jpg' }));
    const thumbnail = screen.getByTestId('set-card').findByType(Image);

    fireEvent(thumbnail, 'error');

    expect(screen.getByLabelText('No photo')).toBeOnTheScreen();
  });
});
