const MAX_RECENT_SEARCHES = 5;

/** Puts `query` first. It replaces an earlier search that differs only in letter case. */
export function addRecentSearch(searches: readonly string[], query: string): string[] {
  const otherSearches = searches.filter((search) => search.toLowerCase() !== query.toLowerCase());
  return [query, ...otherSearches].filter(Boolean).slice(0, MAX_RECENT_SEARCHES);
}
