import { radii, shadows, sizes, spacing, typography } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  toast: {
    minHeight: sizes.field,
    justifyContent: 'center',
    marginHorizontal: spacing.page,
    paddingHorizontal: spacing.page,
    borderRadius: radii.control,
    backgroundColor: palette.toast,
    boxShadow: shadows.floating,
  },
  content: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.page },
  message: { ...typography.body, flexShrink: 1, color: palette.onToast },
  action: { ...typography.bodyStrong, color: palette.toastAction },
}));
