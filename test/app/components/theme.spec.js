import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fakeDevice.js';
import { advanceTime, renderApp } from '../support/renderApp.js';

test('the chosen theme is applied to the device after a restart', async () => {
  const { device } = await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  fireEvent.press(await screen.findByText('Appearance'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await advanceTime(0);
  screen.unmount();
  const restartedDevice = createFakeDevice({ storage: device.storage });

  await renderApp({ device: restartedDevice });

  expect(restartedDevice.system.setTheme.mock.calls).toEqual([['dark']]);
});
