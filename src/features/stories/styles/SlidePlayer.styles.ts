import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  slide: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  header: { gap: spacing.lg, padding: spacing.xl },
  title: {
    overflow: 'hidden',
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.mediaScrim,
  },
  track: {
    flex: 1,
    height: 5,
    padding: 1,
    borderRadius: radii.full,
    backgroundColor: palette.mediaScrim,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: palette.onMedia },
  body: { flex: 1, justifyContent: 'center' },
  zones: { flexDirection: 'row' },
  previousZone: { flex: 1 },
  nextZone: { flex: 2 },
  caption: {
    flexGrow: 0,
    maxHeight: '45%',
    margin: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: palette.mediaScrim,
  },
  captionContent: { padding: spacing.page },
}));
