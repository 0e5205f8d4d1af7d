import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  cover: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexBasis: '50%', flexGrow: 1, padding: spacing.xs },
  tile: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.control },
}));
