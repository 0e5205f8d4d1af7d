import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  page: {
    width: 48,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.chip,
    borderTopRightRadius: radii.card,
  },
  danger: { backgroundColor: palette.dangerTint },
  info: { backgroundColor: palette.infoTint },
}));
