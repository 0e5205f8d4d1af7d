import { inputTypography, radii, sizes, spacing } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

const LINE_HEIGHT = 22;
const BORDER_WIDTH = 1;

export function getMultilineMinHeight(lineCount: number, fontScale: number): number {
  return lineCount * LINE_HEIGHT * fontScale + 2 * (spacing.lg + BORDER_WIDTH);
}

export const useStyles = createThemedStyles((palette) => ({
  box: {
    minHeight: sizes.field,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.field,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  text: { ...inputTypography, color: palette.heading },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  select: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selectText: { ...inputTypography, flex: 1 },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xxs,
    paddingVertical: 0,
    borderRadius: radii.tile,
  },
  // The surrounding box draws the focus outline.
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
