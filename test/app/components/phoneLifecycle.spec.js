// What only a phone does: it suspends the app, pulls to refresh and refuses permissions.
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { navigationRef } from '../../../app/components/navigation/navigationRef.js';
import { apiClient } from '../../../app/service/apiClient.js';
import { createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, pressButton, renderApp } from '../support/renderApp.js';
import { MODERATOR, SCREEN_ROUTES } from '../support/screenRoutes.js';
import { createSet, createTimestamp } from '../support/sets.js';

/** Returns the `device`, and the `routes` as mocks that record their requests. */
async function openScreen(name, params, routeOverrides) {
  const routes = Object.fromEntries(
    Object.entries({ ...SCREEN_ROUTES, ...routeOverrides }).map(([route, handleRequest]) => [
      route,
      jest.fn(handleRequest),
    ]),
  );
  const { device } = await renderApp({ device: createSignedInDevice(MODERATOR), routes });
  await screen.findByLabelText('Log Find');
  act(() => navigationRef.navigate(name, params));
  await advanceTime(SECOND_MS);
  return { device, routes };
}

async function setAppState(state) {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => changeCalls.forEach(([, listener]) => listener(state)));
  await advanceTime(SECOND_MS);
}

/** A suspended app runs no timers while the clock moves on. */
async function suspendApp(durationMs) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('across the background', () => {
  test('a countdown is current a second after the resume, without a network', async () => {
    const auction = createSet({ auctionEndsAt: createTimestamp(HOUR_MS) });
    const { device } = await openScreen('Tabs', {}, { 'GET /sets': () => createPage([auction]) });
    act(() => device.connectivity.setOnline(false));
    await suspendApp(2 * HOUR_MS);

    await setAppState('active');

    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });

  test('an open set is current on resume, without waiting for its poll', async () => {
    const receiptRoutes = { 'POST /notifications/read': () => ({ unreadCount: 0 }) };
    const { routes } = await openScreen('SetDetail', { setId: '1' }, receiptRoutes);
    const set = SCREEN_ROUTES['GET /sets/1']();
    await suspendApp(HOUR_MS);
    routes['GET /sets/1'].mockReturnValue({ ...set, title: 'Renamed', version: set.version + 1 });

    await setAppState('active');

    expect(await screen.findAllByText('Renamed')).not.toEqual([]);
  });

  test.each([
    ['Tabs', { screen: 'Feed' }],
    ['Tabs', { screen: 'Map' }],
    ['SetDetail', { setId: '1' }],
  ])('%s %j sends no request while its timers still run', async (name, params) => {
    await openScreen(name, params);
    await setAppState('background');
    const sendRequest = jest.spyOn(apiClient.defaults, 'adapter');

    await advanceTime(2 * MINUTE_MS);

    const requestCount = sendRequest.mock.calls.length;
    await setAppState('active');
    expect(requestCount).toBe(0);
  });
});

test.each([
  ['GET /conversations', 'Tabs', { screen: 'Inbox' }],
  ['GET /collection', 'Collection', {}],
  ['GET /favorites', 'Favorites', {}],
  ['GET /saved-searches', 'SavedSearches', {}],
  ['GET /moderation/reports', 'ModerationQueue', {}],
])('pull to refresh repeats %s', async (route, name, params) => {
  const { routes } = await openScreen(name, params);
  routes[route].mockClear();

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime(1);

  expect(routes[route]).toHaveBeenCalledTimes(1);
});

test.each([
  ['location', 'Tabs', { screen: 'Map' }, 'Use my location'],
  ['location', 'LogFind', {}, 'My location'],
  ['notification', 'NotificationSettings', {}, 'Turn on'],
])(
  'a refused %s permission on %s %j links to Settings',
  async (_permission, name, params, label) => {
    const { device } = await openScreen(name, params);

    fireEvent.press(await screen.findByText(label));
    await advanceTime(1);
    await pressButton('Open Settings');

    expect(device.system.openAppSettings).toHaveBeenCalledTimes(1);
  },
);
