import { radii } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  unreadCard: { borderColor: palette.accent },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: palette.accent },
}));
