import { useNavigation } from '@react-navigation/native';

import { Button } from '@/Components/Common/Button';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { useJoinedClasses } from '@/hooks/useJoinedClasses';
import { useNow } from '@/hooks/useServerTime';
import { useStudentAssignments } from '@/hooks/useStudentAssignments';
import { listRecentlyClosed, listToDo } from '@/utils/studentWork';

import { StudentAssignmentCard } from './StudentAssignmentCard';

const MAX_CARD_COUNT = 3;

function NothingDueCard({ onJoinPress }) {
  const hasNoClass = useJoinedClasses().data?.length === 0;
  return hasNoClass ? (
    <ListCard
      icon="people"
      tone="info"
      title="Got a class code?"
      subtitle="Join, and your teacher’s work shows up here."
      onPress={onJoinPress}
    />
  ) : (
    <ListCard
      icon="checkmark-done"
      tone="success"
      title="Nothing due"
      subtitle="New work shows up here."
    />
  );
}

export function DueSoonSection() {
  const navigation = useNavigation();
  const now = useNow();
  const assignmentsQuery = useStudentAssignments();
  const openJoinClass = () => navigation.navigate('JoinClass');

  const renderCards = (assignments) =>
    assignments
      .slice(0, MAX_CARD_COUNT)
      .map((assignment) => (
        <StudentAssignmentCard key={assignment.id} assignment={assignment} now={now} />
      ));

  function renderAssignments(assignments) {
    const dueAssignments = listToDo(assignments, now);
    const closedAssignments = listRecentlyClosed(assignments, now);
    const hiddenCount = dueAssignments.length - MAX_CARD_COUNT;
    return (
      <>
        {dueAssignments.length === 0 && <NothingDueCard onJoinPress={openJoinClass} />}
        {renderCards(dueAssignments)}
        {closedAssignments.length > 0 && <SectionHeader title="Just closed" />}
        {renderCards(closedAssignments)}
        {assignments.length > 0 && (
          <Button
            label={
              hiddenCount > 0 ? `All assignments (${hiddenCount} more due)` : 'All assignments'
            }
            variant="link"
            onPress={() => navigation.navigate('Assignments')}
          />
        )}
      </>
    );
  }

  const joinButton = <Button label="Join a class" variant="link" onPress={openJoinClass} />;
  return (
    <>
      <SectionHeader title="Due soon" action={joinButton} />
      {assignmentsQuery.isLoadingError ? (
        <ListCard
          icon="refresh"
          tone="danger"
          title="Your class work didn’t load"
          subtitle="Tap to try again."
          onPress={() => assignmentsQuery.refetch()}
        />
      ) : (
        <QueryState query={assignmentsQuery}>{renderAssignments}</QueryState>
      )}
    </>
  );
}
