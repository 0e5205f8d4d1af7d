import type { ViewStyle } from 'react-native';

import { spacing } from '@/src/constants/theme';

import { useBottomInset } from './useBottomInset';

/** Returns the page padding of scrolling content, which ends clear of the tab bar and home bar. */
export function useContentStyle(): ViewStyle {
  return {
    flexGrow: 1,
    gap: spacing.xl,
    paddingTop: spacing.page,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.page + useBottomInset(),
  };
}
