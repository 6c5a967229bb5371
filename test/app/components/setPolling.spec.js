import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../app/components/navigation/navigationRef.js';
import { HttpError, createPage } from '../support/fakeApi.js';
import { advanceTime, renderApp } from '../support/renderApp.js';
import { SCREEN_ROUTES } from '../support/screenRoutes.js';
import { createSet, createSetDetail } from '../support/sets.js';

const SET = createSet();

/** Opens a Feed of `SET`, whose polls answer with `currentSets`. */
async function renderFeed(currentSets) {
  const listSets = jest.fn(() => createPage([SET]));
  const pollSets = jest.fn(() =>
    createPage(currentSets.map((set) => ({ ...set, requestedId: SET.id }))),
  );
  const { device } = await renderApp({
    routes: {
      'GET /sets': listSets,
      'GET /sets/current': pollSets,
      'GET /sets/1': () => createSetDetail(),
    },
  });
  await screen.findByText(SET.title);
  return { device, listSets, pollSets };
}

function waitForPoll() {
  return advanceTime(MINUTE_MS + SECOND_MS);
}

describe('polling', () => {
  test('a card whose set was hidden stops showing it, and keeps its place', async () => {
    await renderFeed([]);

    await waitForPoll();

    expect(screen.getByTestId('set-card')).toHaveTextContent(/This set was removed/);
    expect(screen.queryByText(SET.title)).toBeNull();
  });

  test('a removed card returns when the hide is undone', async () => {
    const currentSets = [];
    await renderFeed(currentSets);
    await waitForPoll();

    currentSets.push(SET);
    await waitForPoll();

    expect(screen.getByText(SET.title)).toBeOnTheScreen();
  });

  test('a card whose set was merged shows the surviving set', async () => {
    await renderFeed([createSet({ id: '2', title: 'Survivor', version: 0 })]);

    await waitForPoll();

    expect(screen.getByTestId('set-card')).toHaveTextContent(/Survivor/);
  });

  test("a model's sets take a new price", async () => {
    const pollSets = ({ params }) =>
      createPage(params.ids.map((id) => createSet({ id, requestedId: id, priceCents: 77700 })));
    await renderApp({ routes: { ...SCREEN_ROUTES, 'GET /sets/current': pollSets } });
    await screen.findByRole('tab', { name: 'Feed' });
    act(() => navigationRef.navigate('ModelDetail', { modelId: '1' }));
    await screen.findAllByTestId('set-row');

    await waitForPoll();

    expect(screen.getAllByTestId('set-row')[0]).toHaveTextContent(/\$777/);
  });

  test('the cards of a covered screen are not polled', async () => {
    const { pollSets } = await renderFeed([SET]);
    fireEvent.press(screen.getByText(SET.title));

    await waitForPoll();

    expect(pollSets).not.toHaveBeenCalled();
  });

  test('a reconnect updates the cards at once, without reloading the list', async () => {
    const { device, listSets } = await renderFeed([createSet({ priceCents: 25000 })]);
    act(() => device.connectivity.setOnline(false));
    await advanceTime(40 * SECOND_MS);

    act(() => device.connectivity.setOnline(true));

    expect(await screen.findByText('$250')).toBeOnTheScreen();
    expect(listSets).toHaveBeenCalledTimes(1);
  });
});

describe('a failing server', () => {
  async function renderFailingFeed(error) {
    const listSets = jest.fn(() => Promise.reject(error));
    await renderApp({ routes: { 'GET /sets': listSets } });
    await advanceTime(SECOND_MS);
    await advanceTime(2 * SECOND_MS);
    return listSets;
  }

  test('the Feed leaves its error by itself once the server is back', async () => {
    const listSets = await renderFailingFeed(new HttpError(502, 'Bad gateway.'));
    await screen.findByText("That didn't load");

    listSets.mockImplementation(() => createPage([SET]));
    await advanceTime(15 * SECOND_MS);

    expect(await screen.findByText(SET.title)).toBeOnTheScreen();
  });

  test("a read is repeated only after a 503's Retry-After", async () => {
    const listSets = await renderFailingFeed(new HttpError(503, 'Busy.', { 'retry-after': '10' }));
    listSets.mockImplementation(() => createPage([SET]));

    await advanceTime(6 * SECOND_MS);
    expect(listSets).toHaveBeenCalledTimes(1);
    await advanceTime(8 * SECOND_MS);

    expect(await screen.findByText(SET.title)).toBeOnTheScreen();
  });
});
