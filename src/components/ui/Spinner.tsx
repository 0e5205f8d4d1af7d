import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/src/constants/theme';
import { usePalette } from '@/src/context/PaletteContext';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t('loading')} color={usePalette()[color]} />;
}
