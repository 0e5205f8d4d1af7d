import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.xl },
  // Takes the free height, which keeps the options within reach of a thumb.
  question: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.md },
}));
