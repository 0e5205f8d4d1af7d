// An explicit class: a Unicode property class is several times slower on a long list.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~«»№\u2010-\u2027]+/g;

/** Returns the words of `text` in lower case with ё as е, each after one space. */
export function createSearchKey(text: string): string {
  return ` ${text}`.toLowerCase().replaceAll('ё', 'е').replace(SEPARATOR_PATTERN, ' ');
}

/**
 * Returns a predicate on the result of `createSearchKey`. It is true when each word of `query`
 * begins a word of the key, in any order. A query with no words matches every key.
 */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const prefixes = createSearchKey(query.normalize('NFC')).match(/ \S+/g) ?? [];
  return (searchKey) => prefixes.every((prefix) => searchKey.includes(prefix));
}

/** Keeps the items whose text matches `query`. For thousands of items, cache their search keys. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const isMatch = createSearchMatcher(query);
  return items.filter((item) => isMatch(createSearchKey(getText(item))));
}
