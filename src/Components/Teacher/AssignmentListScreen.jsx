import { Button } from '@/Components/Common/Button';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { Column } from '@/Components/Common/Stack';

const SECTION_TITLES = { draft: 'Drafts', scheduled: 'Open', published: 'Open', closed: 'Closed' };

/**
 * A screen of `assignments` under a heading for each state.
 * @param props.query the result of `useAssignmentList`
 */
export function AssignmentListScreen({
  query,
  assignments,
  header,
  renderAssignment,
  emptyState,
  ...props
}) {
  function renderItem({ item, index }) {
    const title = SECTION_TITLES[item.state];
    const startsSection = title !== SECTION_TITLES[assignments[index - 1]?.state];
    return (
      <Column gap="xs">
        {startsSection && <SectionHeader title={title} />}
        {renderAssignment(item)}
      </Column>
    );
  }

  return (
    <ListScreen
      header={
        <>
          {header}
          <OfflineNotice query={query} />
        </>
      }
      data={assignments}
      renderItem={renderItem}
      ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Show older work"
            variant="secondary"
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        ) : null
      }
      onRefresh={query.refetch}
      {...props}
    />
  );
}
