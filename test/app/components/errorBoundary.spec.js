import { fireEvent, screen } from '@testing-library/react-native';
import { createPage } from '../support/fakeApi.js';
import { renderApp } from '../support/renderApp.js';
import { createSet } from '../support/sets.js';

/** Renders a Feed whose card throws, because Intl rejects its currency code. */
async function renderCrashingApp() {
  const routes = { 'GET /sets': () => createPage([createSet({ currency: 'invalid' })]) };
  const { device } = await renderApp({ routes });
  await screen.findByText('We lost the picture');
  return { device, routes };
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a render error is sent to the crash reporter', async () => {
  const { device } = await renderCrashingApp();

  expect(device.crashReports.recordError).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'RangeError' }),
  );
});

test('Restart discards the cached data that caused the error', async () => {
  const { routes } = await renderCrashingApp();
  routes['GET /sets'] = () => createPage([createSet()]);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('$210')).toBeOnTheScreen();
});
