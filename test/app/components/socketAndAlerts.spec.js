import { EventEmitter } from 'node:events';
import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, renderApp } from '../support/renderApp.js';
import { MODERATOR, SCREEN_ROUTES } from '../support/screenRoutes.js';

const THREAD_URL = 'scanlinescout://conversations/1';

let connections;
let appStateEvents;

beforeEach(() => {
  connections = [];
  jest
    .spyOn(jest.requireMock('../../../app/service/socket.js'), 'connectSocket')
    .mockImplementation(() => {
      const socket = new EventEmitter();
      connections.push({ socket, disconnect: jest.fn(() => socket.emit('disconnect')) });
      return connections.at(-1);
    });
  appStateEvents = new EventEmitter();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    appStateEvents.on(type, listener);
    return { remove: () => appStateEvents.off(type, listener) };
  });
});

async function emitEvent(emitter, ...event) {
  act(() => {
    emitter.emit(...event);
  });
  await advanceTime(1);
}

function setAppState(state) {
  return emitEvent(appStateEvents, 'change', state);
}

function acceptConnection() {
  return emitEvent(connections.at(-1).socket, 'connect');
}

/** Starts the app as a tap on a push does. A slow phone reports the link late. */
async function launchFromAlert(url, { routes, device = createSignedInDevice(MODERATOR) } = {}) {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, url)));
  await renderApp({ device, routes: { ...SCREEN_ROUTES, ...routes } });
  await advanceTime(1000);
  await setAppState('active');
}

describe('the socket', () => {
  test('stays open while Face ID or Control Center covers the app', async () => {
    await launchFromAlert(THREAD_URL);
    await acceptConnection();

    await setAppState('inactive');
    await setAppState('active');

    expect(connections).toHaveLength(1);
    expect(connections[0].disconnect).not.toHaveBeenCalled();
  });

  test('closes in the background, and opens anew only once the app is active', async () => {
    await launchFromAlert(THREAD_URL);
    await acceptConnection();

    await setAppState('background');
    await setAppState('inactive');
    expect(connections.map(({ disconnect }) => disconnect.mock.calls.length)).toEqual([1]);

    await setAppState('active');
    expect(connections).toHaveLength(2);
  });

  test('loads the messages and Activity that arrived in the background', async () => {
    const messages = SCREEN_ROUTES['GET /conversations/1/messages']().items;
    const readUnreadCount = jest.fn(() => ({ unreadCount: 0 }));
    const routes = {
      'GET /conversations/1/messages': () => createPage([...messages]),
      'GET /notifications/unread': readUnreadCount,
    };
    await launchFromAlert(THREAD_URL, { routes });
    await acceptConnection();
    await setAppState('background');
    messages.unshift({ ...messages[0], id: '2', body: 'Which corner?' });
    readUnreadCount.mockReturnValue({ unreadCount: 2 });

    await setAppState('active');
    await acceptConnection();

    expect(await screen.findByText('Which corner?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Inbox, 2 unread', { includeHiddenElements: true })).toBeTruthy();
  });
});

describe('an alert tap from a cold start', () => {
  test.each([
    ['conversations/1', 'Is it still there?'],
    ['s/1', 'Bright tube.'],
    ['notifications/1', 'Price drop on a favorite'],
  ])('opens %s', async (path, expectedText) => {
    await launchFromAlert(`scanlinescout://${path}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('runs a saved search in the Feed, and marks its matches as seen', async () => {
    const markSeen = jest.fn();
    const routes = { 'POST /saved-searches/1/seen': markSeen };

    await launchFromAlert('scanlinescout://saved-searches/1', { routes });

    expect(await screen.findByDisplayValue('pvm')).toBeOnTheScreen();
    expect(markSeen).toHaveBeenCalledTimes(1);
  });
});
