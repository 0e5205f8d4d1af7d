import { sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

/** A header does not scroll, so at 200% text it would leave little room for the content. */
export const HEADER_MAX_FONT_SCALE = 1.4;

export const useStyles = createThemedStyles((palette) => ({
  header: {
    backgroundColor: palette.surface,
    borderBottomColor: palette.cardBorder,
    borderBottomWidth: 1,
  },
  row: { minHeight: sizes.touchTarget + spacing.xl, paddingVertical: spacing.sm },
  tabRow: { paddingLeft: spacing.page, paddingRight: spacing.md },
  tabTitles: { flex: 1 },
  stackRow: { paddingHorizontal: spacing.xs },
  stackTitle: { flex: 1, paddingRight: spacing.md },
  stackTitleWithoutBack: { paddingLeft: spacing.xl },
}));
