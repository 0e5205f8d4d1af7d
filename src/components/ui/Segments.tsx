import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { radii, sizes, typography } from '@/src/constants/theme';
import { usePalette, usePaletteScheme } from '@/src/context/PaletteContext';

import type { SingleChoiceProps } from './Option';

const { fontFamily, fontSize } = typography.label;

export function Segments<Value>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  const scheme = usePaletteScheme();
  const { fontScale } = useWindowDimensions();
  const labels = options.map((option) => option.label);

  function selectSegment(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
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
      style={{ height: sizes.touchTarget * Math.max(1, fontScale), borderRadius: radii.field }}
    />
  );
}
