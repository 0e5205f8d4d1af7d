import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  notice: { paddingHorizontal: spacing.page, paddingVertical: spacing.md },
}));
