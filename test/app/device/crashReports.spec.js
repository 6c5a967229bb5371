import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { createCrashReports } from '../../../app/device/crashReports.js';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

const error = new Error('Render failed');

beforeEach(() => {
  jest.clearAllMocks();
});

test('an error reaches Crashlytics', () => {
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  createCrashReports().recordError(error);
  expect(recordError).toHaveBeenCalledWith('instance', error);
});

test('Crashlytics is not started in a build without Firebase files', () => {
  getApps.mockReturnValue([]);
  createCrashReports().recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
});
