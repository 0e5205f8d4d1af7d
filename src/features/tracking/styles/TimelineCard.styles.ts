import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.xl },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: palette.cardBorder },
  spacedContent: { paddingBottom: spacing.page },
}));
