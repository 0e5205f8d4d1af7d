import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '@/src/components/ui';
import { useSettings } from '@/src/hooks/useSettings';

const LANGUAGES = ['system', 'ru', 'en'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { settings, updateSettings } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="language"
        title={t('language.title')}
        description={t(`language.${settings.language}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
