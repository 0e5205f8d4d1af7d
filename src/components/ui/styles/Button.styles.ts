import { radii, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.transparent,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  danger: { backgroundColor: palette.danger },
  dangerOutline: { borderColor: palette.danger },
  compact: { minHeight: sizes.touchTarget },
  narrowPadding: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: palette.neutralTint, borderColor: palette.cardBorder },
}));
