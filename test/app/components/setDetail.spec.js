import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, pressButton, renderApp } from '../support/renderApp.js';
import {
  createCurbFindFields,
  createEvent,
  createSet,
  createSetDetail,
  createTimestamp,
} from '../support/sets.js';

const USER = { id: '9', username: 'collector', homeCountry: 'US', homePostalCode: null };
const STRANGER = { id: '5', username: 'stranger' };
const ENDED_FIELDS = { status: 'ended', endedAt: createTimestamp(-HOUR_MS) };

async function launchWithLink(url, routes, device) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp({ routes, device });
}

async function openSetDetail(overrides, routes, device) {
  const app = await launchWithLink(
    'scanlinescout://sets/1',
    {
      'GET /sets/1': () => createSetDetail(overrides),
      'GET /sets/1/comments': () => createPage([]),
      ...routes,
    },
    device,
  );
  await screen.findByTestId('set-summary');
  return app;
}

test('renders from the card data while the details load', async () => {
  const set = createSet();
  const pendingResponse = new Promise(() => {});
  await renderApp({
    routes: { 'GET /sets': () => createPage([set]), 'GET /sets/1': () => pendingResponse },
  });

  fireEvent.press(await screen.findByText(set.title));

  expect(within(await screen.findByTestId('set-summary')).getByText('$210')).toBeOnTheScreen();
});

test('a shared https link opens the set', async () => {
  await launchWithLink('https://scout.test/s/1?ref=chat', {
    'GET /sets/1': () => createSetDetail(),
  });

  expect(await screen.findByTestId('set-summary')).toBeOnTheScreen();
});

test('a link that arrives late on a cold start still opens the set', async () => {
  const delayedUrl = new Promise((resolve) => setTimeout(resolve, 500, 'scanlinescout://sets/1'));

  await launchWithLink(delayedUrl, { 'GET /sets/1': () => createSetDetail() });

  expect(await screen.findByTestId('set-summary')).toBeOnTheScreen();
});

test('Back from a linked set reaches the Feed', async () => {
  await openSetDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
});

test('a link with a malformed id opens the Feed', async () => {
  await launchWithLink('scanlinescout://sets/not-an-id');

  expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
});

test('a link to a removed set shows the not-found state', async () => {
  await launchWithLink('scanlinescout://sets/404');

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

test('Share passes the public link to the device', async () => {
  const { device } = await openSetDetail();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(device.share.shareLink).toHaveBeenCalledWith({
    title: 'Sony PVM-20M2U',
    url: 'https://scout.test/s/1',
  });
});

test('the pinned button opens the original listing', async () => {
  await openSetDetail();

  fireEvent.press(screen.getByRole('button', { name: 'View on eBay' }));

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://marketplace.test/listings/1');
});

test('a merged set links to its other listing', async () => {
  const listings = ['ebay', 'reverb'].map((marketplace) => ({
    marketplace,
    externalUrl: `https://${marketplace}.test/1`,
    priceCents: 21000,
    currency: 'USD',
    status: 'active',
  }));
  await openSetDetail({ listings });

  fireEvent.press(screen.getByRole('link', { name: /Reverb/ }));

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://reverb.test/1');
});

test('an ended set lists only the live sets of its model', async () => {
  const setsOfModel = [
    createSet({ ...ENDED_FIELDS, modelId: '7' }),
    createSet({ id: '2', title: 'Live PVM' }),
    createSet({ id: '3', source: 'community', status: 'owned' }),
  ];

  await openSetDetail(
    { ...ENDED_FIELDS, modelId: '7' },
    { 'GET /sets': ({ params }) => createPage(params.modelId === '7' ? setsOfModel : []) },
  );

  expect(await screen.findByTestId('set-row')).toHaveTextContent(/Live PVM/);
});

test('the timeline loads earlier pages on request', async () => {
  const eventPages = {
    second: createPage([createEvent(2, 'logged', {})], 'third'),
    third: createPage([createEvent(1, 'listed', { marketplace: 'ebay' })]),
  };
  await openSetDetail(
    { events: [createEvent(3, 'ended', {})], eventsNextPage: 'second' },
    { 'GET /sets/1/events': ({ params }) => eventPages[params.page] },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Show earlier history' }));
  await screen.findByText('Logged by a collector');
  fireEvent.press(screen.getByRole('button', { name: 'Show earlier history' }));

  expect(await screen.findByText('Listed on eBay')).toBeOnTheScreen();
});

describe('the summary', () => {
  const listings = [
    { marketplace: 'ebay', externalUrl: createSet().externalUrl, shipsTo: [] },
    { marketplace: 'reverb', externalUrl: 'https://reverb.test/1', shipsTo: ['US'] },
  ].map((listing) => ({ ...listing, priceCents: 21000, currency: 'USD', status: 'active' }));

  test.each([
    ['the shipping cost', { priceCents: 8000, shippingCents: 14500 }, /\$80 \+ \$145 shipping/],
    [
      'the age of the check',
      { lastSeenAt: createTimestamp(-47 * MINUTE_MS) },
      /Checked 47 min ago/,
    ],
    ['size and scan type', { screenSizeIn: 27, scanType: '15khz' }, /27″ screen · Shows 240p/],
    ['the weight', { weightKg: 45 }, /99 lb · Takes two people/],
    ['a set for parts', { condition: 'for_parts' }, /For parts/],
    [
      'the listing that ships',
      { listings, shipsTo: ['US'] },
      /Through its other listing, on Reverb/,
    ],
    [
      "a find's price, note and last sighting",
      { ...createCurbFindFields(40 * MINUTE_MS), notes: 'By the bins' },
      /^Free.*By the bins.*Seen 40 min ago/,
    ],
    ['that a find lapsed', createCurbFindFields(4 * DAY_MS), /Lapsed.*It may still be there/],
  ])('states %s', async (_name, overrides, expectedPattern) => {
    await openSetDetail(overrides);

    expect(screen.getByTestId('set-summary')).toHaveTextContent(expectedPattern);
  });

  test('of a suspended auction has no countdown', async () => {
    await openSetDetail({ isSuspended: true, auctionEndsAt: createTimestamp(DAY_MS) });

    expect(screen.getByText('No longer checked, last seen at $210')).toBeOnTheScreen();
    expect(screen.queryByText(/Auction ends/)).toBeNull();
  });

  test.each([
    ['spotted', 1],
    ['owned', 0],
  ])('of a find that is %s has %d maps', async (status, expectedCount) => {
    await openSetDetail({ ...createCurbFindFields(0), status });

    expect(screen.queryAllByTestId('rough-area-map')).toHaveLength(expectedCount);
  });

  test.each([
    [true, 'Rough area'],
    [false, 'Somewhere in this town'],
  ])('of a find with hasRoughPosition=%s labels its map "%s"', async (hasRoughPosition, label) => {
    await openSetDetail({ ...createCurbFindFields(0), hasRoughPosition });

    expect(screen.getByTestId('rough-area-map')).toHaveTextContent(label);
  });
});

test("a collector's link is marked as such, and opens its site", async () => {
  const url = 'https://www.facebook.com/marketplace/item/1/';
  await openSetDetail({ ...createCurbFindFields(0), url, urlSiteName: 'Facebook Marketplace' });

  await pressButton('View on Facebook Marketplace');

  expect(screen.getByText('Shared by a collector')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

describe('menus', () => {
  const author = { userId: STRANGER.id, user: STRANGER };
  const strangerFind = {
    ...createCurbFindFields(0),
    loggedBy: STRANGER.id,
    logger: STRANGER,
    events: [createEvent(1, 'logged', { date: '2027-03-10' }, { ...author, entryType: 'find' })],
  };

  function openSignedIn(overrides) {
    const comment = { id: '1', body: 'Mine', createdAt: createTimestamp(0), ...author };
    const routes = { 'GET /me': () => USER, 'GET /sets/1/comments': () => createPage([comment]) };
    return openSetDetail(overrides, routes, createSignedInDevice(USER));
  }

  test("a listing's menu offers a guest Log sighting, and no Report", async () => {
    await openSetDetail();

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Log sighting' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Report/)).toBeNull();
  });

  test("a listing's menu offers a collector Report", async () => {
    await openSignedIn();

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Report this set' })).toBeOnTheScreen();
  });

  test.each([
    'Options for stranger',
    'Options for the entry: Logged by stranger',
    'Options for the comment by stranger',
  ])('"%s" offers Block', async (label) => {
    await openSignedIn(strangerFind);

    fireEvent.press(await screen.findByRole('button', { name: label }));

    expect(await screen.findByRole('button', { name: 'Block stranger' })).toBeOnTheScreen();
  });

  test('a private set offers nothing that needs other people', async () => {
    await openSignedIn({ source: 'community', status: 'owned', visibility: 'private' });

    expect(screen.queryByLabelText(/^Share|favorites|More options|Add a comment/)).toBeNull();
  });
});

describe('staying current', () => {
  async function openWithChange(changes) {
    const server = { overrides: {}, comments: [] };
    const listComments = jest.fn(() => createPage(server.comments));
    await openSetDetail(
      {},
      {
        'GET /sets/1': () => createSetDetail(server.overrides),
        'GET /sets/1/comments': listComments,
      },
    );
    await screen.findByText(/No comments yet/);
    Object.assign(server, changes);
    await advanceTime(MINUTE_MS + SECOND_MS);
    return { listComments };
  }

  test('an open set shows a sale within a minute, without reloading its comments', async () => {
    const { listComments } = await openWithChange({
      overrides: { ...ENDED_FIELDS, status: 'sold' },
    });

    expect(screen.getByText('Sold, last seen at $210')).toBeOnTheScreen();
    expect(listComments).toHaveBeenCalledTimes(1);
  });

  test('an open set shows a new comment within a minute', async () => {
    await openWithChange({
      overrides: { events: [createEvent(1, 'comment', { commentId: '4' })] },
      comments: [{ id: '4', body: 'Has RGB', createdAt: createTimestamp(0), user: STRANGER }],
    });

    expect(await screen.findByText('Has RGB')).toBeOnTheScreen();
  });
});
