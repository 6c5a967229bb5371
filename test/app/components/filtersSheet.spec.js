import BottomSheet from '@gorhom/bottom-sheet';
import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../support/renderApp.js';

// The library's mock never moves, like a sheet whose animated reactions were lost.
function getSheetInstance() {
  return screen.UNSAFE_getByType(BottomSheet).instance;
}

beforeEach(async () => {
  await renderApp();
  await screen.findByRole('button', { name: 'Filters' });
  await pressButton('Filters');
});

test('a sheet that does not start to open is mounted again', async () => {
  const firstInstance = getSheetInstance();

  await advanceTime(SECOND_MS);

  expect(getSheetInstance() === firstInstance).toBe(false);
});

test('a sheet that has started to open stays mounted', async () => {
  const firstInstance = getSheetInstance();

  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'animate', -1, 0);
  await advanceTime(10 * SECOND_MS);

  expect(getSheetInstance() === firstInstance).toBe(true);
});
