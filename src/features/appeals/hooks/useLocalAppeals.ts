import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccountId } from '@/src/hooks/useAccountId';

import type { LocalAppeal } from '../storage/localAppeal';
import { listLocalAppeals, localAppealsChanged } from '../storage/localAppealStore';

interface LocalAppealsState {
  localAppeals: LocalAppeal[];
  loadStatus: 'loading' | 'loaded' | 'failed';
}

/** Subscribes only while the screen has focus, so a keystroke in the form causes no read. */
export function useLocalAppeals(): LocalAppealsState {
  const accountId = useAccountId();
  const [state, setState] = useState<LocalAppealsState>({
    localAppeals: [],
    loadStatus: 'loading',
  });

  useFocusEffect(
    useCallback(() => {
      function loadLocalAppeals(): void {
        listLocalAppeals(accountId).then(
          (localAppeals) => setState({ localAppeals, loadStatus: 'loaded' }),
          () => setState({ localAppeals: [], loadStatus: 'failed' }),
        );
      }
      loadLocalAppeals();
      return localAppealsChanged.subscribe(loadLocalAppeals);
    }, [accountId]),
  );

  return state;
}
