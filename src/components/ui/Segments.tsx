import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';

import { radii, sizes, typography } from '@/src/constants/theme';
import { usePalette, usePaletteScheme } from '@/src/context/PaletteContext';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { PillGroup, type PillGroupProps } from './PillGroup';

const { fontFamily, fontSize } = typography.label;

/** Large text gets pills instead: a segment cannot wrap, and on iOS its text does not scale. */
export function Segments<Value>(props: PillGroupProps<Value>): ReactElement {
  const { options, value, onChange } = props;
  const palette = usePalette();
  const scheme = usePaletteScheme();
  const isTextLarge = useIsTextLarge();
  const labels = options.map((option) => option.label);

  function selectSegment(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  if (isTextLarge) {
    return <PillGroup {...props} />;
  }
  return (
    <SegmentedControl
      values={labels}
      // On Android the library gives each segment its test id as the accessibility label.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={(event) => selectSegment(event.nativeEvent.selectedSegmentIndex)}
      appearance={scheme}
      backgroundColor={palette.segmentTrack}
      tintColor={palette.segmentThumb}
      fontStyle={{ fontFamily, fontSize, color: palette.body }}
      activeFontStyle={{ fontFamily, fontSize, fontWeight: 'normal', color: palette.heading }}
      style={{ height: sizes.touchTarget, borderRadius: radii.field }}
    />
  );
}
