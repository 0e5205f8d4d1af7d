import { radii, shadows, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl, padding: spacing.section },
  narrowPadding: { paddingHorizontal: spacing.xl },
  icon: { alignItems: 'center' },
  buttons: { marginTop: spacing.sm },
}));
