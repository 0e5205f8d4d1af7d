import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  summary: { alignItems: 'center' },
  chips: { justifyContent: 'center' },
}));
