import { radii, shadows, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  frame: {
    position: 'absolute',
    bottom: 0,
    left: spacing.page,
    right: spacing.page,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    // More's label is narrower than its target, so its side needs less padding.
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: palette.surface,
    borderColor: palette.cardBorder,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    boxShadow: shadows.floating,
  },
  // A tab's width follows its label, so that five Russian labels fit in 320 points.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: palette.accent },
  label: { fontSize: 10, letterSpacing: -0.3 },
}));
