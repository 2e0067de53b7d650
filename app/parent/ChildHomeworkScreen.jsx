import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { StudentAssignmentCard } from '@/Components/StudentWork/StudentAssignmentCard';
import { useAccount } from '@/hooks/useAccount';
import { useChildProgress } from '@/hooks/useChildren';

export function ChildHomeworkScreen({ navigation, route }) {
  const { getNow, refresh } = useAccount();
  const query = useChildProgress(route.params.studentId);
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader
            caption={query.data?.displayName}
            title="Homework"
            onBack={navigation.goBack}
          />
          <OfflineNotice query={query} />
        </>
      }
      tabIndex={0}
      data={query.data?.assignments}
      renderItem={({ item }) => (
        <StudentAssignmentCard assignment={item} now={getNow()} showsDetails isReadOnly />
      )}
      ListEmptyComponent={
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration="waiting"
              title="No homework"
              message="Work that a teacher sets will appear here."
            />
          )}
        </QueryState>
      }
      onRefresh={refresh}
    />
  );
}
