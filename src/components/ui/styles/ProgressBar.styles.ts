import { radii } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: palette.cardBorder,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: palette.accent },
}));
