import { createContext } from 'react';

import type { Services } from '@/src/services';

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = 'ServicesContext';
