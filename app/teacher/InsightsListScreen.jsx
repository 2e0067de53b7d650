import { EmptyState } from '@/Components/Common/EmptyState';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { AssignmentCard } from '@/Components/Teacher/AssignmentCard';
import { AssignmentListScreen } from '@/Components/Teacher/AssignmentListScreen';
import { hasResults } from '@/Components/Teacher/assignmentText';
import { useAssignmentList } from '@/hooks/useTeacherAssignments';

/** The Insights tab, or with a `classId` parameter the same list for one class. */
export function InsightsListScreen({ navigation, route }) {
  const { classId, className } = route.params ?? {};
  const listQuery = useAssignmentList(classId);
  return (
    <AssignmentListScreen
      query={listQuery}
      assignments={listQuery.data?.assignments.filter(hasResults) ?? []}
      header={
        <ScreenHeader caption={className} title="Insights" onBack={classId && navigation.goBack} />
      }
      renderAssignment={(assignment) => (
        <AssignmentCard
          assignment={assignment}
          showsCompletion
          onPress={() => navigation.navigate('AssignmentInsights', { assignmentId: assignment.id })}
        />
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title="No results yet"
          message="Publish some work, then see who holds which misconception as the answers arrive."
          actionLabel="Assign work"
          onAction={() => navigation.navigate('Builder', { classId })}
        />
      }
    />
  );
}
