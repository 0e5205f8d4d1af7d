import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  card: { alignItems: 'center' },
  texts: { alignSelf: 'stretch' },
}));
