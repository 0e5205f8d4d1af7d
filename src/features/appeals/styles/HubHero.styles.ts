import { sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

const CARD_OVERLAP = 44;

export const useStyles = createThemedStyles((palette) => ({
  // The margins cancel the page's padding and gap, and pull the next card over the lower edge.
  hero: {
    minHeight: sizes.hero,
    marginTop: -spacing.page,
    marginHorizontal: -spacing.page,
    marginBottom: -(CARD_OVERLAP + spacing.xl),
    paddingTop: spacing.page,
    paddingHorizontal: spacing.page,
    paddingBottom: CARD_OVERLAP + spacing.page,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.brandStart,
  },
  illustration: { position: 'absolute', top: 0, right: 0 },
  besideIllustration: { marginRight: 106 },
}));
