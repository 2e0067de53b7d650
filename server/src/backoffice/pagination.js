const PAGE_SIZE = 25;

export function getPageBounds(pageNumber) {
  return { limit: PAGE_SIZE, offset: (pageNumber - 1) * PAGE_SIZE };
}

export function createPager({ page, ...filters }, totalCount = 0) {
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
