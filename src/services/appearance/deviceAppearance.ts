import { Appearance } from 'react-native';

import type { AppearanceService } from './AppearanceService';

export const deviceAppearance: AppearanceService = {
  setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
