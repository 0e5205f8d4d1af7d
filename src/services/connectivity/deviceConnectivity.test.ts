import { createDeviceConnectivity } from './deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');
const API_URL = 'https://otklik.example';

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  netInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
}

test('the reachability probe calls only our server', () => {
  createDeviceConnectivity(API_URL);

  expect(netInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://otklik.example/api/v1/ping',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected = %s and reachable = %s gives online = %s', (isConnected, isReachable, expected) => {
  const connectivity = createDeviceConnectivity(API_URL);

  emitState(isConnected, isReachable);

  expect(connectivity.isOnline()).toBe(expected);
});

test('a listener is called only when the state changes', () => {
  const listener = jest.fn();
  createDeviceConnectivity(API_URL).subscribe(listener);

  emitState(true, true);
  emitState(false, false);
  emitState(true, null);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = createDeviceConnectivity(API_URL).subscribe(listener);

  unsubscribe();
  emitState(false, false);

  expect(listener).not.toHaveBeenCalled();
});
