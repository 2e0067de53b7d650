import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { QueryState } from '@/Components/Common/LoadState';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Sheet } from '@/Components/Common/Sheet';
import { useCopyAssignment } from '@/hooks/useTeacherAssignments';
import { useClasses } from '@/hooks/useTeacherClasses';

import { ClassChoices } from './ClassChoices';

export function CopyAssignmentSheet({ assignment, onClose }) {
  const navigation = useNavigation();
  const classesQuery = useClasses();
  const copyAssignment = useCopyAssignment();
  const [selectedClassId, setSelectedClassId] = useState(null);
  const classes = classesQuery.data?.activeClasses ?? [];
  const defaultClass = classes.find(({ id }) => id !== assignment.classId) ?? classes[0];
  const classId = selectedClassId ?? defaultClass?.id;

  function openDraft({ id }) {
    onClose();
    navigation.push('Builder', { draftId: id });
  }

  return (
    <Sheet title="Copy to a class" onClose={onClose}>
      <AppText color="textMuted">
        {classesQuery.data && !classId
          ? 'Create or restore a class first.'
          : 'The copy is a draft. Check its questions and date, then publish.'}
      </AppText>
      <QueryState query={classesQuery}>
        {() => <ClassChoices classes={classes} value={classId} onChange={setSelectedClassId} />}
      </QueryState>
      <RequestErrorNotice error={copyAssignment.error} />
      <Button
        label="Make a copy"
        isDisabled={!classId}
        isLoading={copyAssignment.isPending}
        onPress={() =>
          copyAssignment.mutate({ assignmentId: assignment.id, classId }, { onSuccess: openDraft })
        }
      />
    </Sheet>
  );
}
