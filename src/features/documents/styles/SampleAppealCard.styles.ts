import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  excerpt: {
    padding: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: palette.neutralTint,
  },
}));
