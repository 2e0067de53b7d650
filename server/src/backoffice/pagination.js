const PAGE_SIZE = 25;

export function getPageBounds(pageNumber) {
  return { limit: PAGE_SIZE, offset: (pageNumber - 1) * PAGE_SIZE };
}

/** Returns the pager for `rows`, each of which holds the `totalCount` of its query. */
export function createPager({ page, ...filters }, rows) {
  const totalCount = rows[0]?.totalCount ?? 0;
  const pageCount = Math.ceil(totalCount / PAGE_SIZE);
  const activeFilters = Object.entries(filters).filter(([, value]) => value !== undefined);
  const formatUrl = (number) => `?${new URLSearchParams([...activeFilters, ['page', number]])}`;
  return {
    totalCount,
    page,
    pageCount,
    previousUrl: page > 1 ? formatUrl(page - 1) : undefined,
    nextUrl: page < pageCount ? formatUrl(page + 1) : undefined,
  };
}
