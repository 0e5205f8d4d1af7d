import { radii, shadows, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.cardBorder,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.page, gap: spacing.xl },
  narrowPadding: { padding: spacing.xl },
  edgeToEdge: { overflow: 'hidden' },
}));
