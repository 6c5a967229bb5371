import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../../app/App.js';
import { installFakeApi } from './fakeApi.js';
import { createFakeDevice } from './fakeDevice.js';

/** Advances Jest's fake clock, and flushes the promises and renders that fall due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app against `routes` (see `installFakeApi`), and returns its `device`. */
export async function renderApp({
  routes = {},
  device = createFakeDevice(),
  serverClockOffsetMs,
} = {}) {
  installFakeApi(routes, serverClockOffsetMs);
  render(<App apiUrl="https://scout.test" device={device} />);
  await advanceTime(0);
  return { device };
}

export async function pressButton(label) {
  fireEvent.press(screen.getByRole('button', { name: label }));
  await advanceTime(1);
}
