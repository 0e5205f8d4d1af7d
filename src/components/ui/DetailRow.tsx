import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './Stack';

interface DetailRowProps {
  label: string;
  value: string;
  /** Dims `value`, for a placeholder of missing data. */
  isMuted?: boolean;
}

/** A read-only label with its value, which can be selected and copied. */
export function DetailRow({ label, value, isMuted }: DetailRowProps): ReactElement {
  return (
    <Column accessible gap="xxs">
      <AppText variant="caption">{label}</AppText>
      <AppText selectable color={isMuted ? 'secondary' : 'heading'}>
        {value}
      </AppText>
    </Column>
  );
}
