import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, pressButton, renderApp } from '../support/renderApp.js';
import { MODERATOR, SCREEN_ROUTES } from '../support/screenRoutes.js';

const MODEL_SEARCH = { id: '7', name: 'PVM', filters: { modelId: '1' }, alertsOn: true };

let searches;

/** Opens a model's page against a server that stores its saved searches in `searches`. */
async function openModel(storedSearches) {
  searches = storedSearches;
  const routes = {
    ...SCREEN_ROUTES,
    'GET /saved-searches': () => createPage(searches),
    'POST /saved-searches': ({ data }) => {
      searches = [...searches, { id: '8', ...JSON.parse(data) }];
      return searches.at(-1);
    },
    'PATCH /saved-searches/7': ({ data }) => {
      searches = [{ ...searches[0], ...JSON.parse(data) }];
    },
    'DELETE /saved-searches/7': () => {
      searches = [];
    },
  };
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('scanlinescout://models/1');
  await renderApp({ device: createSignedInDevice(MODERATOR), routes });
  await advanceTime(1000);
  await advanceTime(1);
}

test('"Want this" saves an alert for the model at any distance', async () => {
  await openModel([]);
  await pressButton('Want this');
  expect(searches).toMatchObject([{ filters: { modelId: '1', radiusMi: 'any' }, alertsOn: true }]);
  expect(screen.getByRole('button', { name: 'Wanted' })).toBeTruthy();
});

test('"Want this" switches on a stored search for the model', async () => {
  await openModel([{ ...MODEL_SEARCH, alertsOn: false }]);
  await pressButton('Want this');
  expect(searches).toEqual([MODEL_SEARCH]);
});

test('"Want this" leaves a narrower search for the model unchanged', async () => {
  const narrowerSearch = { ...MODEL_SEARCH, filters: { modelId: '1', priceMax: 200 } };
  await openModel([narrowerSearch]);
  await pressButton('Want this');
  expect(searches).toMatchObject([narrowerSearch, { id: '8' }]);
});

test('"Wanted" deletes the alert', async () => {
  await openModel([MODEL_SEARCH]);
  await pressButton('Wanted');
  expect(searches).toEqual([]);
  expect(screen.getByRole('button', { name: 'Want this' })).toBeTruthy();
});
