import { Linking, Platform } from 'react-native';

import { deviceExternalLinks } from './deviceExternalLinks';

const openUrl = jest.spyOn(Linking, 'openURL');
const canOpenUrl = jest.spyOn(Linking, 'canOpenURL');
const DESTINATION = { latitude: 55.7, longitude: 37.6, name: 'A & B (1)' };

beforeEach(() => {
  openUrl.mockResolvedValue(true);
});

test.each([
  ['yandexMaps', 'yandexmaps://maps.yandex.com/?rtext=~55.7,37.6&rtt=auto'],
  ['yandexNavigator', 'yandexnavi://build_route_on_map?lat_to=55.7&lon_to=37.6'],
  ['twoGis', 'dgis://2gis.ru/routeSearch/rsType/car/to/37.6,55.7'],
  ['googleMaps', 'comgooglemaps://?daddr=55.7,37.6'],
  ['appleMaps', 'maps://?daddr=55.7,37.6'],
  ['organicMaps', 'om://map?v=1&ll=55.7,37.6&n=A%20%26%20B%20%281%29'],
  ['systemDefault', 'geo:0,0?q=55.7,37.6(A%20%26%20B%20%281%29)'],
] as const)('openRoute in %s opens %s', async (mapAppId, expectedUrl) => {
  await deviceExternalLinks.openRoute(mapAppId, DESTINATION);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("listInstalledMapApps offers only this platform's apps", async () => {
  canOpenUrl.mockImplementation(async (url) => /^(maps|geo):/.test(url));

  expect(await deviceExternalLinks.listInstalledMapApps()).toEqual([
    Platform.OS === 'ios' ? 'appleMaps' : 'systemDefault',
  ]);
});

test('listInstalledMapApps treats a rejected query as an app that is not installed', async () => {
  canOpenUrl.mockImplementation((url) =>
    url.startsWith('dgis:')
      ? Promise.resolve(true)
      : Promise.reject(new Error('undeclared scheme')),
  );

  expect(await deviceExternalLinks.listInstalledMapApps()).toEqual(['twoGis']);
});

test('callPhone keeps the pause before an extension', async () => {
  await deviceExternalLinks.callPhone('+78000001234,5');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+78000001234,5');
});

test('callPhone resolves to false on a device with no phone app', async () => {
  openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await deviceExternalLinks.callPhone('112')).toBe(false);
});

test('composeEmail does not let an address add a header', async () => {
  await deviceExternalLinks.composeEmail('office@otklik.example?subject=x');

  expect(openUrl).toHaveBeenLastCalledWith('mailto:office@otklik.example%3Fsubject%3Dx');
});
