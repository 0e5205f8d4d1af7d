import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  overlay: { backgroundColor: palette.overlay },
  fill: { flex: 1 },
  frame: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center', alignItems: 'center', padding: spacing.page },
  bottom: { justifyContent: 'flex-end', paddingTop: spacing.xl },
}));
