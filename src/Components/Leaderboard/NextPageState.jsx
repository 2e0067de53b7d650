import { Button } from '@/Components/Common/Button';

/** Ends a list that has more pages: busy while one loads, and the way to retry if it failed. */
export function NextPageState({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? 'That didn’t load. Try again' : 'Show more'}
      variant="link"
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
