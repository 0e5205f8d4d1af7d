import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  panel: { padding: spacing.xl, borderRadius: radii.control, backgroundColor: palette.background },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.inputBorder,
  },
  line: { flex: 1, height: 2, borderRadius: radii.full, backgroundColor: palette.cardBorder },
  // Equal widths at the ends keep the middle label under its dot.
  filed: { minWidth: '25%' },
  review: { textAlign: 'center' },
  outcome: { minWidth: '25%', textAlign: 'right' },
  fullWidth: { width: '100%' },
}));
