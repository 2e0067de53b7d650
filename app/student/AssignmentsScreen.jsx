import { useState } from 'react';

import { EmptyState } from '@/Components/Common/EmptyState';
import { IconButton } from '@/Components/Common/IconButton';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SegmentedControl } from '@/Components/Common/SegmentedControl';
import { StudentAssignmentCard } from '@/Components/StudentWork/StudentAssignmentCard';
import { useNow } from '@/hooks/useServerTime';
import { useStudentAssignments } from '@/hooks/useStudentAssignments';
import { isToDo, listToDo } from '@/utils/studentWork';

const SEGMENTS = [
  { value: 'toDo', label: 'To do' },
  { value: 'past', label: 'Done and past' },
];

const EMPTY_STATES = {
  toDo: {
    illustration: 'success',
    title: 'Nothing due',
    message: 'New work from your teachers shows up here.',
  },
  past: { title: 'Nothing here yet', message: 'Work you finish stays here for you to review.' },
};

export function AssignmentsScreen({ navigation }) {
  const now = useNow();
  const [segment, setSegment] = useState('toDo');
  const assignmentsQuery = useStudentAssignments();
  const assignments = assignmentsQuery.data ?? [];

  const classesButton = (
    <IconButton
      icon="people-outline"
      label="My classes"
      onPress={() => navigation.navigate('JoinedClasses')}
    />
  );
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title="Assignments" onBack={navigation.goBack} action={classesButton} />
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
          <OfflineNotice query={assignmentsQuery} />
        </>
      }
      listKey={segment}
      data={
        segment === 'toDo'
          ? listToDo(assignments, now)
          : assignments.filter((item) => !isToDo(item, now))
      }
      renderItem={({ item }) => <StudentAssignmentCard assignment={item} now={now} showsDetails />}
      ListEmptyComponent={
        <QueryState query={assignmentsQuery}>
          {() => (
            <EmptyState
              {...EMPTY_STATES[segment]}
              actionLabel="Go to Practice"
              onAction={() => navigation.popTo('Tabs', { screen: 'Practice' })}
            />
          )}
        </QueryState>
      }
      onRefresh={assignmentsQuery.refetch}
    />
  );
}
