import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    paddingTop: spacing.page,
    paddingBottom: spacing.md,
    paddingLeft: spacing.page,
    paddingRight: spacing.sm,
  },
  content: { gap: spacing.xl, paddingHorizontal: spacing.page, paddingBottom: spacing.section },
}));
