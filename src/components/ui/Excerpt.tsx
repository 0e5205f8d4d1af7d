import type { ReactElement } from 'react';

import { normalizeSingleLineText } from '@/src/utils/text';

import { AppText } from './AppText';

// A screen reader reads past `numberOfLines`, and would read the whole text.
const MAX_EXCERPT_LENGTH = 160;

export function Excerpt({ text }: { text: string }): ReactElement | null {
  const excerpt = normalizeSingleLineText(text.slice(0, MAX_EXCERPT_LENGTH));
  return excerpt === '' ? null : <AppText numberOfLines={2}>{excerpt}</AppText>;
}
