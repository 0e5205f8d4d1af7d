import type { Language } from '@/src/i18n';

import { useSettings } from './useSettings';

export function useLanguage(): Language {
  return useSettings().language;
}
