import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
    paddingLeft: spacing.xl,
  },
  cover: { width: 60, height: 60, borderRadius: radii.control },
}));
