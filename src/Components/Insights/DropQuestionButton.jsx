import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';
import { Notice } from '@/Components/Common/Notice';
import { useSetQuestionDropped } from '@/hooks/useTeacherAssignments';
import { showErrorToast, showSuccessToast } from '@/utils/showToast';

/** Drops the question of the QuestionResult `result` from the scores, or restores it. */
export function DropQuestionButton({ assignmentId, result }) {
  const setQuestionDropped = useSetQuestionDropped();
  const [isConfirming, setIsConfirming] = useState(false);
  const variables = { assignmentId, questionId: result.id, isDropped: !result.isDropped };

  function restoreQuestion() {
    setQuestionDropped.mutate(variables, {
      onSuccess: () => showSuccessToast('This question counts again.'),
      onError: showErrorToast,
    });
  }

  if (result.isVoided) return <Notice>Withdrawn by a reviewer, so it doesn’t count.</Notice>;
  return (
    <>
      <Button
        label={result.isDropped ? 'Count it again' : 'Drop question'}
        variant="secondary"
        isLoading={setQuestionDropped.isPending}
        onPress={result.isDropped ? restoreQuestion : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmMutationSheet
          title={`Drop question ${result.number}?`}
          message="It no longer counts towards anyone’s score or the misconception map. You can undo this."
          confirmLabel="Yes, drop it"
          mutation={setQuestionDropped}
          variables={variables}
          successMessage="Question dropped. Scores are updated."
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
