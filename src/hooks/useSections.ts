import { use } from 'react';

import { SectionsContext } from '@/src/context/SectionsContext';
import type { SectionDefinition } from '@/src/types/sections';

import { useSettings } from './useSettings';

interface Sections {
  /** The sections in the tab bar, in the user's order. */
  tabSections: SectionDefinition[];
  /** The sections that More lists. */
  otherSections: SectionDefinition[];
}

export function useSections(): Sections {
  const sections = use(SectionsContext);
  const { tabs } = useSettings().settings;
  return {
    tabSections: tabs.flatMap((name) => sections.filter((section) => section.name === name)),
    otherSections: sections.filter((section) => !tabs.includes(section.name)),
  };
}
