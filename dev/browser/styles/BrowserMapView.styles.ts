import { radii, shadows, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  point: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  zoomControls: {
    position: 'absolute',
    top: spacing.xl,
    right: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
}));
