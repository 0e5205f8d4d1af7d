import { radii, spacing, typography } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const ITEM_WIDTH = 80;
export const RING_DIAMETER = 72;

export const useStyles = createThemedStyles((palette) => ({
  strip: { marginHorizontal: -spacing.page },
  content: { gap: spacing.xs, paddingHorizontal: spacing.xl },
  skeleton: { overflow: 'hidden' },
  item: {
    width: ITEM_WIDTH,
    minHeight: RING_DIAMETER + spacing.sm + 2 * typography.chip.lineHeight,
    alignItems: 'center',
    gap: spacing.sm,
  },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    padding: spacing.xxs,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: palette.accent,
  },
  viewedRing: { padding: spacing.xs, borderWidth: 1, borderColor: palette.inputBorder },
  thumbnail: { flex: 1, borderRadius: radii.full },
}));
