import { radii } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/createThemedStyles';

export const useStyles = createThemedStyles((palette) => ({
  cells: { justifyContent: 'space-between' },
  cell: {
    flex: 1,
    maxWidth: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.inputBorder,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  activeCell: { borderColor: palette.accent, borderWidth: 2 },
  invalidCell: { borderColor: palette.danger },
  // iOS sends no touch to a view whose opacity is 0.01 or less, so a long press could not paste.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: palette.transparent,
    opacity: 0.02,
  },
}));
