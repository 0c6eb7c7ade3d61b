import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

it("checks reachability against the app's own server", () => {
  createConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])('reports $expected for $isConnected and $isInternetReachable', ({ expected, ...state }) => {
  const listener = jest.fn();
  createConnectivity('https://api.example.com').subscribe(listener);

  NetInfo.addEventListener.mock.calls[0][0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
