import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';

import type { Inspection, RegisterCoverage } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { normalizeSingleLineText } from '@/src/utils/text';

import {
  createInspectionKey,
  getCoverageQueryOptions,
  getSearchQueryOptions,
  type InspectionPages,
} from '../api/inspectionQueries';
import { addRecentSearch } from '../rules/recentSearches';
import type { SearchCriteria, SearchFilters, SearchScope } from '../rules/searchCriteria';
import { useRecentSearches } from './useRecentSearches';
import { useSearchText } from './useSearchText';

export interface InspectionSearch {
  text: string;
  criteria: SearchCriteria;
  results: UseInfiniteQueryResult<InspectionPages>;
  coverage: UseQueryResult<RegisterCoverage>;
  typeText: (text: string) => void;
  /** Searches at once, and adds `text` to the recent searches. */
  submitSearch: (text: string) => void;
  setFilters: (filters: SearchFilters) => void;
  openInspection: (inspection: Inspection) => void;
}

export function useInspectionSearch(scope: SearchScope, initialText = ''): InspectionSearch {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { searches, saveSearches } = useRecentSearches();
  const { text, query, typeText, submitText } = useSearchText(initialText);
  const [filters, setFilters] = useState<SearchFilters>(() =>
    scope === 'plan' ? { year: dayjs().year() } : {},
  );

  const criteria = { scope, query, filters };
  const results = useInfiniteQuery(getSearchQueryOptions(apiClient, criteria));
  const coverage = useQuery(getCoverageQueryOptions(apiClient));

  function submitSearch(submittedText: string): void {
    submitText(submittedText);
    saveSearches(addRecentSearch(searches, normalizeSingleLineText(submittedText)));
  }

  function openInspection(inspection: Inspection): void {
    saveSearches(addRecentSearch(searches, query));
    // A result has every field, so its detail opens at once, and offline.
    queryClient.setQueryData(createInspectionKey(inspection.id), inspection, {
      updatedAt: results.dataUpdatedAt,
    });
    navigation.navigate('InspectionDetail', { inspectionId: inspection.id });
  }

  return { text, criteria, results, coverage, typeText, submitSearch, setFilters, openInspection };
}
