import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { MAX_EXTRA_TIME_PERCENT } from '@secantly/domain/rules/classLimits.js';
import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';
import { useState } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Sheet } from '@/Components/Common/Sheet';
import { Stepper } from '@/Components/Common/Stepper';
import { StatTiles } from '@/Components/Progress/StatTiles';
import { useAccount } from '@/hooks/useAccount';
import { useRemoveStudent, useUpdateExtraTime } from '@/hooks/useTeacherClasses';
import { formatCount } from '@/utils/formatText';

import { formatLastActivity } from './RosterCard';

const EXTRA_TIME_STEP_PERCENT = 25;

/** A mastered concept counts as one level above the highest, which has no number in the app. */
function formatAverageLevel(averageLevel) {
  if (averageLevel > MAX_QUESTION_LEVEL) return `${MAX_QUESTION_LEVEL}+`;
  return averageLevel?.toFixed(1) ?? '–';
}

export function RosterStudentSheet({ schoolClass, student, onClose }) {
  const { getNow } = useAccount();
  const updateExtraTime = useUpdateExtraTime();
  const removeStudent = useRemoveStudent();
  const [extraTimePercent, setExtraTimePercent] = useState(student.extraTimePercent);
  const [isRemoving, setIsRemoving] = useState(false);
  const ids = { classId: schoolClass.id, studentId: student.id };

  if (isRemoving) {
    return (
      <ConfirmMutationSheet
        title={`Remove ${student.name}?`}
        message="They leave the class and its Insights, and keep their own progress. Replace the join code if they shouldn’t join again."
        confirmLabel="Yes, remove them"
        mutation={removeStudent}
        variables={ids}
        successMessage={`${student.name} was removed.`}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={student.name} onClose={onClose}>
      <AppText color="textMuted">
        {`${formatLastActivity(student, getNow())}. The course has ${formatCount(schoolClass.conceptCount, 'concept')}.`}
      </AppText>
      <StatTiles
        stats={[
          { tone: 'success', value: student.masteredCount, label: 'mastered' },
          { tone: 'info', value: student.practicedCount, label: 'practised' },
          {
            tone: 'primary',
            value: formatAverageLevel(student.averageLevel),
            label: 'average level',
          },
        ]}
      />
      <Stepper
        label="Extra time in exams (%)"
        value={extraTimePercent}
        min={0}
        max={MAX_EXTRA_TIME_PERCENT}
        step={EXTRA_TIME_STEP_PERCENT}
        InputComponent={BottomSheetTextInput}
        onChange={(percent) => setExtraTimePercent(Math.min(percent, MAX_EXTRA_TIME_PERCENT))}
      />
      <RequestErrorNotice error={updateExtraTime.error} />
      <Button
        label="Save extra time"
        isDisabled={extraTimePercent === student.extraTimePercent}
        isLoading={updateExtraTime.isPending}
        onPress={() => updateExtraTime.mutate({ ...ids, extraTimePercent }, { onSuccess: onClose })}
      />
      <Button label="Remove from class" variant="link" onPress={() => setIsRemoving(true)} />
    </Sheet>
  );
}
