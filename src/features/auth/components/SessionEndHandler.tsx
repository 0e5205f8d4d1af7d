import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { EndedSession } from '@/src/api';
import { useToast } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';
import type { ScreenDefinition } from '@/src/types/routes';

import { getRoutesAfterSessionEnd } from '../rules/sessionRoutes';

/** When a session ends, closes those of `screens` that require one, and says what happened. */
export function SessionEndHandler({ screens }: { screens: readonly ScreenDefinition[] }): null {
  const { t } = useTranslation('auth');
  const container = use(NavigationContainerRefContext);
  const showToast = useToast();
  const { endedSession } = useSession();

  const handleSessionEnd = useEffectEvent((session: EndedSession) => {
    const privateNames = screens.filter((screen) => screen.requiresSignIn).map(({ name }) => name);
    const routes = container?.getRootState()?.routes ?? [];
    container?.resetRoot({ routes: getRoutesAfterSessionEnd(routes, privateNames, session) });
    if (session.reason !== 'expired') {
      showToast(t(`sessionEnd.${session.reason}`));
    }
  });

  useEffect(() => {
    if (endedSession) {
      handleSessionEnd(endedSession);
    }
  }, [endedSession]);

  return null;
}
