import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.section,
    borderRadius: radii.pill,
  },
  text: { alignSelf: 'stretch' },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.section },
  narrowPadding: { paddingHorizontal: spacing.xl },
}));
