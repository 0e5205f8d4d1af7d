import type { Office, OfficeLevel } from '@/src/api/generated/sdk';
import { createSearchKey, createSearchMatcher } from '@/src/utils/textSearch';

interface OfficeFilter {
  query?: string;
  region?: string;
}

const LEVEL_RANKS: Record<OfficeLevel, number> = { federal: 0, regional: 1, district: 2 };

// Building a key costs far more than matching it, so it is built once and not on each keystroke.
const searchKeys = new WeakMap<Office, string>();

function getSearchKey(office: Office): string {
  let searchKey = searchKeys.get(office);
  if (searchKey === undefined) {
    searchKey = createSearchKey(`${office.name} ${office.region} ${office.address}`);
    searchKeys.set(office, searchKey);
  }
  return searchKey;
}

/** Keeps the order of `offices`. `query` is matched against the name, region and address. */
export function searchOffices(
  offices: readonly Office[],
  { query = '', region }: OfficeFilter,
): Office[] {
  const isMatch = createSearchMatcher(query);
  return offices.filter(
    (office) =>
      (region === undefined || office.region === region) &&
      (query === '' || isMatch(getSearchKey(office))),
  );
}

/** Returns the regions that have an office, in alphabetical order. */
export function listRegions(offices: readonly Office[]): string[] {
  const regions = new Set(offices.map((office) => office.region));
  return [...regions].sort(new Intl.Collator('ru').compare);
}

/** Puts the highest level first, and keeps the order within a level. */
export function sortOfficesByLevel(offices: readonly Office[]): Office[] {
  return [...offices].sort((left, right) => LEVEL_RANKS[left.level] - LEVEL_RANKS[right.level]);
}

/** Sorts by region, and within a region puts the highest level first. */
export function sortOfficesByRegion(offices: readonly Office[]): Office[] {
  // Each collator call crosses into native code on Hermes, so only the regions are collated.
  const regionRanks = new Map(listRegions(offices).map((region, index) => [region, index]));
  const getRank = ({ region }: Office): number => regionRanks.get(region) ?? 0;
  return sortOfficesByLevel(offices).sort((left, right) => getRank(left) - getRank(right));
}
