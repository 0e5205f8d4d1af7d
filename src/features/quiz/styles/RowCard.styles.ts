import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  card: { padding: spacing.xl },
  highlighted: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  score: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
