import { createContext } from 'react';

import type { ApiClient } from '@/src/api';
import type { Session, User } from '@/src/api/generated/sdk';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface EndedSession {
  accountId: string;
  reason: SessionEndReason;
}

export interface SessionContextValue {
  /** Null for a guest. */
  user: User | null;
  /** Carries the current session's token. */
  apiClient: ApiClient;
  /** Set from the end of a session until the next sign-in or restart. */
  endedSession: EndedSession | null;
  startSession: (session: Session) => Promise<void>;
  /** Forgets the session on this device. Drafts stay unless `reason` is `accountDeleted`. */
  endSession: (reason: SessionEndReason) => Promise<void>;
  /** Stores the server's latest copy of the signed-in user. */
  updateUser: (user: User) => Promise<void>;
}

export const SessionContext = createContext<SessionContextValue | null>(null);
SessionContext.displayName = 'SessionContext';
