import type { SectionName } from '@/src/types/sections';

/** Both limits count More, which is always the last tab and is not stored in `tabs`. */
export const TAB_COUNT_LIMITS = { min: 3, max: 5 };

type TabEditRefusal = 'tooFew' | 'tooMany';

export type TabEditResult = { tabs: SectionName[] } | { refusal: TabEditRefusal };

export function countTabs(tabs: readonly SectionName[]): number {
  return tabs.length + 1;
}

export function addTab(tabs: readonly SectionName[], name: SectionName): TabEditResult {
  const nextTabs = [...new Set([...tabs, name])];
  return countTabs(nextTabs) > TAB_COUNT_LIMITS.max ? { refusal: 'tooMany' } : { tabs: nextTabs };
}

export function removeTab(tabs: readonly SectionName[], name: SectionName): TabEditResult {
  const nextTabs = tabs.filter((tab) => tab !== name);
  return countTabs(nextTabs) < TAB_COUNT_LIMITS.min ? { refusal: 'tooFew' } : { tabs: nextTabs };
}

/** A `toIndex` past either end moves the tab to that end. */
export function moveTab(
  tabs: readonly SectionName[],
  fromIndex: number,
  toIndex: number,
): TabEditResult {
  const nextTabs = [...tabs];
  const movedTabs = nextTabs.splice(fromIndex, 1);
  nextTabs.splice(Math.max(0, toIndex), 0, ...movedTabs);
  return { tabs: nextTabs };
}
