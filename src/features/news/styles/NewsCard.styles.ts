import { radii, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const THUMBNAIL_SIZE = 88;

export const useStyles = createThemedStyles((palette) => ({
  cover: { width: '100%', aspectRatio: 16 / 9 },
  featuredText: { padding: spacing.page },
  compactCard: { flexDirection: 'row', gap: spacing.xl, padding: spacing.xl },
  thumbnail: { width: THUMBNAIL_SIZE, minHeight: THUMBNAIL_SIZE, borderRadius: radii.control },
  playBadge: { padding: spacing.md, borderRadius: radii.full, backgroundColor: palette.mediaScrim },
}));
