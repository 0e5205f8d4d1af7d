import { Appearance } from 'react-native';

import { deviceAppearance } from './deviceAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the colour scheme to %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
