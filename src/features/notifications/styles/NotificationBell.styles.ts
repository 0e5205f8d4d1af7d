import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

/** A larger badge would cover the bell. */
export const BADGE_MAX_FONT_SCALE = 1.3;

const BADGE_SIZE = 18;

export const useStyles = createThemedStyles((palette) => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
}));
