import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';

import { type ApiClient, PAGE_NUMBER_OPTIONS } from '@/src/api';
import {
  getInspection,
  getRegisterCoverage,
  searchInspectionPlan,
  searchInspections,
} from '@/src/api/generated/sdk';
import type { Inspection, InspectionPage, RegisterCoverage } from '@/src/api/generated/sdk';

import type { SearchCriteria } from '../rules/searchCriteria';

export type InspectionPages = InfiniteData<InspectionPage, number>;

export function createInspectionKey(inspectionId: string): QueryKey {
  return ['inspections', 'detail', inspectionId];
}

/** Each search has its own key, so a slow earlier response cannot replace a later one. */
export function getSearchQueryOptions(
  apiClient: ApiClient,
  criteria: SearchCriteria,
): UseInfiniteQueryOptions<InspectionPage, Error, InspectionPages, QueryKey, number> {
  const sendSearch = criteria.scope === 'plan' ? searchInspectionPlan : searchInspections;
  const parameters = { ...criteria.filters, query: criteria.query || undefined };
  return {
    queryKey: ['inspections', 'search', criteria],
    queryFn: async ({ pageParam: page, signal }) =>
      (await sendSearch({ client: apiClient, query: { ...parameters, page }, signal })).data,
    ...PAGE_NUMBER_OPTIONS,
  };
}

export function getInspectionQueryOptions(
  apiClient: ApiClient,
  inspectionId: string,
): UseQueryOptions<Inspection> {
  return {
    queryKey: createInspectionKey(inspectionId),
    queryFn: async ({ signal }) =>
      (await getInspection({ client: apiClient, path: { id: inspectionId }, signal })).data,
  };
}

export function getCoverageQueryOptions(apiClient: ApiClient): UseQueryOptions<RegisterCoverage> {
  return {
    queryKey: ['inspections', 'coverage'],
    queryFn: async ({ signal }) => (await getRegisterCoverage({ client: apiClient, signal })).data,
  };
}
