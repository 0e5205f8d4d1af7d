import type { RegisterCoverage } from '@/src/api/generated/sdk';
import { normalizeTaxId } from '@/src/rules/taxId';

import type { SearchCriteria, SearchScope } from './searchCriteria';

const OFFERED_YEAR_COUNT = 5;
const IDENTIFIER_LENGTHS = [10, 12, 20, 21];

export type EmptyReason =
  | 'registerNotLoaded'
  | 'yearNotLoaded'
  | 'planNotLoaded'
  | 'incompleteNumber'
  | 'noNumberMatches'
  | 'noMatches';

export function getLoadedYears(coverage: RegisterCoverage, scope: SearchScope): number[] {
  return scope === 'plan' ? coverage.planYears : coverage.years;
}

/** Returns the loaded and the recent years, newest first. A plan is published a year ahead. */
export function listOfferedYears(
  loadedYears: readonly number[],
  scope: SearchScope,
  currentYear: number,
): number[] {
  const latestYear = scope === 'plan' ? currentYear + 1 : currentYear;
  const recentYears = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => latestYear - index);
  return [...new Set([...recentYears, ...loadedYears])].sort((left, right) => right - left);
}

/** Explains an empty result, so that missing data never reads as "no inspections". */
export function getEmptyReason(
  { scope, query, filters: { year } }: SearchCriteria,
  coverage: RegisterCoverage,
): EmptyReason {
  if (coverage.years.length === 0) {
    return 'registerNotLoaded';
  }
  if (year !== undefined && !getLoadedYears(coverage, scope).includes(year)) {
    return scope === 'plan' ? 'planNotLoaded' : 'yearNotLoaded';
  }
  const digits = normalizeTaxId(query);
  if (!/^\d+$/.test(digits)) {
    return 'noMatches';
  }
  return IDENTIFIER_LENGTHS.includes(digits.length) ? 'noNumberMatches' : 'incompleteNumber';
}
