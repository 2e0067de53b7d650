import { useState } from 'react';

import { ClassMenu } from '@/Components/Classes/ClassMenu';
import { ClassMisconceptionCard } from '@/Components/Classes/ClassMisconceptionCard';
import { JoinCodeCard } from '@/Components/Classes/JoinCodeCard';
import { RestoreClassButton } from '@/Components/Classes/RestoreClassButton';
import { RosterCard } from '@/Components/Classes/RosterCard';
import { RosterStudentSheet } from '@/Components/Classes/RosterStudentSheet';
import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { IconButton } from '@/Components/Common/IconButton';
import { ListCard } from '@/Components/Common/ListCard';
import { QueryState } from '@/Components/Common/LoadState';
import { Notice } from '@/Components/Common/Notice';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen, Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SegmentedControl } from '@/Components/Common/SegmentedControl';
import { Column } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { useClass } from '@/hooks/useTeacherClasses';

const EMPTY_STATES = {
  students: {
    illustration: 'waiting',
    title: 'No students yet',
    message: 'Share the code or the link. Students appear here as they join.',
  },
  misconceptions: {
    illustration: 'search',
    title: 'No misconceptions yet',
    message: 'The most common ones across this class’s work will appear here.',
  },
};

export function ClassScreen({ navigation, route }) {
  const { classId } = route.params;
  const classQuery = useClass(classId);
  const [selectedSegment, setSelectedSegment] = useState('students');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [selectedStudent, setSelectedStudent] = useState(null);
  const schoolClass = classQuery.data;

  if (!schoolClass) {
    return (
      <Screen header={<ScreenHeader title="Class" onBack={navigation.goBack} />}>
        <QueryState query={classQuery} />
      </Screen>
    );
  }

  const { name, curriculum, isArchived, students } = schoolClass;
  const segment = students.length > 0 ? selectedSegment : 'students';
  const segments = [
    { value: 'students', label: `Students (${students.length})` },
    { value: 'misconceptions', label: 'Misconceptions' },
  ];
  const openBuilder = (concepts) => navigation.navigate('Builder', { classId, concepts });
  const renderStudent = ({ item }) => <RosterCard student={item} onSelect={setSelectedStudent} />;
  const renderMisconception = ({ item }) => (
    <ClassMisconceptionCard
      misconception={item}
      classSize={students.length}
      onAssign={
        isArchived ? null : () => openBuilder([{ id: item.conceptId, title: item.conceptTitle }])
      }
    />
  );

  return (
    <>
      <ListScreen
        header={
          <>
            <ScreenHeader
              caption={CURRICULUM_NAMES[curriculum]}
              title={name}
              onBack={navigation.goBack}
              action={
                <IconButton
                  icon="ellipsis-horizontal"
                  label="Class options"
                  onPress={() => setIsMenuOpen(true)}
                />
              }
            />
            <OfflineNotice query={classQuery} />
          </>
        }
        footer={
          isArchived ? (
            <RestoreClassButton classId={classId} />
          ) : (
            <Button label="Assign work" icon="add" onPress={() => openBuilder()} />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            {isArchived ? (
              <Notice icon="archive">This class is archived. Students can’t see or join it.</Notice>
            ) : (
              <JoinCodeCard schoolClass={schoolClass} />
            )}
            {students.length > 0 && (
              <>
                <ListCard
                  icon="stats-chart"
                  tone="info"
                  title="Work and results"
                  onPress={() => navigation.navigate('ClassInsights', { classId, className: name })}
                />
                <SegmentedControl
                  segments={segments}
                  value={segment}
                  onChange={setSelectedSegment}
                />
              </>
            )}
          </Column>
        }
        data={schoolClass[segment]}
        keyExtractor={({ id, conceptId }) => `${id}/${conceptId}`}
        renderItem={segment === 'students' ? renderStudent : renderMisconception}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[segment]} />}
        onRefresh={classQuery.refetch}
      />
      {isMenuOpen && <ClassMenu schoolClass={schoolClass} onClose={() => setIsMenuOpen(false)} />}
      {selectedStudent && (
        <RosterStudentSheet
          schoolClass={schoolClass}
          student={selectedStudent}
          onClose={() => setSelectedStudent(null)}
        />
      )}
    </>
  );
}
