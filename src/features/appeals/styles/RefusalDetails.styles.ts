import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  action: { flexGrow: 1 },
}));
