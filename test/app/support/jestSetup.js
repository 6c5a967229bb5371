import { NOW_MS } from './sets.js';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal.js'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('../../../app/service/socket.js', () => ({
  connectSocket: () => ({ socket: { on: jest.fn() }, disconnect: jest.fn() }),
}));

beforeEach(() => {
  jest.setSystemTime(NOW_MS);
});
