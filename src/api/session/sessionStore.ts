import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/src/services';
import { createEmitter } from '@/src/utils/emitter';

import { type ApiClient, createApiClient } from '../apiClient';
import type { ProblemError } from '../errors';
import type { Session, User } from '../generated/sdk';
import { deleteLocalData, deletePrivateCache } from './accountStorage';
import { deleteStoredSession, writeStoredSession } from './storedSession';

type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface EndedSession {
  accountId: string;
  reason: SessionEndReason;
}

export interface SessionState {
  /** Null for a guest. */
  user: User | null;
  /** Carries the current session's token. */
  apiClient: ApiClient;
  /** Set from the end of a session until the next sign-in or restart. */
  endedSession: EndedSession | null;
}

export interface SessionActions {
  startSession: (session: Session) => Promise<void>;
  /** Deletes the session from this device. Drafts stay unless `reason` is `accountDeleted`. */
  endSession: (reason: SessionEndReason) => Promise<void>;
  /** Stores the server's latest copy of the signed-in user. */
  updateUser: (user: User) => Promise<void>;
}

export interface SessionStore {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  actions: SessionActions;
}

interface SessionStoreOptions {
  apiUrl: string;
  services: Pick<Services, 'secureStorage' | 'fileStorage' | 'imageCache'>;
  queryClient: QueryClient;
  initialSession: Session | null;
}

export function createSessionStore({
  apiUrl,
  services: { secureStorage, fileStorage, imageCache },
  queryClient,
  initialSession,
}: SessionStoreOptions): SessionStore {
  const stateChanged = createEmitter();
  let currentToken = initialSession?.token;
  let state = createState(initialSession);

  function createState(session: Session | null): SessionState {
    const token = session?.token;
    function handleUnauthorized({ code }: ProblemError): void {
      // A late 401 for an earlier token must not end the current session.
      if (token === currentToken) {
        void endSession(code === 'account_deleted' ? 'accountDeleted' : 'expired');
      }
    }
    return {
      user: session?.user ?? null,
      apiClient: createApiClient({ apiUrl, token, onUnauthorized: handleUnauthorized }),
      endedSession: null,
    };
  }

  function setState(nextState: SessionState): void {
    state = nextState;
    stateChanged.emit();
  }

  async function startSession(session: Session): Promise<void> {
    await writeStoredSession(secureStorage, session);
    currentToken = session.token;
    setState(createState(session));
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const accountId = state.user?.id;
    if (!accountId) {
      return;
    }
    currentToken = undefined;
    setState({ ...createState(null), endedSession: { accountId, reason } });
    if (reason === 'accountDeleted') {
      // The token goes last: if the app closes before that, the next 401 repeats the cleanup.
      await Promise.all([
        deleteLocalData(accountId, fileStorage, queryClient),
        imageCache.deleteImages(),
      ]);
    }
    await Promise.all([
      deleteStoredSession(secureStorage),
      deletePrivateCache(accountId, fileStorage, queryClient),
    ]);
  }

  async function updateUser(user: User): Promise<void> {
    if (currentToken && user.id === state.user?.id) {
      setState({ ...state, user });
      await writeStoredSession(secureStorage, { token: currentToken, user });
    }
  }

  return {
    getState: () => state,
    subscribe: stateChanged.subscribe,
    actions: { startSession, endSession, updateUser },
  };
}
