import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  toolbar: {
    paddingTop: spacing.page,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardBorder,
  },
  list: { paddingTop: spacing.sm },
}));
