import type { FunctionComponent } from 'react';

import type { IconName } from '@/src/components/ui';

export const SECTION_NAMES = [
  'News',
  'Appeals',
  'Contacts',
  'Register',
  'Library',
  'Samples',
  'Favorites',
  'Quiz',
  'Settings',
] as const;

/** A part of the app that is either a tab or a row of More. */
export type SectionName = (typeof SECTION_NAMES)[number];

export type TabName = SectionName | 'More';

export interface SectionDefinition {
  name: SectionName;
  icon: IconName;
  /** The deep link's path. */
  path: string;
  /** Draws no header: the tab navigator or the root stack adds one. */
  component: FunctionComponent;
}
