import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './styles/Pill.styles';

/** Lays pills out in lines that wrap, so that no filter is hidden off screen. */
export function PillRow(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={useStyles().row} {...viewProps} />;
}
