import type { AppealFilter } from '@/src/types/routes/appeals';

import { type AppealRow, listAppealRows } from '../rules/appealRows';
import { type AppealList, useAppealList } from './useAppealList';
import { useLocalAppeals } from './useLocalAppeals';

interface AppealRows {
  rows: AppealRow[];
  /** The query that the filed rows come from; null for a filter that needs none. */
  query: AppealList['query'] | null;
  isLoading: boolean;
  hasStorageFailed: boolean;
}

export function useAppealRows(filter: AppealFilter): AppealRows {
  const { localAppeals, loadStatus } = useLocalAppeals();
  const fullList = useAppealList();
  const filteredList = useAppealList(filter === 'open' || filter === 'closed' ? filter : undefined);
  // Until the server has filtered, and offline, the cached full list is filtered here.
  const list = filteredList.query.data ? filteredList : fullList;
  const rows = listAppealRows(filter, localAppeals, list.appeals);
  const needsServer = filter !== 'unsent';

  return {
    rows,
    query: needsServer ? list.query : null,
    isLoading: loadStatus === 'loading' || (needsServer && filteredList.query.isPending),
    hasStorageFailed: loadStatus === 'failed',
  };
}
