import { NativeModules } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photos } from '../../../app/device/photos.js';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const isCameraDenied = jest.fn();
NativeModules.PermissionStatusModule = { isCameraDenied };

beforeEach(() => {
  launchCamera.mockReset();
  isCameraDenied.mockResolvedValue(false);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('the picker response %j has the status %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await photos.takeWithCamera()).toEqual({ status, uris: [] });
});

test('photos beyond the limit are dropped', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a' }, { uri: 'file:///b' }] });
  const result = await photos.pickFromLibrary({ limit: 1 });
  expect(result).toEqual({ status: 'picked', uris: ['file:///a'] });
});

test('the picker is asked to downscale both sides', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  await photos.pickFromLibrary({ limit: 3 });
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ maxWidth: 2048, maxHeight: 2048 });
});

test('the camera is not opened when iOS has denied it', async () => {
  isCameraDenied.mockResolvedValue(true);
  expect((await photos.takeWithCamera()).status).toBe('denied');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('refusing the iOS camera prompt is a denial, not a cancellation', async () => {
  isCameraDenied.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  launchCamera.mockResolvedValue({ didCancel: true });
  expect((await photos.takeWithCamera()).status).toBe('denied');
});
