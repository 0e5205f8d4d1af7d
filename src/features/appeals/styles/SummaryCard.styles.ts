import { radii, sizes, spacing, typography } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  card: { borderRadius: radii.dialog, paddingTop: spacing.md, gap: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  tileValue: { minHeight: typography.title.lineHeight },
}));
