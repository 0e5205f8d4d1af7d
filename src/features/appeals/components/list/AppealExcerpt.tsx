import type { ReactElement } from 'react';

import { AppText } from '@/src/components/ui';
import { normalizeSingleLineText } from '@/src/utils/text';

// A screen reader reads past `numberOfLines`, and would read all 4,000 characters.
const MAX_EXCERPT_LENGTH = 160;

export function AppealExcerpt({ text }: { text: string }): ReactElement | null {
  const excerpt = normalizeSingleLineText(text.slice(0, MAX_EXCERPT_LENGTH));
  return excerpt === '' ? null : <AppText numberOfLines={2}>{excerpt}</AppText>;
}
