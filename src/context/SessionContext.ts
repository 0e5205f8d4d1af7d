import { createContext } from 'react';

import type { SessionStore } from '@/src/api';

export const SessionContext = createContext<SessionStore | null>(null);
SessionContext.displayName = 'SessionContext';
