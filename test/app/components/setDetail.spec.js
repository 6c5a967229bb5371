import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPage } from '../support/fakeApi.js';
import { renderApp } from '../support/renderApp.js';
import { createEvent, createSet, createSetDetail, createTimestamp } from '../support/sets.js';

const ENDED_FIELDS = { status: 'ended', endedAt: createTimestamp(-HOUR_MS) };

async function launchWithLink(url, routes) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp({ routes });
}

async function openSetDetail(overrides, routes) {
  const app = await launchWithLink('scanlinescout://sets/1', {
    'GET /sets/1': () => createSetDetail(overrides),
    'GET /sets/1/comments': () => createPage([]),
    ...routes,
  });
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
    second: createPage([createEvent(2, 'comment', {})], 'third'),
    third: createPage([createEvent(1, 'listed', { marketplace: 'ebay' })]),
  };
  await openSetDetail(
    { events: [createEvent(3, 'ended', {})], eventsNextPage: 'second' },
    { 'GET /sets/1/events': ({ params }) => eventPages[params.page] },
  );

  fireEvent.press(screen.getByRole('button', { name: 'Show earlier history' }));
  await screen.findByText('Comment by a collector');
  fireEvent.press(screen.getByRole('button', { name: 'Show earlier history' }));

  expect(await screen.findByText('Listed on eBay')).toBeOnTheScreen();
});
