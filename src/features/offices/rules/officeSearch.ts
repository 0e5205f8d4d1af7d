import type { Office, OfficeKind, OfficeLevel } from '@/src/api/generated/sdk';
import { createSearchKey, createSearchMatcher } from '@/src/utils/textSearch';

interface OfficeFilter {
  query?: string;
  region?: string;
}

const LEVEL_RANKS: Record<OfficeLevel, number> = { federal: 0, regional: 1, district: 2 };
const KIND_RANKS: Record<OfficeKind, number> = { prosecutor: 0, governmentBody: 1 };

// Both apply to a search key. An address has "г." where people type "города" or "в".
const FILLER_WORD_PATTERN = / (?:в|во|по|город[аеу]?)(?= |$)/g;
const CASE_ENDING_PATTERN = /([а-я]{2})(?:[ое]го|[оеиы]й|[ое]м|ая|[аеиуыюя])(?= |$)/g;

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

function filterByQuery(offices: Office[], query: string): Office[] {
  const isMatch = createSearchMatcher(query);
  return query === '' ? offices : offices.filter((office) => isMatch(getSearchKey(office)));
}

function stemQuery(query: string): string {
  return createSearchKey(query).replace(FILLER_WORD_PATTERN, '').replace(CASE_ENDING_PATTERN, '$1');
}

/**
 * Keeps the order of `offices`. `query` is matched against the name, region and address: as typed,
 * and if that finds nothing, without its Russian case endings.
 */
export function searchOffices(
  offices: readonly Office[],
  { query = '', region }: OfficeFilter,
): Office[] {
  const candidates = offices.filter((office) => region === undefined || office.region === region);
  const matches = filterByQuery(candidates, query);
  return matches.length > 0 ? matches : filterByQuery(candidates, stemQuery(query));
}

/** Returns the regions that have an office, in alphabetical order. */
export function listRegions(offices: readonly Office[]): string[] {
  const regions = new Set(offices.map((office) => office.region));
  return [...regions].sort(new Intl.Collator('ru').compare);
}

/** Puts the highest level first, and within a level the prosecutors' offices. */
export function sortOfficesByLevel(offices: readonly Office[]): Office[] {
  return [...offices].sort(
    (left, right) =>
      LEVEL_RANKS[left.level] - LEVEL_RANKS[right.level] ||
      KIND_RANKS[left.kind] - KIND_RANKS[right.kind],
  );
}

/** Sorts by region, and within a region puts the highest level first. */
export function sortOfficesByRegion(offices: readonly Office[]): Office[] {
  // Each collator call crosses into native code on Hermes, so only the regions are collated.
  const regionRanks = new Map(listRegions(offices).map((region, index) => [region, index]));
  const getRank = ({ region }: Office): number => regionRanks.get(region) ?? 0;
  return sortOfficesByLevel(offices).sort((left, right) => getRank(left) - getRank(right));
}
