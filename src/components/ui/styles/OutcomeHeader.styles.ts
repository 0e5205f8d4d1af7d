import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  header: { alignItems: 'center', paddingVertical: spacing.page },
}));
