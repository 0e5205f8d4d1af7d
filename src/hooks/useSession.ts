import { useSyncExternalStore } from 'react';

import type { SessionActions, SessionState } from '@/src/api';
import { SessionContext } from '@/src/context/SessionContext';

import { useRequiredContext } from './useRequiredContext';

export function useSession(): SessionState & SessionActions {
  const { subscribe, getState, actions } = useRequiredContext(SessionContext);
  const state = useSyncExternalStore(subscribe, getState);
  return { ...state, ...actions };
}
