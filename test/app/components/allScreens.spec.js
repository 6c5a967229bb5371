// React Native's components reject props and children that the browser preview accepts.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { navigationRef } from '../../../app/components/navigation/navigationRef.js';
import { STACK_SCREENS } from '../../../app/components/navigation/stackScreens.js';
import { createFakeDevice, createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, renderApp } from '../support/renderApp.js';
import { SCREEN_CASES } from '../support/screenCases.js';
import { MODERATOR, SCREEN_ROUTES } from '../support/screenRoutes.js';

const LARGEST_IOS_FONT_SCALE = 3.571;
const COUNTRY_PICKER_WARNING = /^SafeAreaView has been deprecated/;

// Each case is the label of a button, its route and params, and a text of the modal that it opens.
const MODAL_CASES = [
  ['Filters', 'Tabs', { screen: 'Feed' }, 'Ships to me'],
  ['Another day', 'LogFind', {}, 'Choose a day'],
  ['Currency: USD', 'LogFind', { kind: 'bought' }, 'Euro area'],
  ['Country: United States', 'HomeLocation', {}, 'Afghanistan'],
  ['Open photo 1 of 2', 'SetDetail', { setId: '1' }, '1 of 2'],
  ['Wrong model?', 'SetDetail', { setId: '1' }, 'Broadcast monitor · 20″ · RGB'],
  ['More options', 'SetDetail', { setId: '1' }, 'Report this set'],
  ['Options for PVMs near me', 'SavedSearches', {}, 'Rename'],
];

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

async function openScreen(name, params) {
  await renderApp({ device: createSignedInDevice(MODERATOR), routes: SCREEN_ROUTES });
  await screen.findByLabelText('Log Find');
  act(() => navigationRef.navigate(name, params));
  await advanceTime(1);
}

function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll((node) => node.type !== 'Text')
    .flatMap((node) => node.children)
    .filter((child) => typeof child === 'string');
}

// twrnc reports an unknown class, and React Native an invalid prop, only to the console.
function listConsoleWarnings() {
  return [...console.warn.mock.calls, ...console.error.mock.calls].filter(
    ([message]) => !COUNTRY_PICKER_WARNING.test(message),
  );
}

async function expectValidRender(expectedText) {
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
  expect(listConsoleWarnings()).toEqual([]);
}

beforeEach(() => {
  setFontScale(1);
  jest.spyOn(console, 'warn').mockClear();
  jest.spyOn(console, 'error').mockClear();
});

test('every stack screen has a case', () => {
  const expectedNames = STACK_SCREENS.map(({ name }) => name);
  expect(SCREEN_CASES.map(([name]) => name)).toEqual(expect.arrayContaining(expectedNames));
});

test.each(SCREEN_CASES)('%s %j renders', async (name, params, expectedText) => {
  await openScreen(name, params);

  await expectValidRender(expectedText);
});

test.each(MODAL_CASES)('"%s" opens its modal', async (label, name, params, expectedText) => {
  await openScreen(name, params);

  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(1);

  await expectValidRender(expectedText);
});

test('the Feed renders at the largest text size', async () => {
  setFontScale(LARGEST_IOS_FONT_SCALE);

  await openScreen('Tabs', { screen: 'Feed' });

  await expectValidRender('Sony PVM-20M2U');
});

test('a launch reads a permitted position without a system dialog', async () => {
  const device = createFakeDevice();
  device.location.hasPermission = async () => true;

  await renderApp({ device });
  await screen.findByText('No sets yet');

  expect(device.location.getCurrentPosition).toHaveBeenCalledWith({ showLocationDialog: false });
});
