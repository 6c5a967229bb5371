import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../../app/device/connectivity.js';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('reachability is probed on our own server', () => {
  createConnectivity('https://scout.example');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://scout.example/ping');
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j is online: %s', (state, expected) => {
  NetInfo.addEventListener.mockImplementation((netInfoListener) => netInfoListener(state));
  const listener = jest.fn();
  createConnectivity('https://scout.example').subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
