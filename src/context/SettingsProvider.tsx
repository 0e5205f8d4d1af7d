import { useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useToast } from '@/src/components/ui';
import { i18n, resolveLanguage } from '@/src/i18n';
import { type Settings, writeSettings } from '@/src/storage/settings';

import { SettingsContext } from './SettingsContext';

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const showToast = useToast();
  const [settings, setSettings] = useState(initialSettings);
  const language = resolveLanguage(settings.language, useLocales());

  useEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [language]);

  function updateSettings(changes: Partial<Settings>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    writeSettings(nextSettings).catch(() => showToast(i18n.t('errors.settingsNotSaved')));
  }

  return (
    <SettingsContext value={{ settings, language, updateSettings }}>{children}</SettingsContext>
  );
}
