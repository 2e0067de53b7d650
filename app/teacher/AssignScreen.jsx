import { useState } from 'react';

import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Row } from '@/Components/Common/Stack';
import { AssignmentCard } from '@/Components/Teacher/AssignmentCard';
import { AssignmentListScreen } from '@/Components/Teacher/AssignmentListScreen';
import { AssignmentMenu } from '@/Components/Teacher/AssignmentMenu';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAssignmentList } from '@/hooks/useTeacherAssignments';

export function AssignScreen({ navigation }) {
  const listQuery = useAssignmentList();
  const isLargeText = useIsLargeText();
  const [selectedAssignment, setSelectedAssignment] = useState(null);
  const { assignments = [], usage } = listQuery.data ?? {};
  const usageBadge = Boolean(usage?.activeAssignmentLimit) && (
    <Badge label={`${usage.activeAssignmentCount} of ${usage.activeAssignmentLimit} active`} />
  );

  return (
    <>
      <AssignmentListScreen
        query={listQuery}
        assignments={assignments}
        header={<ScreenHeader title="Assign" action={!isLargeText && usageBadge} />}
        ListHeaderComponent={isLargeText && usageBadge ? <Row>{usageBadge}</Row> : null}
        footer={
          usage && (
            <Button
              label="New assignment"
              icon="add"
              onPress={() => navigation.navigate('Builder')}
            />
          )
        }
        renderAssignment={(assignment) => (
          <AssignmentCard
            assignment={assignment}
            trailingIcon="ellipsis-horizontal"
            onPress={() => setSelectedAssignment(assignment)}
          />
        )}
        emptyState={
          <EmptyState
            title="Nothing assigned yet"
            message="Set homework, a timed exam or a daily check-in. Choose the concepts, and we pick the questions."
          />
        }
      />
      {selectedAssignment && (
        <AssignmentMenu
          assignment={selectedAssignment}
          linksToInsights
          onClose={() => setSelectedAssignment(null)}
        />
      )}
    </>
  );
}
