import { useAppointmentGroups, useAppointments } from '@/src/features/appointments';
import type { AppealFilter } from '@/src/types/routes/appeals';

import { type MyAppealsRow, listAppealRows } from '../rules/appealRows';
import { type AppealList, useAppealList } from './useAppealList';
import { useLocalAppeals } from './useLocalAppeals';

interface AppealRows {
  rows: MyAppealsRow[];
  /** The query that the filed rows come from; null for a filter that needs none. */
  query: AppealList['query'] | null;
  isLoading: boolean;
  hasStorageFailed: boolean;
  /** Set if the appeals or the appointments failed to load and have no cached copy. */
  loadError: Error | undefined;
  refetchRows: () => Promise<unknown>;
}

export function useAppealRows(filter: AppealFilter): AppealRows {
  const { localAppeals, loadStatus } = useLocalAppeals();
  const fullList = useAppealList();
  const filteredList = useAppealList(filter === 'open' || filter === 'closed' ? filter : undefined);
  // Until the server has filtered, and offline, the cached full list is filtered here.
  const list = filteredList.query.data ? filteredList : fullList;
  const appointmentsQuery = useAppointments();
  const rows = listAppealRows(filter, localAppeals, list.appeals, useAppointmentGroups());
  const needsServer = filter !== 'unsent';
  const queries = needsServer ? [list.query, appointmentsQuery] : [];

  return {
    rows,
    query: needsServer ? list.query : null,
    isLoading:
      loadStatus === 'loading' ||
      (needsServer && (filteredList.query.isPending || appointmentsQuery.isPending)),
    hasStorageFailed: loadStatus === 'failed',
    loadError: queries.find((query) => query.isLoadingError)?.error,
    refetchRows: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
