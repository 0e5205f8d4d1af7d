import { shadows, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.page,
    paddingVertical: spacing.xl,
    paddingRight: spacing.xs,
    boxShadow: shadows.floating,
  },
}));
