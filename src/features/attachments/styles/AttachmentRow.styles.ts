import { radii, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  row: {
    borderWidth: 1,
    borderColor: palette.cardBorder,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
  },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.field,
    backgroundColor: palette.neutralTint,
  },
}));
