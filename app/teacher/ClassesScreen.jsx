import { isLimitReached } from '@secantly/domain/rules/classLimits.js';
import { useState } from 'react';

import { ClassCard } from '@/Components/Classes/ClassCard';
import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { Column } from '@/Components/Common/Stack';
import { LimitSheet } from '@/Components/Teacher/LimitSheet';
import { useClasses } from '@/hooks/useTeacherClasses';

export function ClassesScreen({ navigation }) {
  const classesQuery = useClasses();
  const [isLimitVisible, setIsLimitVisible] = useState(false);
  const { activeClasses = [], archivedClasses = [], usage } = classesQuery.data ?? {};

  function startNewClass() {
    if (isLimitReached(usage.classCount, usage.classLimit)) setIsLimitVisible(true);
    else navigation.navigate('NewClass');
  }

  const renderClass = ({ item }) => (
    <Column gap="xs">
      {item === archivedClasses[0] && <SectionHeader title="Archived" />}
      <ClassCard
        schoolClass={item}
        onPress={() => navigation.navigate('Class', { classId: item.id })}
      />
    </Column>
  );
  const renderEmptyState = () => (
    <EmptyState
      title="Start with a class"
      message="You get a code for your students to join with. You can set work before they do."
    />
  );

  return (
    <>
      <ListScreen
        header={
          <>
            <ScreenHeader title="Classes" />
            <OfflineNotice query={classesQuery} />
          </>
        }
        footer={usage && <Button label="New class" icon="add" onPress={startNewClass} />}
        data={[...activeClasses, ...archivedClasses]}
        renderItem={renderClass}
        ListEmptyComponent={<QueryState query={classesQuery}>{renderEmptyState}</QueryState>}
        onRefresh={classesQuery.refetch}
      />
      {isLimitVisible && (
        <LimitSheet code="class_limit_reached" onClose={() => setIsLimitVisible(false)} />
      )}
    </>
  );
}
