import { createContext } from 'react';

import type { Language } from '@/src/i18n';
import type { Settings } from '@/src/storage/settings';

export interface SettingsContextValue {
  settings: Settings;
  /** `settings.language`, with `system` resolved. */
  language: Language;
  /** Applies `changes` at once, and then stores them. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export const SettingsContext = createContext<SettingsContextValue | null>(null);
SettingsContext.displayName = 'SettingsContext';
