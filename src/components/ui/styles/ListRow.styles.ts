import { sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xl,
  },
}));
