import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

const DIAMETER = 36;

export const useStyles = createThemedStyles(() => ({
  badge: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
