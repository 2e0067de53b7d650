import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';
import { EmptyState } from '@/Components/Common/EmptyState';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { useJoinedClasses, useLeaveClass } from '@/hooks/useJoinedClasses';

function describeEnrollment({ teacherName, rosterName, extraTimePercent }) {
  const extraTime = extraTimePercent > 0 ? `\n${extraTimePercent}% extra time in exams` : '';
  return `${teacherName} sees you as ${rosterName}${extraTime}`;
}

export function JoinedClassesScreen({ navigation }) {
  const classesQuery = useJoinedClasses();
  const leaveClass = useLeaveClass();
  const [classToLeave, setClassToLeave] = useState(null);

  const renderClass = ({ item }) => (
    <ListCard
      caption={CURRICULUM_NAMES[item.curriculum]}
      title={item.name}
      subtitle={describeEnrollment(item)}
      trailing={
        <Button
          label="Leave"
          aria-label={`Leave ${item.name}`}
          variant="link"
          onPress={() => setClassToLeave(item)}
        />
      }
    />
  );
  return (
    <>
      <ListScreen
        header={
          <>
            <ScreenHeader title="My classes" onBack={navigation.goBack} />
            <OfflineNotice query={classesQuery} />
          </>
        }
        footer={
          <Button
            label="Join a class"
            icon="add"
            onPress={() => navigation.navigate('JoinClass')}
          />
        }
        data={classesQuery.data}
        renderItem={renderClass}
        ListEmptyComponent={
          <QueryState query={classesQuery}>
            {() => (
              <EmptyState
                title="No classes yet"
                message="Ask your teacher for a class code or link."
              />
            )}
          </QueryState>
        }
        onRefresh={classesQuery.refetch}
      />
      {classToLeave && (
        <ConfirmMutationSheet
          title={`Leave ${classToLeave.name}?`}
          message="You’ll stop getting its work. You keep your levels and mistakes, and can join again with its code."
          confirmLabel="Leave class"
          mutation={leaveClass}
          variables={classToLeave.id}
          onClose={() => setClassToLeave(null)}
        />
      )}
    </>
  );
}
