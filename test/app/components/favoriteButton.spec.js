import { screen } from '@testing-library/react-native';
import { HttpError, createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { pressButton, renderApp } from '../support/renderApp.js';
import { createSet } from '../support/sets.js';

const USER = { id: '7', username: 'tube_fan', homeCountry: 'US', points: 0, rank: 1, role: 'user' };
const SET = createSet();
const OTHER_SET = createSet({ id: '2', title: 'JVC D-Series' });
const ADD_LABEL = `Add to favorites: ${SET.title}`;
const REMOVE_LABEL = `Remove from favorites: ${SET.title}`;
const OTHER_REMOVE_LABEL = `Remove from favorites: ${OTHER_SET.title}`;

const neverRespond = () => new Promise(() => {});

async function renderSignedInFeed(routes) {
  const { device } = await renderApp({
    device: createSignedInDevice(USER),
    routes: {
      'GET /sets': () => createPage([SET, OTHER_SET]),
      'GET /favorites/ids': () => createPage([OTHER_SET.id]),
      'PUT /favorites/1': () => SET,
      ...routes,
    },
  });
  await screen.findByLabelText(OTHER_REMOVE_LABEL);
  return device;
}

test('the heart fills before the server has answered', async () => {
  await renderSignedInFeed({ 'PUT /favorites/1': neverRespond });

  await pressButton(ADD_LABEL);

  expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
});

test('a press triggers a haptic', async () => {
  const device = await renderSignedInFeed();

  await pressButton(ADD_LABEL);

  expect(device.haptics.triggerImpact).toHaveBeenCalledTimes(1);
});

test('a failed save empties the heart and shows the reason', async () => {
  await renderSignedInFeed({
    'PUT /favorites/1': () => Promise.reject(new HttpError(403, "You're not allowed to do that.")),
  });

  await pressButton(ADD_LABEL);

  expect(await screen.findByText("You're not allowed to do that.")).toBeOnTheScreen();
  expect(screen.getByLabelText(ADD_LABEL)).toBeOnTheScreen();
});

test('a second press is shown at once but sent after the first', async () => {
  const removeFavorite = jest.fn();
  await renderSignedInFeed({
    'PUT /favorites/1': neverRespond,
    'DELETE /favorites/1': removeFavorite,
  });

  await pressButton(ADD_LABEL);
  await pressButton(REMOVE_LABEL);

  expect(screen.getByLabelText(ADD_LABEL)).toBeOnTheScreen();
  expect(removeFavorite).not.toHaveBeenCalled();
});

test("a press does not re-render another set's heart", async () => {
  await renderSignedInFeed();
  // Each render creates a new props object.
  const expectedProps = screen.getByLabelText(OTHER_REMOVE_LABEL).props;

  await pressButton(ADD_LABEL);

  expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  expect(screen.getByLabelText(OTHER_REMOVE_LABEL).props).toBe(expectedProps);
});
