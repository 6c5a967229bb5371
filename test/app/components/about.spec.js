import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../support/renderApp.js';
import { MARKETPLACES } from '../support/sets.js';

const CONFIG = { marketplaces: MARKETPLACES, contactUrl: null };

beforeEach(async () => {
  await renderApp({ routes: { 'GET /config': () => CONFIG } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  fireEvent.press(await screen.findByRole('button', { name: /About/ }));
  await screen.findByText('Help and legal');
});

test("opens the server's terms", () => {
  fireEvent.press(screen.getByText('Terms of use'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://scout.test/terms');
});

test('omits a link that the operator has not configured', () => {
  expect(screen.queryByText('Contact us')).toBeNull();
});

test("shows each marketplace's attribution from the server", async () => {
  for (const { attribution } of MARKETPLACES) {
    expect(await screen.findByText(attribution)).toBeOnTheScreen();
  }
});
