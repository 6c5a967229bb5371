import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { convertDraftToValues } from '../../../app/components/finds/findFormValues.js';
import { createDraft } from '../../../app/service/drafts/draft.js';
import { HttpError, createPage } from '../support/fakeApi.js';
import { createSignedInDevice } from '../support/fakeDevice.js';
import { advanceTime, pressButton, renderApp } from '../support/renderApp.js';
import { createSet } from '../support/sets.js';

const USER = { id: '7', username: 'tube_fan', homeCountry: 'US' };
const POSITION = { lat: 43.65913, lng: -70.25684 };

function rejectAsUnavailable() {
  throw new HttpError(503, 'The service is unavailable.');
}

/** Returns a location service with permission, whose fix arrives on `resolveFix(result)`. */
function createSlowLocation() {
  const location = { hasPermission: async () => true };
  location.getCurrentPosition = () =>
    new Promise((resolve) => {
      location.resolveFix = resolve;
    });
  return location;
}

async function openForm({ routes, ...deviceOverrides } = {}) {
  const device = createSignedInDevice(USER, deviceOverrides);
  const postFind = jest.fn(rejectAsUnavailable);
  await renderApp({
    device,
    routes: { 'POST /sets': postFind, 'GET /models': () => createPage([]), ...routes },
  });
  await screen.findByLabelText('Log Find');
  await pressButton('Log Find');
  fireEvent.changeText(screen.getByLabelText('Model or description'), 'Old TV');
  await advanceTime(1);
  return { device, postFind };
}

async function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(1);
}

async function saveWithPostalCode() {
  fireEvent.changeText(screen.getByPlaceholderText('e.g. 60614'), '60614');
  await pressButton('Save find');
}

test.each([
  ['Take photo', 'takeWithCamera', /^Camera access is off/],
  ['Choose photos', 'pickFromLibrary', /^Photo access is off/],
])(
  'a refused permission for "%s" is explained, with a link to Settings',
  async (label, method, message) => {
    const { device } = await openForm();
    device.photos[method].mockResolvedValue({ status: 'denied', uris: [] });

    await pressButton(label);
    fireEvent.press(screen.getByText('Open Settings'));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.system.openAppSettings).toHaveBeenCalledTimes(1);
  },
);

test('opening the form does not prompt for the location', async () => {
  const { device } = await openForm();

  expect(device.location.getCurrentPosition).not.toHaveBeenCalled();
});

test('a GPS position is confirmed by its town, which is looked up with the rounded point', async () => {
  const location = createSlowLocation();
  const getNearestPlace = jest.fn(() => ({ locality: 'Portland, ME' }));
  await openForm({ location, routes: { 'GET /places/nearest': getNearestPlace } });

  location.resolveFix({ status: 'located', ...POSITION });

  expect(await screen.findByText('Portland, ME')).toBeOnTheScreen();
  expect(getNearestPlace.mock.calls[0][0].params).toEqual({ lat: 43.66, lng: -70.26 });
});

test('saving waits for a GPS fix that is under way', async () => {
  const location = createSlowLocation();
  const { postFind } = await openForm({ location });
  await pressButton('Save find');

  location.resolveFix({ status: 'located', ...POSITION });
  await screen.findByText(/^Saved as a draft/);

  expect(JSON.parse(postFind.mock.calls[0][0].data).location).toEqual(POSITION);
});

test('a GPS fix that fails while saving asks for a typed place', async () => {
  const location = createSlowLocation();
  await openForm({ location });
  await pressButton('Save find');

  location.resolveFix({ status: 'unavailable' });

  expect(await screen.findByText(/^Enter a postal code/)).toBeOnTheScreen();
});

test('a failed update of the position keeps the earlier one', async () => {
  const location = createSlowLocation();
  const { postFind } = await openForm({ location });
  location.resolveFix({ status: 'located', ...POSITION });
  await screen.findByLabelText('Update to where I am now');
  await pressButton('Update to where I am now');

  location.resolveFix({ status: 'unavailable' });
  await screen.findByText(/^We couldn't find your location/);
  await pressButton('Save find');
  await screen.findByText(/^Saved as a draft/);

  expect(JSON.parse(postFind.mock.calls[0][0].data).location).toEqual(POSITION);
});

test('no photo can be added while saving waits for a GPS fix', async () => {
  await openForm({ location: createSlowLocation() });

  await pressButton('Save find');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test("an old unfinished form is not filled with the phone's current position", async () => {
  const location = {
    hasPermission: async () => true,
    getCurrentPosition: async () => ({ status: 'located', ...POSITION }),
  };
  const device = createSignedInDevice(USER, { location });
  const draft = createDraft({ type: 'find', userId: USER.id });
  const form = { values: { ...convertDraftToValues(draft, 'US'), placeMode: 'gps' } };
  const record = { ...draft, form, createdAt: '2020-01-01T00:00:00.000Z' };
  await device.storage.setItem(`draft:${draft.clientId}`, JSON.stringify(record));
  await renderApp({ device });

  fireEvent.press(await screen.findByText('Continue'));
  await screen.findByText('Save find');
  await advanceTime(100);

  expect(screen.getByRole('radio', { name: 'Postal code' })).toBeChecked();
});

test('leaving while the first photo is being added asks first', async () => {
  const { device } = await openForm();
  fireEvent.changeText(screen.getByLabelText('Model or description'), '');
  device.photos.takeWithCamera.mockResolvedValue({ status: 'picked', uris: ['file:///a.jpg'] });
  device.files.readBytes = () => new Promise(() => {});
  await pressButton('Take photo');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('Curb starts as Free', async () => {
  await openForm();

  await chooseOption('Curb');

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('Free');
});

test('another venue takes back the Free that Curb filled in', async () => {
  await openForm();
  await chooseOption('Curb');

  await chooseOption('Shop');

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('');
});

test('Curb keeps a typed price', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Asking price'), '20');

  await chooseOption('Curb');

  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('20');
});

test("Online asks for a town instead of using the phone's position", async () => {
  const location = createSlowLocation();
  await openForm({ location });
  location.resolveFix({ status: 'located', ...POSITION });

  await chooseOption('Online');
  await pressButton('Save find');

  expect(await screen.findByText(/^Enter a town/)).toBeOnTheScreen();
});

test('Paste takes nothing from a clipboard without a link', async () => {
  const { device } = await openForm();
  device.clipboard.readText.mockResolvedValue('my password');
  await chooseOption('Online');

  await pressButton('Paste');

  expect(screen.getByText(/^There's no link to paste/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('');
});

test('the form is stored before the camera opens', async () => {
  const { device } = await openForm();
  const setItem = jest.spyOn(device.storage, 'setItem');
  let storedForm;
  device.photos.takeWithCamera.mockImplementation(() => {
    storedForm = JSON.parse(setItem.mock.lastCall[1]).form;
    return { status: 'cancelled', uris: [] };
  });

  await pressButton('Take photo');

  expect(storedForm).toMatchObject({ isCameraOpen: true, values: { title: 'Old TV' } });
});

test('a full disk is reported, and the input stays', async () => {
  const { device } = await openForm();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await saveWithPostalCode();

  expect(screen.getByText(/^We couldn't save this/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Old TV')).toBeOnTheScreen();
});

test('a return to the foreground retries a failed draft without waiting for its backoff', async () => {
  AppState.addEventListener.mockClear();
  const { postFind } = await openForm();
  await saveWithPostalCode();
  await screen.findByText(/^Saved as a draft/);
  postFind.mockImplementation(() => createSet());

  for (const appState of ['background', 'active']) {
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  }
  await advanceTime(1);

  expect(screen.getByText('Find logged.')).toBeOnTheScreen();
});
