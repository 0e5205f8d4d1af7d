import { createContext } from 'react';

import type { SectionDefinition } from '@/src/types/sections';

/** The section table, which `app/` owns because it imports every feature. */
export const SectionsContext = createContext<readonly SectionDefinition[]>([]);
