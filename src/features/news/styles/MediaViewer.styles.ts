import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  fill: { flex: 1 },
  toolbar: { padding: spacing.md },
  page: { justifyContent: 'center', overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  poster: { width: '100%', aspectRatio: 16 / 9 },
  video: { width: '100%', height: '100%' },
  buffering: { justifyContent: 'center', pointerEvents: 'none' },
}));
