import { radii, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  banner: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.control },
  horizontal: { flexDirection: 'row' },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
}));
