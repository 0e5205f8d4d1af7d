import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    borderRadius: radii.field,
    backgroundColor: palette.accentTint,
  },
  source: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
}));
