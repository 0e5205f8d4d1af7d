import { sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  // The list computes drop positions from cell heights, so the space between rows is inside a cell.
  content: { gap: 0 },
  cell: { paddingTop: spacing.md },
  row: {
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  iconSlot: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  otherSections: { marginTop: spacing.xl },
}));
