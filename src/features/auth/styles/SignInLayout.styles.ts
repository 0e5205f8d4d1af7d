import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  content: { gap: spacing.page, paddingTop: spacing.section, paddingHorizontal: spacing.section },
  introduction: { alignItems: 'center', marginBottom: spacing.md },
  text: { alignSelf: 'stretch' },
}));
