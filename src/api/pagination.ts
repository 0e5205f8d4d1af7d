/** The infinite query options of an operation that takes a `page` number. */
export const PAGE_NUMBER_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: ({ page, hasMore }: { page: number; hasMore: boolean }) =>
    hasMore ? page + 1 : undefined,
};

/** Lists each item once: a change between two requests can move one to the next page. */
export function joinPages<Item extends { id: string }>(
  pages: readonly { items: Item[] }[] = [],
): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
