import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { EmptyState } from '@/Components/Common/EmptyState';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { useJoinedClasses, useLeaveClass } from '@/hooks/useJoinedClasses';

function describeEnrollment({ teacherName, rosterName, extraTimePercent }) {
  const extraTime = extraTimePercent > 0 ? `\n${extraTimePercent}% extra time in exams` : '';
  return `${teacherName} sees you as ${rosterName}${extraTime}`;
}

function LeaveClassSheet({ joinedClass, onClose }) {
  const leaveClass = useLeaveClass();
  return (
    <ConfirmSheet
      title={`Leave ${joinedClass.name}?`}
      message="You’ll stop getting its work. You keep your levels and mistakes, and can join again with its code."
      confirmLabel="Leave class"
      isLoading={leaveClass.isPending}
      onConfirm={() => leaveClass.mutate(joinedClass.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <RequestErrorNotice error={leaveClass.error} />
    </ConfirmSheet>
  );
}

export function JoinedClassesScreen({ navigation }) {
  const classesQuery = useJoinedClasses();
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
        <LeaveClassSheet joinedClass={classToLeave} onClose={() => setClassToLeave(null)} />
      )}
    </>
  );
}
