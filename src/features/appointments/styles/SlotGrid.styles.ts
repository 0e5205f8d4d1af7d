import { radii, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  // Four columns, or fewer when large text widens the cells.
  cell: { minWidth: '25%', padding: spacing.xs },
  slot: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.background,
  },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
