import { SettingsContext, type SettingsContextValue } from '@/src/context/SettingsContext';

import { useRequiredContext } from './useRequiredContext';

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext);
}
