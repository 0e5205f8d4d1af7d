import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SectionTitle, Segments } from '@/src/components/ui';
import { useSettings } from '@/src/hooks/useSettings';

const THEMES = ['light', 'dark', 'system'] as const;

export function ThemeSegments(): ReactElement {
  const { t } = useTranslation('settings');
  const { settings, updateSettings } = useSettings();

  return (
    <Column>
      <SectionTitle title={t('theme.title')} />
      <Segments
        label={t('theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Column>
  );
}
