import { radii } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
}));
