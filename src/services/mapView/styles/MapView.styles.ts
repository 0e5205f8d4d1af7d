import { radii, sizes } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.neutralTint },
  cluster: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
  },
  userPosition: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: palette.surface,
    backgroundColor: palette.info,
  },
}));
