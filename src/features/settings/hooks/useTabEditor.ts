import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';
import { useSections } from '@/src/hooks/useSections';
import { useSettings } from '@/src/hooks/useSettings';
import type { SectionName } from '@/src/types/sections';

import {
  addTab,
  countTabs,
  moveTab,
  removeTab,
  TAB_COUNT_LIMITS,
  type TabEditResult,
} from '../rules/tabs';

interface TabEditor {
  tabCount: number;
  addTab: (name: SectionName) => void;
  removeTab: (name: SectionName) => void;
  moveTab: (fromIndex: number, toIndex: number) => void;
}

/** Applies each edit at once, or says why it is refused. */
export function useTabEditor(): TabEditor {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const { updateSettings } = useSettings();
  const tabs = useSections().tabSections.map(({ name }) => name);

  function applyEdit(result: TabEditResult): void {
    if ('refusal' in result) {
      showToast(t(`tabs.${result.refusal}`, TAB_COUNT_LIMITS));
    } else {
      updateSettings({ tabs: result.tabs });
    }
  }

  return {
    tabCount: countTabs(tabs),
    addTab: (name) => applyEdit(addTab(tabs, name)),
    removeTab: (name) => applyEdit(removeTab(tabs, name)),
    moveTab: (fromIndex, toIndex) => applyEdit(moveTab(tabs, fromIndex, toIndex)),
  };
}
