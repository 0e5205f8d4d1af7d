import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  search: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  list: { paddingBottom: spacing.page },
  empty: { padding: spacing.section },
}));
