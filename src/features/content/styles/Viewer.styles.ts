import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.mediaBackground },
  fill: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  failure: {
    alignItems: 'center',
    gap: spacing.xl,
    margin: spacing.section,
    padding: spacing.section,
    borderRadius: radii.dialog,
    backgroundColor: palette.mediaBackground,
  },
  closeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
