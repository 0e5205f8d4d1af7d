import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  timer: { alignItems: 'center', justifyContent: 'center' },
  seconds: { position: 'absolute', fontVariant: ['tabular-nums'] },
}));
