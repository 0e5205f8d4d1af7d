import type { ReactElement } from 'react';

import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { Icon } from './Icon';

/** Marks a card or row that opens a screen. Renders nothing when large text needs the width. */
export function Chevron(): ReactElement | null {
  return useIsTextLarge() ? null : <Icon name="chevron-right" />;
}
