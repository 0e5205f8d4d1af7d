import { spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles(() => ({
  // The button's target extends into the card's padding, so the number fits one line at 320 points.
  numberRow: { marginRight: -spacing.lg },
}));
