import type { InspectionKind, SubjectType } from '@/src/api/generated/sdk';

/** The whole register, or its consolidated plan. */
export type SearchScope = 'register' | 'plan';

/** An undefined filter allows any value. */
export interface SearchFilters {
  region?: string;
  /** The year of the start date in the register, and the plan's year in the plan. */
  year?: number;
  kind?: InspectionKind;
  subjectType?: SubjectType;
}

export interface SearchCriteria {
  scope: SearchScope;
  query: string;
  filters: SearchFilters;
}

/** The plan always has a year, so there it is not a filter that can be cleared. */
export function clearFilters({ scope, filters }: SearchCriteria): SearchFilters {
  return scope === 'plan' ? { year: filters.year } : {};
}

export function hasClearableFilters({ scope, filters }: SearchCriteria): boolean {
  const { region, year, kind, subjectType } = filters;
  return Boolean(region || kind || subjectType || (scope === 'register' && year));
}
