import { deviceLocation } from './deviceLocation';

jest.mock('expo-location');

const location = jest.requireMock('expo-location');
const COORDINATES = { latitude: 54.71, longitude: 20.51 };

beforeEach(() => {
  jest.clearAllMocks();
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('getPermissionStatus does not prompt', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await deviceLocation.getPermissionStatus()).toBe('undetermined');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('getPosition reports a denied permission', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceLocation.getPosition()).toEqual({ status: 'denied' });
});

test('getPosition prefers the last known position', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue({ coords: COORDINATES });

  expect(await deviceLocation.getPosition()).toEqual({ status: 'found', coordinates: COORDINATES });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('getPosition requests a new position when none is known', async () => {
  location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...COORDINATES, altitude: 5 } });

  expect(await deviceLocation.getPosition()).toEqual({ status: 'found', coordinates: COORDINATES });
});

test('getPosition is unavailable when location is switched off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await deviceLocation.getPosition()).toEqual({ status: 'unavailable' });
});

test('getPosition is unavailable after 15 seconds with no position', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = deviceLocation.getPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
