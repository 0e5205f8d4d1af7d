import { SessionContext, type SessionContextValue } from '@/src/context/SessionContext';

import { useRequiredContext } from './useRequiredContext';

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext);
}
