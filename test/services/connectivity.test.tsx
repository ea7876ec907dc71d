import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createDeviceConnectivity } from '@/lib/services/connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const connectivity = createDeviceConnectivity('https://api.example.com');

it('probes our own server', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

it.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected=%p and isInternetReachable=%p give isOnline=%p',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);
    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall![0]({ isConnected, isInternetReachable } as NetInfoState);
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
