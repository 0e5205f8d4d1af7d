import type { Office } from '@/src/api/generated/sdk';
import { sortOfficesByDistance } from '@/src/features/offices/rules/distance';
import { searchOffices, sortOfficesByRegion } from '@/src/features/offices/rules/officeSearch';

/** Durations in milliseconds, by the name of what was timed. */
export type Samples = Record<string, number[]>;

export const QUERIES = ['камчатский край', 'орел прокуратура', 'инспекция татарстан'];
export const POSITION = { latitude: 56.83, longitude: 60.58 };
export const RUN_COUNT = 10;

function measureDuration(operation: () => unknown): number {
  const startMs = performance.now();
  operation();
  return performance.now() - startMs;
}

export function measureRules(offices: Office[]): Samples {
  const prefixes = QUERIES.flatMap((query) =>
    [...query].map((_, index) => query.slice(0, index + 1)),
  );
  // A copy has no cached search keys.
  const copies = Array.from({ length: RUN_COUNT }, () => structuredClone(offices));
  searchOffices(offices, { query: 'к' });

  return {
    'Sort by region': copies.map((copy) => measureDuration(() => sortOfficesByRegion(copy))),
    'First keystroke': copies.map((copy) =>
      measureDuration(() => searchOffices(copy, { query: 'к' })),
    ),
    'Later keystroke': prefixes.map((query) =>
      measureDuration(() => searchOffices(offices, { query })),
    ),
    'Sort by distance': copies.map((copy) =>
      measureDuration(() => sortOfficesByDistance(copy, POSITION)),
    ),
  };
}
