import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '@/device/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('when isConnected is %s, isOnline is %s', (isConnected, expected) => {
  const network = createNetwork();
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState({ isConnected, isInternetReachable: false });

  expect(network.isOnline()).toBe(expected);
});

test('disables reachability polling', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
